import {createStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import {restrictWritesToSession} from '@/entities/session/model/sessionStorage';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import {getDraftKey} from '@/shared/device/storageKeys';

import type {Draft} from './draft';
import type {Evidence, EvidenceKind} from './evidence';

const DRAFT_FORMAT_VERSION = 1;

interface DraftState {
  draft: Draft | null;
  startDraft(draft: Draft): void;
  updateDraft(changes: Partial<Draft>): void;
  setEvidence(kind: EvidenceKind, evidence: Evidence | undefined): void;
  /** Deletes the draft with its files. */
  discardDraft(): Promise<void>;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

function createDraftStore(
  {keyValueStorage, fileStorage}: DeviceServices,
  userId: string,
) {
  return createStore<DraftState>()(
    persist(
      (set, get) => ({
        draft: null,
        startDraft: draft => set({draft}),
        updateDraft: changes =>
          set(({draft}) => ({draft: draft && {...draft, ...changes}})),
        setEvidence: (kind, evidence) =>
          get().updateDraft({
            evidence: {...get().draft?.evidence, [kind]: evidence},
          }),
        async discardDraft() {
          set({draft: null});
          await fileStorage.deleteDirectory(getDraftKey(userId));
        },
      }),
      {
        name: getDraftKey(userId),
        version: DRAFT_FORMAT_VERSION,
        storage: createJSONStorage(() =>
          restrictWritesToSession(keyValueStorage, userId),
        ),
        skipHydration: true,
      },
    ),
  );
}

/** Returns a store that holds the user's saved draft, and saves every change to it. */
export async function loadDraftStore(
  services: DeviceServices,
  userId: string,
): Promise<DraftStore> {
  const store = createDraftStore(services, userId);
  await store.persist.rehydrate();
  return store;
}
