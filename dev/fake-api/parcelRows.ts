import type {Schemas} from '@/shared/api/apiTypes';
import {createRequestId} from '@/shared/lib/createRequestId';

import {
  generateDigits,
  getTimestamp,
  type Row,
  type Shipment,
  type StationRow,
} from './FakeDatabase';
import type {Caller} from './FakeRequest';
import {refuse} from './refusals';

export const INSURANCE_LIMIT = 10_000_000;

export type ParcelRow = Row<Schemas['Parcel']>;

const EARNING_STATE_BY_STATUS: Partial<
  Record<Schemas['ParcelStatus'], Schemas['EarningState']>
> = {
  in_transit: 'available',
  collected: 'available',
  cancelled: 'reversed',
};

export function generateTrackingCode(): string {
  return `PP${generateDigits(8)}`;
}

export function insertParcel(
  caller: Caller,
  fields: Shipment &
    Pick<ParcelRow, 'direction' | 'destination' | 'trackingCode'> &
    Partial<ParcelRow>,
  earningAmount: number,
): ParcelRow {
  const isSend = fields.direction === 'send';
  const parcel: ParcelRow = {
    id: createRequestId(),
    status: isSend ? 'booked' : 'at_station',
    price: 0,
    shelf: '',
    collectBy: null,
    pickupId: null,
    lockedUntil: null,
    insured: true,
    insuredAmount: Math.min(fields.declaredValue, INSURANCE_LIMIT),
    earning: {
      kind: isSend ? 'send_commission' : 'receive_fee',
      amount: earningAmount,
      state: 'pending',
    },
    events: [],
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
    ...fields,
  };
  transitionParcel(parcel, parcel.status, caller);
  caller.station.parcels.unshift(parcel);
  return parcel;
}

export function transitionParcel(
  parcel: ParcelRow,
  status: Schemas['ParcelStatus'],
  caller?: Caller,
): void {
  const actorName = caller?.user.profile.displayName ?? '';
  parcel.status = status;
  parcel.earning = {
    ...parcel.earning,
    state: EARNING_STATE_BY_STATUS[status] ?? parcel.earning.state,
  };
  parcel.events.push({
    id: createRequestId(),
    status,
    actorName,
    note: '',
    at: getTimestamp(),
  });
}

export function getParcel(station: StationRow, id: string): ParcelRow {
  return (
    station.parcels.find(parcel => parcel.id === id) ??
    refuse('parcel_not_found')
  );
}

export function toSummary(parcel: ParcelRow): Schemas['ParcelSummary'] {
  const {
    id,
    trackingCode,
    direction,
    status,
    recipientName,
    recipientPhone,
    sizeBand,
    shelf,
    collectBy,
    createdAt,
  } = parcel;
  return {
    id,
    trackingCode,
    direction,
    status,
    recipientName,
    recipientPhone,
    sizeBand,
    shelf,
    collectBy,
    createdAt,
  };
}

export function sumEarnings(
  parcels: ParcelRow[],
  states: Schemas['EarningState'][] = ['pending', 'available'],
): number {
  return parcels.reduce(
    (sum, {earning}) =>
      sum + (states.includes(earning.state) ? earning.amount : 0),
    0,
  );
}
