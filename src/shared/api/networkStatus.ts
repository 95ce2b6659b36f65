import {create} from 'zustand';

interface NetworkState {
  isConnected: boolean;
  /** A phone with no data left still reports a connection, so requests decide this. */
  isServerReachable: boolean;
}

export const useNetworkStore = create<NetworkState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

export function useNetworkStatus(): {isOffline: boolean} {
  const isOffline = useNetworkStore(
    state => !state.isConnected || !state.isServerReachable,
  );
  return {isOffline};
}
