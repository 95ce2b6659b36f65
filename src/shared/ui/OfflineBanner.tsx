import {useTransition, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {checkHealth} from '@/shared/api/checkHealth';
import {useNetworkStatus} from '@/shared/api/networkStatus';

import {Banner} from './Banner';

/** Renders nothing while the server is reachable. */
export function OfflineBanner({message}: {message?: string}): ReactNode {
  const {t} = useTranslation();
  const {isOffline} = useNetworkStatus();
  const [isChecking, startCheck] = useTransition();
  if (!isOffline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      title={t('common.offline')}
      message={message ?? t('common.offlineAction')}
      action={{
        label: t(isChecking ? 'common.checking' : 'common.tryAgain'),
        onPress: () => startCheck(checkHealth),
      }}
    />
  );
}
