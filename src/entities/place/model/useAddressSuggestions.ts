import {keepPreviousData, useQuery} from '@tanstack/react-query';

import type {Schemas} from '@/shared/api/apiTypes';
import {i18n} from '@/shared/i18n/i18n';
import {joinDetails} from '@/shared/lib/text';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';

import {suggestPartnerStations, suggestPlaces} from '../api/placeApi';
import type {Address} from './address';

export interface AddressSuggestion {
  title: string;
  subtitle: string;
  address: Address;
}

export function useAddressSuggestions(
  text: string,
  includesStations: boolean,
): AddressSuggestion[] {
  const searchText = useDebouncedValue(text.trim());
  const query = useQuery({
    queryKey: ['lookup', 'address', searchText, includesStations],
    async queryFn() {
      const [stations, places] = await Promise.all([
        includesStations ? suggestPartnerStations(searchText) : [],
        suggestPlaces(searchText),
      ]);
      const [bestPlace, ...otherPlaces] = places.map(toPlaceSuggestion);
      return [
        ...(bestPlace ? [bestPlace] : []),
        ...stations.map(toStationSuggestion),
        ...otherPlaces,
      ];
    },
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
  });
  return query.data ?? [];
}

function toPlaceSuggestion({
  title,
  region,
  address,
  stateCode,
  lat,
  lon,
}: Schemas['Place']): AddressSuggestion {
  return {
    title,
    subtitle: region,
    address: {
      text: address,
      stateCode,
      source: 'suggestion',
      position: {lat, lon},
    },
  };
}

function toStationSuggestion({
  id,
  name,
  address,
  stateCode,
}: Schemas['PartnerStation']): AddressSuggestion {
  return {
    title: name,
    subtitle: joinDetails(i18n.t('place.partnerStation'), address),
    address: {
      text: `${name}, ${address}`,
      stateCode,
      source: 'suggestion',
      stationId: id,
    },
  };
}
