import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {mediaPicker} from '@/shared/device/native/mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const uri = 'file:///cache/picked';

it("resolves with the picked image's URI", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [{uri}]});

  expect(await mediaPicker.pickImage()).toBe(uri);
});

it("resolves with the picked video's URI and duration", async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({assets: [{uri, duration: 75}]});

  expect(await mediaPicker.pickVideo()).toEqual({uri, durationSeconds: 75});
});

it('passes the duration limit to the camera app', async () => {
  jest.mocked(launchCamera).mockResolvedValue({assets: [{uri, duration: 60}]});

  await mediaPicker.recordVideo(60);

  expect(launchCamera).toHaveBeenCalledWith({
    mediaType: 'video',
    durationLimit: 60,
  });
});

it.each(['pickImage', 'pickVideo'] as const)(
  '%s resolves with null when the user cancels',
  async method => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

    expect(await mediaPicker[method]()).toBeNull();
  },
);

it('rejects when the response has an errorCode', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(mediaPicker.recordVideo(60)).rejects.toThrow(
    'camera_unavailable',
  );
});
