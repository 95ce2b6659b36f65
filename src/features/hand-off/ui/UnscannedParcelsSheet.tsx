import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import {Button} from '@/shared/ui/Button';
import {PageHeading} from '@/shared/ui/Headings';
import {Sheet} from '@/shared/ui/Sheet';

import {countScannedParcels} from '../model/countScannedParcels';
import {PickupParcelList} from './PickupParcelList';

interface UnscannedParcelsSheetProps {
  pickup: Schemas['Pickup'];
  onConfirm(): void;
  onClose(): void;
}

export function UnscannedParcelsSheet({
  pickup,
  onConfirm,
  onClose,
}: UnscannedParcelsSheetProps): ReactNode {
  const {t} = useTranslation();
  const unscannedParcels = pickup.parcels.filter(parcel => !parcel.isScanned);
  const count = unscannedParcels.length;
  return (
    <Sheet onClose={onClose}>
      <PageHeading
        variant="title"
        title={t('handOff.unscanned.title', {count})}
        subtitle={t('handOff.unscanned.message', {count})}
      />
      <PickupParcelList parcels={unscannedParcels} />
      <Button label={t('handOff.unscanned.keepScanning')} onPress={onClose} />
      <Button
        label={t('handOff.unscanned.confirm', {
          count: countScannedParcels(pickup),
        })}
        tone="primary"
        onPress={onConfirm}
      />
    </Sheet>
  );
}
