import NativePrint from 'react-native-print';

import type {Printer} from '@/shared/device/DeviceServices';

export const printer: Printer = {
  async printHtml(html, jobName) {
    await NativePrint.print({html, jobName});
  },
};
