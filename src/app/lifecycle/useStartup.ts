import {useEffect, useState} from 'react';

import {restorePreferences} from '@/entities/preferences/model/preferencesStore';
import {
  expireSession,
  restoreSession,
  useSessionStore,
} from '@/entities/session/model/sessionStore';
import {configureHttpClient, onTokenRejected} from '@/shared/api/httpClient';
import {useDevice} from '@/shared/device/DeviceContext';

import type {AppConfig} from '../App';

/** Restores what the phone has stored, and returns true once that is done. */
export function useStartup({apiUrl, apiAdapter}: AppConfig): boolean {
  const services = useDevice();
  const userId = useSessionStore(state => state.session?.userId ?? null);
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    configureHttpClient(apiUrl, apiAdapter);
    Promise.allSettled([
      restoreSession(services),
      restorePreferences(services.keyValueStorage),
    ]).then(() => setHasStarted(true));
    return onTokenRejected(() => expireSession(services));
  }, [apiUrl, apiAdapter, services]);

  useEffect(() => services.crashReporter.setUserId(userId), [services, userId]);

  return hasStarted;
}
