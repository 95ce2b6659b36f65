import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';

import {useSessionStore} from '@/entities/session/model/sessionStore';
import type {FakeDeviceServices} from '@dev/fakes/createFakeDeviceServices';
import type {DevClient} from '@dev/platform/DevClient';

import {DeviceSection} from './DeviceSection';
import {LoginSection} from './LoginSection';
import {MessageSection, SmsNotification} from './Messages';
import {PlatformSection} from './PlatformSection';

const POLL_INTERVAL_MS = 1000;

// The panel keeps working while the app is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchInterval: POLL_INTERVAL_MS,
      retry: false,
    },
    mutations: {networkMode: 'always'},
  },
});

export interface PanelProps {
  client: DevClient;
  device: FakeDeviceServices;
  apiUrl: string | undefined;
}

export function PreviewPanel(props: PanelProps): ReactNode {
  const token = useSessionStore(state => state.session?.token);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <QueryClientProvider client={queryClient}>
      <button
        className="panel-tab"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}>
        DEV
      </button>
      <aside className={isOpen ? 'panel is-open' : 'panel'}>
        {token ? (
          <PlatformSection {...props} token={token} />
        ) : (
          <LoginSection {...props} kind="app" />
        )}
        <MessageSection {...props} />
        <DeviceSection {...props} />
        {props.apiUrl && <LoginSection {...props} kind="console" />}
      </aside>
      <SmsNotification {...props} />
    </QueryClientProvider>
  );
}
