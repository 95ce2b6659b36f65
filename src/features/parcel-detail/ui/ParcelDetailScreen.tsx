import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useParcelQuery} from '@/entities/parcel/model/parcelQueries';
import type {ScreenProps} from '@/shared/navigation/routes';
import {QueryPlaceholderScreen} from '@/shared/ui/QueryPlaceholder';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';

import {ParcelDetail} from './ParcelDetail';

export function ParcelDetailScreen({
  route,
}: ScreenProps<'ParcelDetail'>): ReactNode {
  const {t} = useTranslation();
  const parcelQuery = useParcelQuery(route.params.parcelId);
  if (!parcelQuery.data) {
    return (
      <QueryPlaceholderScreen
        header={<ScreenHeader title={t('parcel.title')} />}
        query={parcelQuery}
      />
    );
  }
  return (
    <ParcelDetail
      key={parcelQuery.data.id}
      parcel={parcelQuery.data}
      onRefresh={parcelQuery.refetch}
    />
  );
}
