import {normalizeTrackingCode} from '@/entities/parcel/model/trackingCode';
import type {Schemas} from '@/shared/api/apiTypes';
import {DAY_FORMAT, formatDate} from '@/shared/lib/dates';
import {normalizePhoneNumber} from '@/shared/lib/phoneNumbers';

import {isInPeriod, paginate, type Handlers} from '../FakeRequest';
import {getParcel, sumEarnings, toSummary, type ParcelRow} from '../parcelRows';

const STATUSES_BY_TAB = {
  in_progress: ['booked', 'handed_off', 'in_transit', 'at_station'],
  completed: ['delivered', 'collected'],
  cancelled: ['cancelled', 'returned'],
};

export const parcelRoutes = {
  'GET /parcels'({caller, query: {period, tab, status, q, cursor}}) {
    const parcels = caller.station.parcels.filter(
      parcel =>
        (!period || isInPeriod(parcel.createdAt, period)) &&
        (!tab || STATUSES_BY_TAB[tab].includes(parcel.status)) &&
        (!status || parcel.status === status) &&
        (!q ||
          matchesSearch(parcel, q) ||
          (status === 'at_station' && matchesLaterName(parcel, q))),
    );
    return paginate(parcels.map(toSummary), cursor);
  },

  'GET /parcels/counts'({caller, query}) {
    const parcels = caller.station.parcels.filter(parcel =>
      isInPeriod(parcel.createdAt, query.period),
    );
    const countParcels = (statuses: string[]) =>
      parcels.filter(parcel => statuses.includes(parcel.status)).length;
    return {
      inProgress: countParcels(STATUSES_BY_TAB.in_progress),
      completed: countParcels(STATUSES_BY_TAB.completed),
      cancelled: countParcels(STATUSES_BY_TAB.cancelled),
    };
  },

  'GET /parcels/{id}': ({caller, id}) => getParcel(caller.station, id),

  'GET /sender'({caller, query}) {
    const phone = normalizePhoneNumber(query.phone);
    const send = caller.station.parcels.find(
      parcel => parcel.direction === 'send' && parcel.senderPhone === phone,
    );
    return {name: send?.senderName ?? null};
  },

  'GET /day-summary'({caller, query}) {
    const findParcels = (status: Schemas['ParcelStatus']) =>
      caller.station.parcels.filter(({events}) =>
        events.some(
          event =>
            event.status === status &&
            formatDate(event.at, DAY_FORMAT) === query.day,
        ),
      );
    const sends = findParcels('booked');
    const refundedAmount = sumPrices(findParcels('cancelled'));
    return {
      bookedCount: sends.length,
      handedOffCount: findParcels('in_transit').length,
      cancelledCount: findParcels('cancelled').length,
      receivedCount: findParcels('at_station').length,
      collectedCount: findParcels('collected').length,
      returnedCount: findParcels('returned').length,
      payments: [...new Set(sends.map(getOperatorName))].map(operatorName => {
        const ownSends = sends.filter(
          send => getOperatorName(send) === operatorName,
        );
        return {
          operatorName,
          parcelCount: ownSends.length,
          amount: sumPrices(ownSends),
        };
      }),
      refundedAmount,
      netPaymentAmount: sumPrices(sends) - refundedAmount,
      sendCommission: sumEarnings(sends),
      receiveFees: sumEarnings(findParcels('at_station')),
    };
  },
} satisfies Partial<Handlers>;

function matchesSearch(parcel: ParcelRow, text: string): boolean {
  const phone = normalizePhoneNumber(text);
  return (
    parcel.trackingCode.startsWith(
      normalizeTrackingCode(text) ?? text.toUpperCase(),
    ) ||
    parcel.recipientPhone === phone ||
    parcel.senderPhone === phone ||
    parcel.recipientPhone.startsWith(text) ||
    parcel.recipientPhone.slice(-4) === text ||
    parcel.recipientName.toLowerCase().startsWith(text.toLowerCase())
  );
}

function matchesLaterName(parcel: ParcelRow, text: string): boolean {
  return parcel.recipientName.toLowerCase().includes(` ${text.toLowerCase()}`);
}

function sumPrices(parcels: ParcelRow[]): number {
  return parcels.reduce((sum, parcel) => sum + parcel.price, 0);
}

function getOperatorName(parcel: ParcelRow): string {
  return parcel.events[0]?.actorName ?? '';
}
