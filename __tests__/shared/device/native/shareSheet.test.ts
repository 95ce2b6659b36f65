import {NativeModules} from 'react-native';

import {shareSheet} from '@/shared/device/native/shareSheet';

// The library's JavaScript runs over a stub of its native module.
jest.mock('react-native-share', () => {
  jest.requireActual('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: jest.fn(),
    open: jest.fn(async () => ({success: true, message: 'OK'})),
  };
  return jest.requireActual('react-native-share');
});

const DATA_URI = 'data:image/png;base64,AAAA';

it('shares a PNG from the internal cache', async () => {
  await shareSheet.sharePng(DATA_URI, 'PP11111111');

  expect(NativeModules.RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: DATA_URI,
      filename: 'PP11111111',
      useInternalStorage: true,
    }),
  );
});

it('shares text as the message', async () => {
  await shareSheet.shareText('Day summary');

  expect(NativeModules.RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({message: 'Day summary'}),
  );
});

describe('when the user closes the sheet', () => {
  beforeEach(() => {
    NativeModules.RNShare.open.mockResolvedValueOnce({
      success: false,
      message: 'CANCELED',
    });
  });

  it('sharePng resolves', async () => {
    await expect(
      shareSheet.sharePng(DATA_URI, 'PP11111111'),
    ).resolves.toBeUndefined();
  });

  it('shareText resolves', async () => {
    await expect(shareSheet.shareText('Day summary')).resolves.toBeUndefined();
  });
});
