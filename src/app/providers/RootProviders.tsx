import type {PropsWithChildren, ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {usePreferencesStore} from '@/entities/preferences/model/preferencesStore';
import {DeviceContext} from '@/shared/device/DeviceContext';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import {i18n} from '@/shared/i18n/i18n';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';

export function RootProviders({
  services,
  children,
}: PropsWithChildren<{services: DeviceServices}>): ReactNode {
  const appearance = usePreferencesStore(state => state.appearance);
  return (
    <DeviceContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider appearance={appearance}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <StatusBar barStyle="light-content" />
                {children}
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}
