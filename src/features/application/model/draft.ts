import {EMPTY_ADDRESS, getStateCode} from '@/entities/place/model/address';
import {
  DEFAULT_DAY_HOURS,
  type OpeningHours,
} from '@/entities/station/model/openingHours';
import type {Schemas} from '@/shared/api/apiTypes';

import type {Evidence, EvidenceByKind} from './evidence';
import {shopSchema, type ShopValues} from './shopSchema';

/** Stored on the phone. A change of this shape needs a migration in draftStore.ts. */
export interface Draft {
  stepIndex: number;
  shop: Omit<ShopValues, 'shopType'> & Partial<ShopValues>;
  openingHours: OpeningHours;
  evidence: EvidenceByKind;
  storageConfirmed: boolean;
  deviceConfirmed: boolean;
}

export function createEmptyDraft(user: Schemas['User']): Draft {
  const hours = DEFAULT_DAY_HOURS;
  return {
    stepIndex: 0,
    shop: {
      ownerName: user.displayName,
      contactPhone: user.phone,
      shopName: '',
      address: EMPTY_ADDRESS,
      registrationNo: '',
    },
    openingHours: {
      mon: hours,
      tue: hours,
      wed: hours,
      thu: hours,
      fri: hours,
      sat: hours,
      sun: null,
    },
    evidence: {},
    storageConfirmed: false,
    deviceConfirmed: false,
  };
}

/** Lets any phone edit an application that the server has. */
export function createDraftFromApplication(
  application: Schemas['Application'],
): Draft {
  const {
    ownerName,
    contactPhone,
    shopName,
    shopType,
    registrationNo,
    stateCode,
    lat,
    lon,
  } = application;
  return {
    stepIndex: 0,
    shop: {
      ownerName,
      contactPhone,
      shopName,
      shopType,
      registrationNo,
      address: {
        text: application.address,
        stateCode,
        source: 'suggestion',
        position: lat === null || lon === null ? undefined : {lat, lon},
      },
    },
    openingHours: application.openingHours,
    evidence: {
      storefront_photo: toEvidence(application.storefrontPhotoPath),
      certificate: toEvidence(application.certificatePath),
      video: toEvidence(application.videoPath, application.videoSeconds),
    },
    storageConfirmed: application.storageConfirmed,
    deviceConfirmed: application.deviceConfirmed,
  };
}

export function toApplicationRequest({
  shop,
  evidence,
  openingHours,
  storageConfirmed,
  deviceConfirmed,
}: Draft): Schemas['ApplicationRequest'] {
  const {address, ...shopFields} = shopSchema.validateSync(shop);
  return {
    ...shopFields,
    address: address.text,
    stateCode: getStateCode(address),
    lat: address.position?.lat ?? null,
    lon: address.position?.lon ?? null,
    openingHours,
    storageConfirmed,
    deviceConfirmed,
    storefrontPhotoPath: evidence.storefront_photo?.uploadPath ?? null,
    certificatePath: evidence.certificate?.uploadPath ?? null,
    videoPath: evidence.video?.uploadPath ?? null,
  };
}

function toEvidence(
  uploadPath: string | null,
  durationSeconds?: number | null,
): Evidence | undefined {
  return uploadPath
    ? {uploadPath, durationSeconds: durationSeconds ?? undefined}
    : undefined;
}
