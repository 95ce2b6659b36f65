import {BackHandler} from 'react-native';

import type {BackButton} from '@/shared/device/DeviceServices';

export const backButton: BackButton = {
  intercept(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        // Skips the older listeners, including the navigator's.
        return true;
      },
    );
    return () => subscription.remove();
  },
};
