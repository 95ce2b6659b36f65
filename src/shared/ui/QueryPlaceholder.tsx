import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {checkHealth} from '@/shared/api/checkHealth';
import {useNetworkStatus} from '@/shared/api/networkStatus';

import {Button} from './Button';
import {ListCard} from './Card';
import {ScreenContainer} from './ScreenContainer';
import {ScrollBody} from './ScrollBody';
import {SkeletonRows} from './SkeletonRows';
import {StateMessage} from './StateMessage';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {refetch(): unknown};
}

/** Stands in, inside a card, for a query without data: loading, offline or failed. */
export function QueryPlaceholder({query}: QueryPlaceholderProps): ReactNode {
  const {t} = useTranslation();
  const {isOffline} = useNetworkStatus();
  const failureMessage = isOffline
    ? t('common.unreachable')
    : query.error?.message;
  if (query.isFetching || !failureMessage) {
    return <SkeletonRows />;
  }
  return (
    <StateMessage title={t('common.notLoaded')} message={failureMessage}>
      <Button
        label={t('common.tryAgain')}
        tone="primary"
        icon="refresh"
        onPress={isOffline ? checkHealth : query.refetch}
      />
    </StateMessage>
  );
}

export function QueryPlaceholderScreen({
  header,
  query,
}: QueryPlaceholderProps & {header: ReactNode}): ReactNode {
  return (
    <ScreenContainer header={header}>
      <ScrollBody>
        <ListCard>
          <QueryPlaceholder query={query} />
        </ListCard>
      </ScrollBody>
    </ScreenContainer>
  );
}
