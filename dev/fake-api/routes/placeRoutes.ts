import type {Schemas} from '@/shared/api/apiTypes';

import type {FakeDatabase} from '../FakeDatabase';
import type {Handlers} from '../FakeRequest';

const YABA = {
  title: 'Yaba',
  address: 'Yaba, Lagos',
  region: 'Lagos Mainland, Lagos',
  stateCode: 'LA',
  lat: 6.5,
  lon: 3.38,
} as const;

const PLACES: Schemas['Place'][] = [
  YABA,
  {
    title: 'Ikeja',
    address: 'Ikeja, Lagos',
    region: 'Lagos',
    stateCode: 'LA',
    lat: 6.6,
    lon: 3.34,
  },
  {
    title: 'Wuse',
    address: 'Wuse, Abuja',
    region: 'Abuja Municipal, Abuja',
    stateCode: 'FC',
    lat: 9.07,
    lon: 7.47,
  },
];

export function createPlaceRoutes(database: FakeDatabase) {
  return {
    'GET /places/suggest'({query}) {
      const {street, lastPart} = splitAddress(query.q);
      return PLACES.filter(
        place => lastPart && place.title.toLowerCase().startsWith(lastPart),
      ).map(place => ({
        ...place,
        title: street + place.title,
        address: street + place.address,
      }));
    },

    'GET /places/nearest': () => YABA,

    'GET /stations/suggest'({caller, query}) {
      const {lastPart} = splitAddress(query.q);
      return database.stations
        .filter(station => station !== caller.station && station.profile.active)
        .map(({profile: {id, name, address, stateCode}}) => ({
          id,
          name,
          address,
          stateCode,
        }))
        .filter(
          ({name, address}) =>
            lastPart && `${name} ${address}`.toLowerCase().includes(lastPart),
        );
    },
  } satisfies Partial<Handlers>;
}

function splitAddress(text: string): {street: string; lastPart: string} {
  const commaIndex = text.lastIndexOf(',');
  return {
    street: commaIndex < 0 ? '' : `${text.slice(0, commaIndex)}, `,
    lastPart: text
      .slice(commaIndex + 1)
      .trim()
      .toLowerCase(),
  };
}
