import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useStation, useUser} from '@/entities/session/model/profile';
import {Banner} from '@/shared/ui/Banner';
import {OfflineBanner} from '@/shared/ui/OfflineBanner';

interface WriteBlockedBannerProps {
  isOwnerOnly?: boolean;
  offlineMessage?: string;
}

/** Shows each reason why useCanWrite is false. */
export function WriteBlockedBanner({
  isOwnerOnly,
  offlineMessage,
}: WriteBlockedBannerProps): ReactNode {
  const {t} = useTranslation();
  const station = useStation();
  const user = useUser();
  return (
    <>
      <OfflineBanner message={offlineMessage} />
      {!station.active && (
        <Banner
          tone="warning"
          icon="pause-circle-outline"
          title={t('station.inactiveTitle')}
          message={t('station.inactiveMessage')}
        />
      )}
      {isOwnerOnly && user.role !== 'owner' && (
        <Banner
          tone="info"
          icon="lock-outline"
          title={t('settings.ownerOnlyTitle')}
          message={t('settings.ownerOnlyMessage')}
        />
      )}
    </>
  );
}
