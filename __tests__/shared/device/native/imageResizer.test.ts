import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import {imageResizer} from '@/shared/device/native/imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    path: '/cache/resized.JPEG',
    uri: 'file:///cache/resized.JPEG',
  })),
}));

const SOURCE_URI = 'file:///cache/photo.jpg';

it("resolves with the resized image's URI", async () => {
  expect(await imageResizer.resizeImage(SOURCE_URI, 1600)).toBe(
    'file:///cache/resized.JPEG',
  );
});

it('requests a JPEG that is scaled down by its width only', async () => {
  await imageResizer.resizeImage(SOURCE_URI, 1600);

  expect(NativeImageResizer.createResizedImage).toHaveBeenCalledWith(
    SOURCE_URI,
    1600,
    1,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'cover', onlyScaleDown: true},
  );
});
