import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ShelfTile} from '@/entities/parcel/ui/ShelfTile';
import type {Schemas} from '@/shared/api/apiTypes';
import {ListCard} from '@/shared/ui/Card';
import {CheckMark} from '@/shared/ui/CheckMark';
import {SectionHeading} from '@/shared/ui/Headings';
import {ListRow} from '@/shared/ui/ListRow';

export function EarlierParcels({
  results,
}: {
  results: Schemas['ReceiveResult'][];
}): ReactNode {
  const {t} = useTranslation();
  if (results.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('receive.earlier')} />
      <ListCard>
        {results.map(({parcel}) => (
          <EarlierParcelRow key={parcel.id} parcel={parcel} />
        ))}
      </ListCard>
    </>
  );
}

// Memoized, so that the sixtieth scan renders as quickly as the first.
const EarlierParcelRow = memo(
  ({parcel}: {parcel: Schemas['ParcelSummary']}) => (
    <ListRow
      title={parcel.recipientName}
      titleLineCount={1}
      subtitle={parcel.trackingCode}
      leading={<ShelfTile shelf={parcel.shelf} />}
      trailing={<CheckMark isDone />}
    />
  ),
);
