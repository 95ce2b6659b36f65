import type {
  KeyValueStorage,
  TokenStorage,
} from '@/shared/device/DeviceServices';

export const SESSION_KEY = 'session';

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    loadSession: async () =>
      JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null'),
    saveSession: session =>
      storage.setItem(SESSION_KEY, JSON.stringify(session)),
    clearSession: () => storage.removeItem(SESSION_KEY),
  };
}
