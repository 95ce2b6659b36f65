import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import {useUser} from '@/entities/session/model/profile';
import {useDevice} from '@/shared/device/DeviceContext';

import {loadDraftStore, type DraftStore} from './draftStore';

const DraftContext = createContext<DraftStore | null>(null);

/** Wraps an applicant's screens, which render once the draft is read from the phone. */
export function DraftProvider({children}: PropsWithChildren): ReactNode {
  const services = useDevice();
  const userId = useUser().id;
  const [store, setStore] = useState<DraftStore | null>(null);

  useEffect(() => {
    loadDraftStore(services, userId).then(setStore);
  }, [services, userId]);

  return store && <DraftContext value={store}>{children}</DraftContext>;
}

export function useDraftStore(): DraftStore {
  const store = useContext(DraftContext);
  if (!store) {
    throw new Error('useDraftStore must be called inside DraftProvider');
  }
  return store;
}
