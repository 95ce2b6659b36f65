import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

import type {CameraPermission} from '@/shared/device/DeviceServices';

const {CAMERA} = PERMISSIONS.ANDROID;

export const cameraPermission: CameraPermission = {
  isGranted: async () => (await check(CAMERA)) === RESULTS.GRANTED,
  requestAccess: async () => (await request(CAMERA)) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
