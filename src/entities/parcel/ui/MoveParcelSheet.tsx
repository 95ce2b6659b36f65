import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import {joinDetails} from '@/shared/lib/text';
import {ErrorBanner} from '@/shared/ui/Banner';
import {PageHeading} from '@/shared/ui/Headings';
import {Sheet} from '@/shared/ui/Sheet';
import {useToast} from '@/shared/ui/useToast';

import {moveParcel} from '../api/shelfApi';
import {useParcelMutation} from '../model/parcelQueries';
import {useShelfLabelsQuery} from '../model/shelfQueries';
import {ShelfChips} from './ShelfChips';

export function MoveParcelSheet({
  parcel,
  onClose,
}: {
  parcel: Schemas['ParcelSummary'];
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const labelsQuery = useShelfLabelsQuery();
  const move = useParcelMutation(moveParcel);

  function confirmMove({shelf}: Schemas['Parcel']): void {
    showToast({title: t('parcel.shelves.moved', {shelf})});
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <PageHeading
        variant="title"
        title={t('parcel.shelves.move')}
        subtitle={joinDetails(parcel.recipientName, parcel.trackingCode)}
      />
      <ShelfChips
        labels={labelsQuery.data ?? [parcel.shelf]}
        selectedLabel={move.isPending ? move.variables.label : parcel.shelf}
        onSelect={label =>
          move.mutate({id: parcel.id, label}, {onSuccess: confirmMove})
        }
      />
      <ErrorBanner message={(move.error ?? labelsQuery.error)?.message} />
    </Sheet>
  );
}
