import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {TokenStorage} from '@/shared/device/DeviceServices';

const SERVICE = 'session';

export const tokenStorage: TokenStorage = {
  async loadSession() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials
      ? {userId: credentials.username, token: credentials.password}
      : null;
  },

  async saveSession({userId, token}) {
    await setGenericPassword(userId, token, {
      service: SERVICE,
      // Staff share the counter phone, so the key must not require a fingerprint.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearSession() {
    await resetGenericPassword({service: SERVICE});
  },
};
