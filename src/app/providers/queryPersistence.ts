import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {PersistQueryClientProviderProps} from '@tanstack/react-query-persist-client';

import {restrictWritesToSession} from '@/entities/session/model/sessionStorage';
import type {KeyValueStorage} from '@/shared/device/DeviceServices';
import {getQueryCacheKey} from '@/shared/device/storageKeys';

// Increase this when a persisted response changes shape. An older cache is then fetched again.
const CACHE_FORMAT_VERSION = '1';
const MAX_PERSISTED_PAGE_COUNT = 2;

export function createPersistOptions(
  storage: KeyValueStorage,
  userId: string | undefined,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: userId ? restrictWritesToSession(storage, userId) : null,
      key: userId && getQueryCacheKey(userId),
      serialize: client => JSON.stringify(client, truncatePages),
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop a query whose last refetch failed, which is when it is needed.
      shouldDehydrateQuery: query =>
        Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
    },
  };
}

function truncatePages(key: string, value: unknown): unknown {
  const isPageList =
    (key === 'pages' || key === 'pageParams') && Array.isArray(value);
  return isPageList ? value.slice(0, MAX_PERSISTED_PAGE_COUNT) : value;
}
