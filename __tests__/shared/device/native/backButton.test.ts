import {BackHandler, DeviceEventEmitter} from 'react-native';

import {backButton} from '@/shared/device/native/backButton';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

function pressBackButton() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

it('calls only the newest handler', () => {
  const olderHandler = jest.fn();
  const newerHandler = jest.fn();
  const unsubscribeOlder = backButton.intercept(olderHandler);
  const unsubscribeNewer = backButton.intercept(newerHandler);

  pressBackButton();
  unsubscribeOlder();
  unsubscribeNewer();

  expect(newerHandler).toHaveBeenCalledTimes(1);
  expect(olderHandler).not.toHaveBeenCalled();
});

it('restores the default action after unsubscribing', () => {
  const unsubscribe = backButton.intercept(jest.fn());

  unsubscribe();
  pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
