import {normalizeTrackingCode} from '@/entities/parcel/model/trackingCode';
import type {Schemas} from '@/shared/api/apiTypes';

import {checkCodeFormat, verifyLockableCode} from '../codes';
import {getTimestamp, type PickupRow, type StationRow} from '../FakeDatabase';
import type {FakeRequest, Handlers} from '../FakeRequest';
import {sumEarnings, transitionParcel, type ParcelRow} from '../parcelRows';
import {refuse} from '../refusals';

const RIDER_NAME = 'Kunle Ajayi';

export const pickupRoutes = {
  'GET /pickups/current'({caller: {station}}) {
    const {id, riderPhone, scheduledFor, lockedUntil} =
      station.pickups.find(pickup => !pickup.result) ??
      refuse('pickup_not_found');
    const parcels = listParcels(station, id).map(toPickupParcel);
    return {
      id,
      status: parcels.some(parcel => parcel.isScanned)
        ? 'in_progress'
        : 'scheduled',
      riderName: RIDER_NAME,
      riderPhone,
      scheduledFor,
      lockedUntil,
      expectedParcelIds: parcels.map(parcel => parcel.id),
      parcels,
    };
  },

  'POST /pickups/{id}/scan': request => setScanStatus(request, 'handed_off'),

  'POST /pickups/{id}/undo-scan': request => setScanStatus(request, 'booked'),

  'POST /pickups/{id}/finish'({caller, id, body}) {
    const pickup = getPickup(caller.station, id);
    checkCodeFormat('riderCode', body.riderCode);
    if (pickup.result) {
      return body.riderCode === pickup.code
        ? pickup.result
        : refuse('pickup_closed');
    }
    const parcels = listParcels(caller.station, id);
    const scannedParcels = parcels.filter(
      parcel => parcel.status === 'handed_off',
    );
    if (scannedParcels.length === 0) {
      refuse('nothing_scanned');
    }
    if (scannedParcels.length < parcels.length && !body.allowUnscanned) {
      refuse('unscanned_parcels');
    }
    verifyLockableCode(pickup, body.riderCode);

    for (const parcel of parcels) {
      if (scannedParcels.includes(parcel)) {
        transitionParcel(parcel, 'in_transit', caller);
      } else {
        parcel.pickupId = null;
      }
    }
    pickup.result = {
      riderName: RIDER_NAME,
      finishedAt: getTimestamp(),
      parcelCount: scannedParcels.length,
      commission: sumEarnings(scannedParcels),
    };
    return pickup.result;
  },
} satisfies Partial<Handlers>;

function setScanStatus(
  {caller, id, body}: FakeRequest<Schemas['ScanRequest'], unknown>,
  status: 'handed_off' | 'booked',
): Schemas['PickupParcel'] {
  if (getPickup(caller.station, id).result) {
    refuse('pickup_closed');
  }
  const trackingCode = normalizeTrackingCode(body.trackingCode);
  const parcel =
    listParcels(caller.station, id).find(
      other => other.trackingCode === trackingCode,
    ) ?? refuse('not_on_pickup');
  if (parcel.status !== status) {
    transitionParcel(parcel, status, caller);
  }
  return toPickupParcel(parcel);
}

function getPickup(station: StationRow, id: string): PickupRow {
  return (
    station.pickups.find(pickup => pickup.id === id) ??
    refuse('pickup_not_found')
  );
}

function listParcels(station: StationRow, pickupId: string): ParcelRow[] {
  return station.parcels
    .filter(parcel => parcel.pickupId === pickupId)
    .reverse();
}

function toPickupParcel({
  id,
  trackingCode,
  direction,
  recipientName,
  sizeBand,
  shelf,
  status,
}: ParcelRow): Schemas['PickupParcel'] {
  return {
    id,
    trackingCode,
    direction,
    recipientName,
    sizeBand,
    shelf,
    isScanned: status === 'handed_off',
  };
}
