import Geolocation from '@react-native-community/geolocation';
import {PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';

import type {Locator, Position} from '@/shared/device/DeviceServices';

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;
const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

export const locator: Locator = {
  async getPosition() {
    return (await requestLocationAccess()) ? readPosition() : null;
  },
};

/** Android 12 and later let the user grant only the approximate location, which is enough. */
async function requestLocationAccess(): Promise<boolean> {
  const statuses = await requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED;
}

function readPosition(): Promise<Position | null> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
  });
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
      () => resolve(null),
      {timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS},
    ),
  );
}
