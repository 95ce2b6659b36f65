import type {Schemas} from '@/shared/api/apiTypes';
import {callApi} from '@/shared/api/httpClient';
import type {Position} from '@/shared/device/DeviceServices';

export function suggestPlaces(text: string): Promise<Schemas['Place'][]> {
  return callApi('GET /places/suggest', {query: {q: text}});
}

export function suggestPartnerStations(
  text: string,
): Promise<Schemas['PartnerStation'][]> {
  return callApi('GET /stations/suggest', {query: {q: text}});
}

export function fetchNearestPlace(
  position: Position,
): Promise<Schemas['Place']> {
  return callApi('GET /places/nearest', {query: position});
}
