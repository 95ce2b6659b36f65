import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {Schemas} from '@/shared/api/apiTypes';
import {
  PERSISTED,
  useScreenListQuery,
  useScreenQuery,
  type ListQuery,
} from '@/shared/api/queries';
import type {Period} from '@/shared/lib/periods';

import {
  fetchInboundCount,
  fetchParcel,
  fetchParcelCounts,
  fetchParcels,
  type ParcelFilters,
} from '../api/parcelApi';

export type OrderTab = NonNullable<ParcelFilters['tab']>;
export type ParcelListQuery = ListQuery<Schemas['ParcelSummary']>;

function getParcelKey(id: string) {
  return ['parcels', 'detail', id] as const;
}

export function useOrdersQuery(period: Period, tab: OrderTab): ParcelListQuery {
  return useScreenListQuery({
    ...PERSISTED,
    queryKey: ['parcels', 'orders', period, tab],
    fetchPage: cursor => fetchParcels({period, tab, cursor}),
  });
}

export function useOrderCountsQuery(
  period: Period,
): UseQueryResult<Schemas['ParcelCounts']> {
  return useScreenQuery({
    ...PERSISTED,
    queryKey: ['parcels', 'counts', period],
    queryFn: () => fetchParcelCounts(period),
  });
}

export function useParcelSearchQuery(filters: ParcelFilters): ParcelListQuery {
  return useScreenListQuery({
    queryKey: ['parcels', 'search', filters],
    fetchPage: cursor => fetchParcels({...filters, cursor}),
    keepsPreviousItems: true,
  });
}

export function useParcelQuery(id: string): UseQueryResult<Schemas['Parcel']> {
  return useScreenQuery({
    queryKey: getParcelKey(id),
    queryFn: () => fetchParcel(id),
  });
}

export function useInboundCountQuery(): UseQueryResult<
  Schemas['InboundCount']
> {
  return useScreenQuery({queryKey: ['inbound'], queryFn: fetchInboundCount});
}

/** A write that returns the changed parcel, which then shows without waiting for a refetch. */
export function useParcelMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Schemas['Parcel']>,
): UseMutationResult<Schemas['Parcel'], Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: {invalidates: ['parcels', 'wallet', 'pickup']},
    onSuccess: parcel =>
      queryClient.setQueryData(getParcelKey(parcel.id), parcel),
  });
}
