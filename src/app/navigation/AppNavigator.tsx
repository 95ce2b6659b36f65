import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useIsRestoring} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ProfileContext,
  useProfileQuery,
} from '@/entities/session/model/profile';
import {checkHealth} from '@/shared/api/checkHealth';
import {useNetworkStatus} from '@/shared/api/networkStatus';
import type {StackParamList} from '@/shared/navigation/routes';
import {useThemeColors} from '@/shared/theme/ThemeProvider';

import {FailureScreen} from '../FailureScreen';
import {useLiveUpdates} from '../lifecycle/useLiveUpdates';
import {PushMessages} from '../lifecycle/PushMessages';
import {Splash} from '../Splash';
import {RootStack} from './RootStack';

export function AppNavigator({version}: {version: string}): ReactNode {
  const {t} = useTranslation();
  const {background, card} = useThemeColors();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const isRestoringCache = useIsRestoring();
  const {isOffline} = useNetworkStatus();
  const profileQuery = useProfileQuery();
  useLiveUpdates();

  if (profileQuery.isEnabled && !profileQuery.data) {
    const failureMessage = isOffline
      ? t('common.unreachable')
      : profileQuery.error?.message;
    return isRestoringCache || !failureMessage ? (
      <Splash />
    ) : (
      <FailureScreen
        title={t('common.notLoaded')}
        message={failureMessage}
        action={{
          label: t('common.tryAgain'),
          onPress: isOffline ? checkHealth : profileQuery.refetch,
        }}
      />
    );
  }
  return (
    <ProfileContext value={profileQuery.data}>
      <NavigationContainer
        ref={navigationRef}
        documentTitle={{enabled: false}}
        theme={{
          ...DefaultTheme,
          colors: {...DefaultTheme.colors, background, card},
        }}>
        <RootStack profile={profileQuery.data} version={version} />
      </NavigationContainer>
      <PushMessages navigation={navigationRef} />
    </ProfileContext>
  );
}
