import type {UseQueryResult} from '@tanstack/react-query';

import type {Schemas} from '@/shared/api/apiTypes';
import {
  PERSISTED,
  useScreenListQuery,
  useScreenQuery,
} from '@/shared/api/queries';

import {fetchShelves, fetchStoredParcels} from '../api/shelfApi';
import type {ParcelListQuery} from './parcelQueries';

/** Unlike useShelfUsageQuery, this is not refetched when a parcel changes. */
export function useShelfLabelsQuery(): UseQueryResult<string[]> {
  return useScreenQuery({
    ...PERSISTED,
    queryKey: ['shelves'],
    queryFn: async () => (await fetchShelves()).map(shelf => shelf.label),
  });
}

export function useShelfUsageQuery(): UseQueryResult<Schemas['ShelfUsage'][]> {
  return useScreenQuery({
    ...PERSISTED,
    queryKey: ['parcels', 'shelf-usage'],
    queryFn: fetchShelves,
  });
}

/** Without `shelf`, lists everything that is physically in the shop. */
export function useStoredParcelsQuery(
  shelf: string | undefined,
): ParcelListQuery {
  return useScreenListQuery({
    ...PERSISTED,
    queryKey: ['parcels', 'stored', shelf],
    fetchPage: cursor => fetchStoredParcels({shelf, cursor}),
  });
}
