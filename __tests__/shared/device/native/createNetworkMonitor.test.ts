import {DeviceEventEmitter} from 'react-native';

import {createNetworkMonitor} from '@/shared/device/native/createNetworkMonitor';

// The library's JavaScript runs over a stub of its native module.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    getCurrentState: () => new Promise(() => {}),
    addListener() {},
    removeListeners() {},
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockResolvedValue(new Response());

function emitNetworkState(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected});
}

it.each([
  {isConnected: true, expected: true},
  {isConnected: false, expected: false},
  {isConnected: null, expected: true},
])(
  'reports isConnected $isConnected as $expected',
  ({isConnected, expected}) => {
    const listener = jest.fn();
    createNetworkMonitor().onConnectionChange(listener);

    emitNetworkState(isConnected);

    expect(listener).toHaveBeenLastCalledWith(expected);
  },
);

it('stops reporting after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().onConnectionChange(listener);

  unsubscribe();
  emitNetworkState(false);

  expect(listener).not.toHaveBeenCalled();
});

it('sends no reachability request', () => {
  createNetworkMonitor().onConnectionChange(jest.fn());

  emitNetworkState(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});
