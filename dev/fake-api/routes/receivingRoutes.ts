import {normalizeTrackingCode} from '@/entities/parcel/model/trackingCode';
import {createRequestId} from '@/shared/lib/createRequestId';
import {addDays, getToday} from '@/shared/lib/dates';

import {checkCodeFormat, verifyLockableCode} from '../codes';
import type {FakeDatabase} from '../FakeDatabase';
import type {Handlers} from '../FakeRequest';
import {
  getParcel,
  insertParcel,
  toSummary,
  transitionParcel,
  type ParcelRow,
} from '../parcelRows';
import {refuse, refuseField} from '../refusals';
import {getShelf} from './shelfRoutes';

const MAX_RESEND_COUNT = 3;

export function createReceivingRoutes(database: FakeDatabase) {
  function sendCollectionCode(parcel: ParcelRow): string {
    return database.sendCode(
      parcel.recipientPhone,
      `collection code. ${parcel.trackingCode} is waiting.`,
    );
  }

  return {
    'GET /inbound-parcels/count': ({caller}) => ({
      count: caller.station.inboundParcels.size,
    }),

    'POST /receive/scan'({caller, body}) {
      const {station} = caller;
      const trackingCode =
        normalizeTrackingCode(body.trackingCode) ?? refuse('parcel_not_found');
      const knownParcel = station.parcels.find(
        parcel => parcel.trackingCode === trackingCode,
      );
      if (knownParcel?.status === 'at_station') {
        return {parcel: toSummary(knownParcel), isRepeat: true};
      }
      if (knownParcel) {
        refuse(
          knownParcel.direction === 'send' ? 'own_send' : 'parcel_not_waiting',
        );
      }
      const isExpectedAnywhere = database.stations.some(other =>
        other.inboundParcels.has(trackingCode),
      );
      const shipment =
        station.inboundParcels.get(trackingCode) ??
        refuse(isExpectedAnywhere ? 'other_station' : 'parcel_not_found');

      const parcel = insertParcel(
        caller,
        {
          ...shipment,
          direction: 'receive',
          trackingCode,
          destination: station.profile.address,
          shelf: getShelf(station, body.shelf),
          collectBy: addDays(getToday(), 14),
        },
        station.profile.receiveFee,
      );
      station.inboundParcels.delete(trackingCode);
      station.collectionCodes.set(parcel.id, {
        code: sendCollectionCode(parcel),
        failedAttemptCount: 0,
        lockedUntil: null,
        resendIds: new Set(),
      });
      return {parcel: toSummary(parcel), isRepeat: false};
    },

    'POST /unknown-parcel-reports'({caller, body}) {
      caller.station.unknownParcelReports.add(body.trackingCode);
    },

    'POST /collect'({caller, body}) {
      const {station} = caller;
      checkCodeFormat('code', body.code);
      if (!body.idChecked) {
        refuseField('idChecked', 'Check the customer’s ID first.');
      }
      const parcel = getParcel(station, body.parcelId);
      const attempts =
        station.collectionCodes.get(parcel.id) ?? refuse('parcel_not_waiting');
      if (parcel.status !== 'at_station') {
        return body.code === attempts.code
          ? parcel
          : refuse('parcel_not_waiting');
      }
      try {
        verifyLockableCode(attempts, body.code);
      } finally {
        parcel.lockedUntil = attempts.lockedUntil;
      }
      transitionParcel(parcel, 'collected', caller);
      parcel.shelf = '';
      return parcel;
    },

    'POST /parcels/{id}/resend-code'({
      caller: {station},
      id,
      body: {requestId = createRequestId()},
    }) {
      const parcel = getParcel(station, id);
      const attempts = station.collectionCodes.get(id);
      if (!attempts || parcel.status !== 'at_station') {
        refuse('parcel_not_waiting');
      }
      if (attempts.resendIds.has(requestId)) {
        return;
      }
      if (attempts.resendIds.size === MAX_RESEND_COUNT) {
        refuse('rate_limited', {
          message: 'This customer already got 3 new codes. Try again tomorrow.',
        });
      }
      attempts.resendIds.add(requestId);
      attempts.code = sendCollectionCode(parcel);
    },
  } satisfies Partial<Handlers>;
}
