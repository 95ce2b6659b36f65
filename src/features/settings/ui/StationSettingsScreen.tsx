import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SignOutSheet} from '@/entities/session/ui/SignOutSheet';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {Button} from '@/shared/ui/Button';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';

import {PhoneSection} from './PhoneSection';
import {StationSection} from './StationSection';

export function StationSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <ScreenContainer
      header={<ScreenHeader title={t('settings.title')} leading="menu" />}>
      <ScrollBody>
        <WriteBlockedBanner offlineMessage={t('common.offlineCached')} />
        <StationSection />
        <PhoneSection />
        <Button
          label={t('common.signOut.action')}
          icon="logout"
          tone="error"
          onPress={() => setIsSigningOut(true)}
        />
      </ScrollBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScreenContainer>
  );
}
