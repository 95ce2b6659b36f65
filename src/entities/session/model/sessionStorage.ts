import type {KeyValueStorage} from '@/shared/device/DeviceServices';

import {useSessionStore} from './sessionStore';

/** Drops writes once `userId` is signed out, so that a late write cannot undo the erasure. */
export function restrictWritesToSession(
  storage: KeyValueStorage,
  userId: string,
): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    async setItem(key, value) {
      if (useSessionStore.getState().session?.userId === userId) {
        await storage.setItem(key, value);
      }
    },
  };
}
