import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import {joinDetails} from '@/shared/lib/text';
import {TextButton} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {CheckMark} from '@/shared/ui/CheckMark';
import {ListRow} from '@/shared/ui/ListRow';

type UndoHandler = (trackingCode: string) => void;

export function PickupParcelList({
  parcels,
  onUndo,
}: {
  parcels: Schemas['PickupParcel'][];
  onUndo?: UndoHandler;
}): ReactNode {
  return (
    <ListCard>
      {parcels.map(parcel => (
        <PickupParcelRow key={parcel.id} parcel={parcel} onUndo={onUndo} />
      ))}
    </ListCard>
  );
}

// Memoized, so that a scan renders one row however long the list is.
const PickupParcelRow = memo(
  ({
    parcel,
    onUndo,
  }: {
    parcel: Schemas['PickupParcel'];
    onUndo?: UndoHandler;
  }) => {
    const {t} = useTranslation();
    const {trackingCode, sizeBand, shelf} = parcel;
    return (
      <ListRow
        title={trackingCode}
        subtitle={joinDetails(
          parcel.direction === 'send'
            ? parcel.recipientName
            : t('handOff.returnFrom', {shelf}),
          t('parcel.size', {sizeBand}),
        )}
        leading={<CheckMark isDone={parcel.isScanned} />}
        trailing={
          parcel.isScanned &&
          onUndo && (
            <TextButton
              label={t('handOff.undo')}
              accessibilityLabel={t('handOff.undoParcel', {trackingCode})}
              onPress={() => onUndo(trackingCode)}
            />
          )
        }
      />
    );
  },
);
