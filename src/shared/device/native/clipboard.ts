import NativeClipboard from '@react-native-clipboard/clipboard';

import type {Clipboard} from '@/shared/device/DeviceServices';

export const clipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};
