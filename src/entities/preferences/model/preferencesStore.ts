import {create} from 'zustand';

import type {KeyValueStorage} from '@/shared/device/DeviceServices';
import {PREFERENCES_KEY} from '@/shared/device/storageKeys';
import type {AppearancePreference} from '@/shared/theme/ThemeProvider';

/** Settings of the phone, which stay when the user signs out. */
interface Preferences {
  appearance: AppearancePreference;
  areNotificationsEnabled: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  areNotificationsEnabled: true,
};

export const usePreferencesStore = create<Preferences>(
  () => DEFAULT_PREFERENCES,
);

export async function restorePreferences(
  storage: KeyValueStorage,
): Promise<void> {
  const json = await storage.getItem(PREFERENCES_KEY);
  usePreferencesStore.setState({
    ...DEFAULT_PREFERENCES,
    ...JSON.parse(json ?? '{}'),
  });
}

export function updatePreferences(
  storage: KeyValueStorage,
  changes: Partial<Preferences>,
): Promise<void> {
  usePreferencesStore.setState(changes);
  return storage.setItem(
    PREFERENCES_KEY,
    JSON.stringify(usePreferencesStore.getState()),
  );
}
