import type {Page, RequestQuery, Schemas} from '@/shared/api/apiTypes';
import {callApi} from '@/shared/api/httpClient';

export function fetchShelves(): Promise<Schemas['ShelfUsage'][]> {
  return callApi('GET /shelves');
}

export function createShelf(label: string): Promise<Schemas['Shelf']> {
  return callApi('POST /shelves', {body: {label}});
}

export function fetchStoredParcels(
  query: RequestQuery<'GET /stored-parcels'>,
): Promise<Page<Schemas['ParcelSummary']>> {
  return callApi('GET /stored-parcels', {query});
}

export function moveParcel({
  id,
  label,
}: {
  id: string;
  label: string;
}): Promise<Schemas['Parcel']> {
  return callApi('PUT /parcels/{id}/shelf', {id, body: {label}});
}
