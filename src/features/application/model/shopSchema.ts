import {mixed, object, type InferType} from 'yup';

import {addressSchema} from '@/entities/place/model/address';
import type {Schemas} from '@/shared/api/apiTypes';
import {i18n} from '@/shared/i18n/i18n';
import {phoneNumberSchema, requireText} from '@/shared/lib/formRules';

export const SHOP_TYPES: Schemas['ShopType'][] = [
  'pharmacy',
  'supermarket',
  'minimart',
  'restaurant',
  'filling_station',
  'other',
];

const t = i18n.getFixedT(null, null, 'application.shop');

export const shopSchema = object({
  ownerName: requireText(t('ownerNameRequired')),
  contactPhone: phoneNumberSchema,
  shopName: requireText(t('nameRequired')),
  shopType: mixed<Schemas['ShopType']>().required(t('typeRequired')),
  address: addressSchema,
  registrationNo: requireText(t('registrationRequired')).test(
    'registration',
    t('registrationRequired'),
    text => /^\w{4,30}$/.test(text.replace(/[^a-z\d]/gi, '')),
  ),
});

export type ShopValues = InferType<typeof shopSchema>;
