import {createRequestId} from '@/shared/lib/createRequestId';

import type {DevRoutes, NewStation} from '@dev/platform/devRoutes';

import {
  getTimestamp,
  type FakeDatabase,
  type Shipment,
  type StationRow,
} from '../FakeDatabase';
import type {FakeRequest} from '../FakeRequest';
import {generateTrackingCode} from '../parcelRows';
import {refuse} from '../refusals';

export const OWNER_PHONE = '08035550142';

const DAY_HOURS = {open: '08:00', close: '20:00'};
const DECLINE_NOTE =
  'The certificate photo is blurred and we cannot read the registration number.';
const SHIPMENT: Shipment = {
  senderName: 'Tunde Bakare',
  senderPhone: '08055550177',
  recipientName: 'Chioma Eze',
  recipientPhone: '08165550119',
  weightKg: 2.5,
  sizeBand: 'M',
  declaredValue: 3_500_000,
  contents: 'Two pairs of shoes',
};

type DevHandlers = {
  [R in keyof DevRoutes]: (
    request: FakeRequest<DevRoutes[R]['input'], DevRoutes[R]['input']>,
  ) => DevRoutes[R]['output'];
};

export function createPlatformRoutes(database: FakeDatabase): DevHandlers {
  function getStation(id: string): StationRow {
    return (
      database.stations.find(station => station.profile.id === id) ??
      refuse('not_found')
    );
  }

  return {
    'GET /dev/logins': () => [
      {label: 'Owner of a new station', identifier: OWNER_PHONE},
      {label: 'New applicant', identifier: '08035550146'},
    ],

    'GET /dev/messages': ({query}) =>
      database.messages.filter(
        message => !query.recipient || message.recipient === query.recipient,
      ),

    'POST /dev/stations': ({body}) => ({
      id: createStation(database, body).profile.id,
    }),

    'POST /dev/applications/decision'({body: {identifier, status}}) {
      const application =
        database.getOrCreateUser(identifier).application ??
        refuse('application_not_found');
      application.status = status;
      application.decidedAt = status === 'in_review' ? null : getTimestamp();
      application.reviewerNote = status === 'declined' ? DECLINE_NOTE : '';
      if (status === 'approved') {
        const {ownerName, shopName: name, address, stateCode} = application;
        createStation(database, {
          ownerPhone: identifier,
          ownerName,
          name,
          address,
          stateCode,
        });
      }
    },

    'POST /dev/parcels/{id}/backdate'({id, body}) {
      const parcels = database.stations.flatMap(station => station.parcels);
      const parcel =
        parcels.find(other => other.id === id) ?? refuse('not_found');
      parcel.createdAt = getTimestamp(-body.dayCount * 24 * 60);
    },

    'POST /dev/stations/{id}/deactivate'({id}) {
      getStation(id).profile.active = false;
    },

    'GET /dev/stations/{id}/labels'({id}) {
      const {inboundParcels, parcels} = getStation(id);
      const bookedParcels = parcels.filter(
        parcel => parcel.status === 'booked',
      );
      return {
        inbound: [...inboundParcels.keys()],
        outbound: bookedParcels.map(parcel => parcel.trackingCode),
      };
    },

    'POST /dev/stations/{id}/inbound-parcels'({
      id,
      body: {count = 1, ...details},
    }) {
      const trackingCodes = Array.from({length: count}, generateTrackingCode);
      trackingCodes.forEach(code =>
        getStation(id).inboundParcels.set(code, {...SHIPMENT, ...details}),
      );
      return trackingCodes;
    },

    'POST /dev/stations/{id}/pickup'({id, body: {riderPhone = '09025550200'}}) {
      const station = getStation(id);
      const parcels = station.parcels.filter(
        parcel => parcel.status === 'booked',
      );
      if (station.pickups.some(pickup => !pickup.result)) {
        return;
      }
      if (parcels.length === 0) {
        refuse('not_found', {
          message: 'No parcel is waiting for a rider. Book a send first.',
        });
      }
      const code = database.sendCode(riderPhone, 'rider code.');
      const pickupId = createRequestId();
      station.pickups.push({
        id: pickupId,
        riderPhone,
        code,
        scheduledFor: getTimestamp(60),
        failedAttemptCount: 0,
        lockedUntil: null,
      });
      parcels.forEach(parcel => Object.assign(parcel, {pickupId}));
    },

    'POST /dev/stations/{id}/payout'({id, body: {state}}) {
      const withdrawal =
        getStation(id).withdrawals.find(other => other.state === 'requested') ??
        refuse('not_found');
      withdrawal.state = state;
      withdrawal.failureReason =
        state === 'failed' ? 'Bank was unavailable' : '';
    },
  };
}

function createStation(
  database: FakeDatabase,
  {ownerPhone, ownerName = 'Bisi Adeola', ...fields}: NewStation,
): StationRow {
  const station: StationRow = {
    profile: {
      id: createRequestId(),
      name: 'Adeola Pharmacy',
      address: '14 Commercial Avenue, Yaba, Lagos',
      stateCode: 'LA',
      lat: 6.5,
      lon: 3.38,
      openingHours: {
        mon: DAY_HOURS,
        tue: DAY_HOURS,
        wed: DAY_HOURS,
        thu: DAY_HOURS,
        fri: DAY_HOURS,
        sat: {open: '09:00', close: '18:00'},
        sun: null,
      },
      commissionRate: 0.1,
      receiveFee: 15_000,
      onboarding: {app: false, handling: false, handoff: false},
      kitStatus: 'pending',
      active: true,
      ...fields,
    },
    shelves: ['A1', 'A2', 'B1', 'B2'],
    parcels: [],
    inboundParcels: new Map(),
    collectionCodes: new Map(),
    unknownParcelReports: new Set(),
    pickups: [],
    withdrawals: [],
  };
  const owner = database.getOrCreateUser(ownerPhone);
  owner.profile.displayName = ownerName;
  owner.station = station;
  database.stations.push(station);
  return station;
}
