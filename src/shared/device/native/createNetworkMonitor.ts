import NetInfo from '@react-native-community/netinfo';

import type {NetworkMonitor} from '@/shared/device/DeviceServices';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check requests a Google URL. The app polls its own server instead.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    onConnectionChange: listener =>
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected ?? true),
      ),
  };
}
