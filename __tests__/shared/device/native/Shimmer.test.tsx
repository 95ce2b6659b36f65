import {fireEvent, render, screen} from '@testing-library/react-native';
import {StyleSheet, View} from 'react-native';

import {Shimmer} from '@/shared/device/native/Shimmer';

const mockGradient = jest.fn();

jest.mock(
  'react-native-linear-gradient',
  () => (props: object) => mockGradient(props),
);

async function renderGradient() {
  await render(
    <Shimmer backgroundColor="#E7EDEA" highlightColor="#F3F6F5">
      <View style={{width: 100, height: 20}} />
    </Shimmer>,
  );
  // The library draws its gradient only after its root view, which always exists, is measured.
  await fireEvent(screen.root!, 'layout', {
    nativeEvent: {layout: {width: 100, height: 20}},
  });
  return mockGradient.mock.lastCall[0];
}

it('draws the gradient in highlightColor', async () => {
  const gradient = await renderGradient();

  expect(gradient.colors).toEqual(['#F3F6F500', '#F3F6F5', '#F3F6F500']);
});

// Fails without patches/react-native-skeleton-placeholder+5.2.4.patch.
it('stretches the gradient over the placeholder', async () => {
  const gradient = await renderGradient();

  expect(gradient.style).toMatchObject(StyleSheet.absoluteFill);
});
