import type {Schemas} from '@/shared/api/apiTypes';

export function countScannedParcels(pickup: Schemas['Pickup']): number {
  return pickup.parcels.filter(parcel => parcel.isScanned).length;
}
