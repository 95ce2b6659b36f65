import type {Page, RequestQuery, Schemas} from '@/shared/api/apiTypes';
import {callApi} from '@/shared/api/httpClient';
import type {Period} from '@/shared/lib/periods';

export type ParcelFilters = NonNullable<RequestQuery<'GET /parcels'>>;

export function fetchParcels(
  query: ParcelFilters,
): Promise<Page<Schemas['ParcelSummary']>> {
  return callApi('GET /parcels', {query});
}

export function fetchParcelCounts(
  period: Period,
): Promise<Schemas['ParcelCounts']> {
  return callApi('GET /parcels/counts', {query: {period}});
}

export function fetchParcel(id: string): Promise<Schemas['Parcel']> {
  return callApi('GET /parcels/{id}', {id});
}

export function fetchDaySummary(day: string): Promise<Schemas['DaySummary']> {
  return callApi('GET /day-summary', {query: {day}});
}

export function fetchSender(phone: string): Promise<Schemas['Sender']> {
  return callApi('GET /sender', {query: {phone}});
}

export function createQuote(
  body: Schemas['NewQuoteRequest'],
): Promise<Schemas['Quote']> {
  return callApi('POST /quotes', {body});
}

export function bookParcel(quoteId: string): Promise<Schemas['Parcel']> {
  return callApi('POST /parcels', {body: {quoteId}});
}

export function cancelParcel(id: string): Promise<Schemas['Parcel']> {
  return callApi('POST /parcels/{id}/cancel', {id});
}

export function fetchInboundCount(): Promise<Schemas['InboundCount']> {
  return callApi('GET /inbound-parcels/count');
}

export function receiveParcel(
  body: Schemas['ReceiveScanRequest'],
): Promise<Schemas['ReceiveResult']> {
  return callApi('POST /receive/scan', {body});
}

export function reportUnknownParcel(trackingCode: string): Promise<void> {
  return callApi('POST /unknown-parcel-reports', {body: {trackingCode}});
}

export function collectParcel(
  body: Schemas['CollectionRequest'],
): Promise<Schemas['Parcel']> {
  return callApi('POST /collect', {body});
}

export function resendCollectionCode(
  id: string,
  requestId: string,
): Promise<void> {
  return callApi('POST /parcels/{id}/resend-code', {id, body: {requestId}});
}
