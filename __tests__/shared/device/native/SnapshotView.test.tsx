import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import type {Snapshot} from '@/shared/device/DeviceServices';
import {SnapshotView} from '@/shared/device/native/SnapshotView';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const DATA_URI = 'data:image/png;base64,AAAA';
const ref = createRef<Snapshot>();

beforeEach(() =>
  render(
    <SnapshotView ref={ref}>
      <Text>Label</Text>
    </SnapshotView>,
  ),
);

it('captures its view as a PNG data URI', async () => {
  jest.mocked(captureRef).mockResolvedValue(DATA_URI);

  expect(await ref.current?.capturePng()).toBe(DATA_URI);
  expect(captureRef).toHaveBeenCalledWith(
    {current: expect.anything()},
    {format: 'png', result: 'data-uri'},
  );
});

it('keeps its view in the native hierarchy', () => {
  expect(screen.root).toHaveProp('collapsable', false);
});
