import {mixed, object, string, type InferType} from 'yup';

import {addressSchema, getStateCode} from '@/entities/place/model/address';
import type {Schemas} from '@/shared/api/apiTypes';
import {i18n} from '@/shared/i18n/i18n';
import {phoneNumberSchema, requireText} from '@/shared/lib/formRules';
import {parseAmount} from '@/shared/lib/money';

import {parseWeight} from './parseWeight';

const MAX_CONTENTS_LENGTH = 200;

export const peopleSchema = object({
  senderPhone: phoneNumberSchema,
  senderName: requireText(i18n.t('send.sender.nameRequired')),
  recipientPhone: phoneNumberSchema,
  recipientName: requireText(i18n.t('send.recipient.nameRequired')),
  destination: addressSchema,
});

export const parcelSchema = object({
  sizeBand: mixed<Schemas['SizeBand']>().required(),
  weight: string()
    .defined()
    .test(
      'weight',
      i18n.t('send.invalidWeight'),
      text => parseWeight(text) !== null,
    ),
  contents: requireText(i18n.t('send.contentsRequired'), MAX_CONTENTS_LENGTH),
  declaredValue: string()
    .defined()
    .test(
      'amount',
      i18n.t('common.invalidAmount'),
      text => parseAmount(text) !== null,
    ),
});

export type PeopleValues = InferType<typeof peopleSchema>;
export type ParcelValues = InferType<typeof parcelSchema>;

export function toQuoteRequest(
  {destination, ...people}: PeopleValues,
  parcel: ParcelValues,
): Schemas['NewQuoteRequest'] {
  const weightKg = parseWeight(parcel.weight);
  const declaredValue = parseAmount(parcel.declaredValue);
  if (weightKg === null || declaredValue === null) {
    throw new Error(
      'parcel.weight or parcel.declaredValue is invalid; validate with parcelSchema first',
    );
  }
  return {
    ...people,
    destination: destination.text,
    destinationStateCode: getStateCode(destination),
    destinationStationId: destination.stationId,
    sizeBand: parcel.sizeBand,
    contents: parcel.contents,
    weightKg,
    declaredValue,
  };
}
