import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type {ImageResizer} from '@/shared/device/DeviceServices';

// Covering a box 1 px high constrains only the width. A tall box with mode `contain` would too,
// but it disables subsampling, so a 50-megapixel photo would be decoded into 200 MB.
const BOX_HEIGHT = 1;
const JPEG_QUALITY = 80;
// In addition to the EXIF orientation, which the library applies.
const ROTATION_DEGREES = 0;
// Selects the cache directory.
const OUTPUT_PATH = null;
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(uri, maxWidth) {
    const image = await NativeImageResizer.createResizedImage(
      uri,
      maxWidth,
      BOX_HEIGHT,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_PATH,
      KEEPS_METADATA,
      {mode: 'cover', onlyScaleDown: true},
    );
    return image.uri;
  },
};
