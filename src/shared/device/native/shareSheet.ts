import Share from 'react-native-share';

import type {ShareSheet} from '@/shared/device/DeviceServices';

export const shareSheet: ShareSheet = {
  async sharePng(dataUri, fileName) {
    await Share.open({
      url: dataUri,
      type: 'image/png',
      // The library appends the extension.
      filename: fileName,
      // The library's FileProvider serves the internal cache, but not its default, the external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
