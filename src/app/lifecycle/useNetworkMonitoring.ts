import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';

import {checkHealth} from '@/shared/api/checkHealth';
import {useNetworkStatus, useNetworkStore} from '@/shared/api/networkStatus';
import {useDevice} from '@/shared/device/DeviceContext';
import {useIsForeground} from '@/shared/lib/useIsForeground';

const HEALTH_POLL_INTERVAL_MS = 3000;

/** Pauses queries while the app is offline, and polls the server until it answers again. */
export function useNetworkMonitoring(): void {
  const {networkMonitor} = useDevice();
  const {isOffline} = useNetworkStatus();
  const isForeground = useIsForeground();

  useEffect(
    () =>
      networkMonitor.onConnectionChange(isConnected =>
        useNetworkStore.setState({isConnected}),
      ),
    [networkMonitor],
  );

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    if (!isOffline || !isForeground) {
      return;
    }
    const timer = setInterval(checkHealth, HEALTH_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline, isForeground]);
}
