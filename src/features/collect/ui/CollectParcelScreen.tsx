import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useParcelQuery} from '@/entities/parcel/model/parcelQueries';
import type {ScreenProps} from '@/shared/navigation/routes';
import {QueryPlaceholderScreen} from '@/shared/ui/QueryPlaceholder';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';

import {Collection} from './Collection';

export function CollectParcelScreen({
  route,
}: ScreenProps<'CollectParcel'>): ReactNode {
  const {t} = useTranslation();
  const parcelQuery = useParcelQuery(route.params.parcelId);
  const header = <ScreenHeader title={t('collect.title')} />;

  if (!parcelQuery.data) {
    return <QueryPlaceholderScreen header={header} query={parcelQuery} />;
  }
  // The key starts afresh when the customer's next parcel opens on this screen.
  return (
    <Collection
      key={parcelQuery.data.id}
      header={header}
      parcel={parcelQuery.data}
    />
  );
}
