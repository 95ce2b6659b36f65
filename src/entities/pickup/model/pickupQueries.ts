import {
  queryOptions,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {Schemas} from '@/shared/api/apiTypes';
import {PERSISTED, useScreenQuery} from '@/shared/api/queries';

import {fetchCurrentPickup} from '../api/pickupApi';

const pickupQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['pickup'],
  queryFn: fetchCurrentPickup,
});

export function usePickupQuery(): UseQueryResult<Schemas['Pickup'] | null> {
  return useScreenQuery(pickupQuery);
}

export function storePickupParcel(
  queryClient: QueryClient,
  changed: Schemas['PickupParcel'],
): void {
  queryClient.setQueryData(
    pickupQuery.queryKey,
    pickup =>
      pickup && {
        ...pickup,
        parcels: pickup.parcels.map(parcel =>
          parcel.id === changed.id ? changed : parcel,
        ),
      },
  );
}
