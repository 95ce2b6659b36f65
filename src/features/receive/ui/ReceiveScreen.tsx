import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useInboundCountQuery} from '@/entities/parcel/model/parcelQueries';
import {useShelfLabelsQuery} from '@/entities/parcel/model/shelfQueries';
import {QueryPlaceholderScreen} from '@/shared/ui/QueryPlaceholder';
import {HeaderNote, ScreenHeader} from '@/shared/ui/ScreenHeader';

import {ReceiveCounter} from './ReceiveCounter';

export function ReceiveScreen(): ReactNode {
  const {t} = useTranslation();
  const shelvesQuery = useShelfLabelsQuery();
  const {data: inbound} = useInboundCountQuery();
  const header = (
    <ScreenHeader
      title={t('receive.title')}
      trailing={
        inbound && (
          <HeaderNote text={t('receive.expected', {count: inbound.count})} />
        )
      }
    />
  );

  if (!shelvesQuery.data) {
    return <QueryPlaceholderScreen header={header} query={shelvesQuery} />;
  }
  return <ReceiveCounter header={header} shelfLabels={shelvesQuery.data} />;
}
