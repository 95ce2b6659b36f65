import type {Schemas} from '@/shared/api/apiTypes';
import {createRequestId} from '@/shared/lib/createRequestId';

import {getTimestamp, type FakeDatabase, type Shipment} from '../FakeDatabase';
import type {Handlers} from '../FakeRequest';
import {
  generateTrackingCode,
  getParcel,
  insertParcel,
  INSURANCE_LIMIT,
  transitionParcel,
  type ParcelRow,
} from '../parcelRows';
import {parsePhoneField, refuse, refuseField} from '../refusals';

const PRICE_BY_SIZE_BAND = {S: 200_000, M: 425_000, L: 600_000};

export function createBookingRoutes(database: FakeDatabase) {
  const quotes = new Map<
    string,
    {quote: Schemas['Quote']; shipment: Shipment; parcel?: ParcelRow}
  >();

  return {
    'POST /quotes'({caller: {station}, body}) {
      const {
        destination,
        destinationStateCode,
        destinationStationId,
        ...shipment
      } = body;
      shipment.senderPhone = parsePhoneField('senderPhone', body.senderPhone);
      shipment.recipientPhone = parsePhoneField(
        'recipientPhone',
        body.recipientPhone,
      );
      if (body.weightKg <= 0 || body.weightKg > 30) {
        refuseField(
          'weightKg',
          'Weight must be more than 0 and at most 30 kg.',
        );
      }
      if (
        destinationStationId &&
        !database.stations.some(
          ({profile}) => profile.id === destinationStationId && profile.active,
        )
      ) {
        refuse('destination_unavailable');
      }

      const price = PRICE_BY_SIZE_BAND[body.sizeBand];
      const quote: Schemas['Quote'] = {
        id: createRequestId(),
        senderName: body.senderName,
        recipientName: body.recipientName,
        destination,
        zone:
          destinationStateCode === station.profile.stateCode
            ? 'same_state'
            : 'between_states',
        sizeBand: body.sizeBand,
        weightKg: body.weightKg,
        basePrice: price,
        weightPrice: 0,
        price,
        commission: Math.round(price * station.profile.commissionRate),
        declaredValue: body.declaredValue,
        insuredAmount: Math.min(body.declaredValue, INSURANCE_LIMIT),
        insuranceLimit: INSURANCE_LIMIT,
        expiresAt: getTimestamp(15),
      };
      quotes.set(quote.id, {quote, shipment});
      return quote;
    },

    'POST /parcels'({caller, body}) {
      const {station} = caller;
      const entry = quotes.get(body.quoteId) ?? refuse('quote_not_found');
      if (entry.parcel) {
        return entry.parcel;
      }
      const {destination, price, commission, expiresAt} = entry.quote;
      if (expiresAt <= getTimestamp()) {
        refuse('quote_expired');
      }
      const hasScans = station.parcels.some(
        parcel => parcel.status === 'handed_off',
      );
      const pickupId = hasScans
        ? null
        : (station.pickups.find(pickup => !pickup.result)?.id ?? null);
      entry.parcel = insertParcel(
        caller,
        {
          ...entry.shipment,
          direction: 'send',
          trackingCode: generateTrackingCode(),
          destination,
          price,
          pickupId,
        },
        commission,
      );
      return entry.parcel;
    },

    'POST /parcels/{id}/cancel'({caller, id}) {
      const {station} = caller;
      const parcel = getParcel(station, id);
      if (parcel.status === 'booked') {
        transitionParcel(parcel, 'cancelled', caller);
        parcel.pickupId = null;
        station.pickups = station.pickups.filter(pickup =>
          station.parcels.some(other => other.pickupId === pickup.id),
        );
      }
      return parcel.status === 'cancelled'
        ? parcel
        : refuse('invalid_transition');
    },
  } satisfies Partial<Handlers>;
}
