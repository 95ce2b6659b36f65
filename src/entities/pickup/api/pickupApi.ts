import {nullIfRefused} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/apiTypes';
import {callApi} from '@/shared/api/httpClient';

export function fetchCurrentPickup(): Promise<Schemas['Pickup'] | null> {
  return nullIfRefused('pickup_not_found', callApi('GET /pickups/current'));
}

export function scanPickupParcel(
  id: string,
  trackingCode: string,
): Promise<Schemas['PickupParcel']> {
  return callApi('POST /pickups/{id}/scan', {id, body: {trackingCode}});
}

export function undoPickupScan(
  id: string,
  trackingCode: string,
): Promise<Schemas['PickupParcel']> {
  return callApi('POST /pickups/{id}/undo-scan', {id, body: {trackingCode}});
}

export function finishPickup(
  id: string,
  body: Schemas['FinishPickupRequest'],
): Promise<Schemas['FinishedPickup']> {
  return callApi('POST /pickups/{id}/finish', {id, body});
}
