import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {fetchNearestPlace} from '@/entities/place/api/placeApi';
import type {Address} from '@/entities/place/model/address';
import {useDevice} from '@/shared/device/DeviceContext';
import {i18n} from '@/shared/i18n/i18n';

/** Adds the nearest locality to the typed street, and keeps the device's own coordinates. */
export function useLocationPrefill(
  address: Address,
  onChange: (address: Address) => void,
): UseMutationResult<void, Error, void> {
  const {locator} = useDevice();
  return useMutation({
    async mutationFn() {
      const position = await locator.getPosition();
      if (!position) {
        throw new Error(i18n.t('application.shop.noLocation'));
      }
      const place = await fetchNearestPlace(position);
      const street = address.text
        .replace(place.address, '')
        .replace(/[\s,]+$/, '');
      const text = street ? `${street}, ${place.address}` : place.address;
      onChange({text, stateCode: place.stateCode, source: 'device', position});
    },
  });
}
