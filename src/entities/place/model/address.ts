import {mixed} from 'yup';

import type {Schemas} from '@/shared/api/apiTypes';
import type {Position} from '@/shared/device/DeviceServices';
import {i18n} from '@/shared/i18n/i18n';

export const MAX_ADDRESS_LENGTH = 255;

export interface Address {
  text: string;
  /** null until the user picks a suggestion or a state. */
  stateCode: Schemas['StateCode'] | null;
  /** Where stateCode comes from. Editing the text discards only a suggestion. */
  source?: 'suggestion' | 'stateList' | 'device';
  position?: Position;
  stationId?: string;
}

export const EMPTY_ADDRESS: Address = {text: '', stateCode: null};

export const addressSchema = mixed<Address>()
  .defined()
  .test('address', (address, context) => {
    const message = findAddressError(address);
    return message ? context.createError({message}) : true;
  });

export function editAddressText(address: Address, text: string): Address {
  return address.source === 'suggestion'
    ? {text, stateCode: null}
    : {...address, text};
}

/** Returns the state of an address that passed addressSchema. */
export function getStateCode({stateCode}: Address): Schemas['StateCode'] {
  if (!stateCode) {
    throw new Error(
      'address.stateCode is null; validate the address with addressSchema first',
    );
  }
  return stateCode;
}

function findAddressError({
  text,
  stateCode,
  stationId,
}: Address): string | undefined {
  if (!text.trim()) {
    return i18n.t('place.addressRequired');
  }
  if (text.length > MAX_ADDRESS_LENGTH && !stationId) {
    return i18n.t('common.tooLong', {maxLength: MAX_ADDRESS_LENGTH});
  }
  return stateCode ? undefined : i18n.t('place.stateRequired');
}
