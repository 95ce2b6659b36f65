import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import type {MediaPicker, PickedVideo} from '@/shared/device/DeviceServices';

export const mediaPicker: MediaPicker = {
  async pickImage() {
    const response = await launchImageLibrary({mediaType: 'photo'});
    return getAsset(response)?.uri ?? null;
  },

  async pickVideo() {
    return getVideo(await launchImageLibrary({mediaType: 'video'}));
  },

  async recordVideo(maxDurationSeconds) {
    return getVideo(
      await launchCamera({
        mediaType: 'video',
        durationLimit: maxDurationSeconds,
      }),
    );
  },
};

/** Returns undefined if the user cancelled. The library also resolves for a failure. */
function getAsset({
  assets,
  errorCode,
  errorMessage = '',
}: ImagePickerResponse): Asset | undefined {
  if (errorCode) {
    throw new Error(`Media picker failed with ${errorCode}: ${errorMessage}`);
  }
  return assets?.[0];
}

function getVideo(response: ImagePickerResponse): PickedVideo | null {
  const asset = getAsset(response);
  // `duration` is truncated to whole seconds. The server checks the exact duration.
  return asset?.uri
    ? {uri: asset.uri, durationSeconds: asset.duration ?? 0}
    : null;
}
