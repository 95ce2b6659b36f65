import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {Page, Schemas} from './apiTypes';
import {useNetworkStatus} from './networkStatus';

declare module '@tanstack/react-query' {
  interface Register {
    // The server's updates name topics, so every key starts with one. `lookup` is never updated.
    queryKey: readonly [Schemas['Topic'] | 'lookup', ...unknown[]];
    queryMeta: {isPersisted?: boolean};
    mutationMeta: {invalidates?: Schemas['Topic'][]};
  }
}

/** Keeps a query on the phone for offline use. Only for a query with a fixed set of keys. */
export const PERSISTED = {meta: {isPersisted: true}, gcTime: Infinity};

/** Like useQuery, but a hidden screen does not refetch until it is shown again. */
export function useScreenQuery<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
): UseQueryResult<Data> {
  return useQuery({...options, subscribed: useIsFocused()});
}

export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface ListQueryOptions<Item> extends Partial<typeof PERSISTED> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  enabled?: boolean;
  /** Shows the previous key's items while the new ones load, as a search should. */
  keepsPreviousItems?: boolean;
}

export function useScreenListQuery<Item>({
  fetchPage,
  keepsPreviousItems,
  ...options
}: ListQueryOptions<Item>): ListQuery<Item> {
  // Offline, the new items would never replace the previous ones.
  const {isOffline} = useNetworkStatus();
  return useInfiniteQuery({
    ...options,
    queryFn: ({pageParam}) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData:
      keepsPreviousItems && !isOffline ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
  });
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.results);
}
