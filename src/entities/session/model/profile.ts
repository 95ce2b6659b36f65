import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {createContext, useContext} from 'react';

import type {Schemas} from '@/shared/api/apiTypes';
import {PERSISTED} from '@/shared/api/queries';

import {fetchProfile} from '../api/sessionApi';
import {useSessionStore} from './sessionStore';

export const ProfileContext = createContext<Schemas['Profile'] | undefined>(
  undefined,
);

export function useProfileQuery(): UseQueryResult<Schemas['Profile']> {
  const isSignedIn = useSessionStore(state => state.session !== null);
  return useQuery({
    ...PERSISTED,
    queryKey: ['profile'],
    queryFn: fetchProfile,
    enabled: isSignedIn,
  });
}

export function useUser(): Schemas['User'] {
  const user = useContext(ProfileContext)?.user;
  if (!user) {
    throw new Error('useUser must be called on a signed-in screen');
  }
  return user;
}

export function useStation(): Schemas['Station'] {
  const station = useContext(ProfileContext)?.station;
  if (!station) {
    throw new Error("useStation must be called on a station operator's screen");
  }
  return station;
}
