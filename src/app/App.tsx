import type {AxiosAdapter} from 'axios';
import type {ReactNode} from 'react';

import {useSessionStore} from '@/entities/session/model/sessionStore';
import type {DeviceServices} from '@/shared/device/DeviceServices';

import {CrashBoundary} from './CrashBoundary';
import {useNetworkMonitoring} from './lifecycle/useNetworkMonitoring';
import {useStartup} from './lifecycle/useStartup';
import {AppNavigator} from './navigation/AppNavigator';
import {RootProviders} from './providers/RootProviders';
import {SessionProviders} from './providers/SessionProviders';
import {Splash} from './Splash';

export interface AppConfig {
  apiUrl: string;
  /** Replaces axios's network transport. */
  apiAdapter?: AxiosAdapter;
  version: string;
}

interface AppProps {
  services: DeviceServices;
  config: AppConfig;
}

export function App({services, config}: AppProps): ReactNode {
  return (
    <RootProviders services={services}>
      <CrashBoundary crashReporter={services.crashReporter}>
        <AppContent config={config} />
      </CrashBoundary>
    </RootProviders>
  );
}

function AppContent({config}: {config: AppConfig}): ReactNode {
  const hasStarted = useStartup(config);
  const {session, isLoading} = useSessionStore();
  useNetworkMonitoring();

  if (!hasStarted || isLoading) {
    return <Splash />;
  }
  return (
    // The key gives each user a new query cache and navigation state.
    <SessionProviders key={session?.userId} userId={session?.userId}>
      <AppNavigator version={config.version} />
    </SessionProviders>
  );
}
