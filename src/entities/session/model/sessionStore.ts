import {create} from 'zustand';

import type {Schemas} from '@/shared/api/apiTypes';
import {setSessionToken} from '@/shared/api/httpClient';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import {getDraftKey, getQueryCacheKey} from '@/shared/device/storageKeys';

import {revokeToken} from '../api/sessionApi';

interface SessionState {
  session: Schemas['Session'] | null;
  /** True while the phone's storage is being read or erased. */
  isLoading: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  isLoading: true,
}));

function setSessionState(state: SessionState): void {
  setSessionToken(state.session?.token ?? null);
  useSessionStore.setState(state);
}

export async function restoreSession({
  tokenStorage,
  crashReporter,
}: DeviceServices): Promise<void> {
  try {
    setSessionState({
      session: await tokenStorage.loadSession(),
      isLoading: false,
    });
  } catch (error) {
    // Android can invalidate a keystore key. The user then signs in again.
    crashReporter.reportError(error);
    setSessionState({session: null, isLoading: false});
  }
}

export async function startSession(
  {tokenStorage}: DeviceServices,
  session: Schemas['Session'],
): Promise<void> {
  await tokenStorage.saveSession(session);
  setSessionState({session, isLoading: false});
}

/** Ends a session whose token the server rejected. The application draft is kept. */
export function expireSession(services: DeviceServices): Promise<void> {
  return endSession(services, {erasesDraft: false});
}

export function signOut(services: DeviceServices): Promise<void> {
  // Not awaited: signing out also works offline.
  Promise.allSettled([revokeToken()]);
  return endSession(services, {erasesDraft: true});
}

async function endSession(
  {tokenStorage, keyValueStorage, fileStorage}: DeviceServices,
  {erasesDraft}: {erasesDraft: boolean},
): Promise<void> {
  const {session} = useSessionStore.getState();
  if (!session) {
    return;
  }
  // The sign-in screen appears only after the erasure, so closing the app there leaves nothing.
  setSessionState({session: null, isLoading: true});
  try {
    await keyValueStorage.removeItem(getQueryCacheKey(session.userId));
    if (erasesDraft) {
      await keyValueStorage.removeItem(getDraftKey(session.userId));
      await fileStorage.deleteDirectory(getDraftKey(session.userId));
    }
  } finally {
    await tokenStorage.clearSession();
    setSessionState({session: null, isLoading: false});
  }
}
