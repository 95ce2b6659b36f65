import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  getButton,
  press,
  pressButton,
} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import type {TestStation} from '@tests/support/TestServer';

let phone: TestPhone;
let station: TestStation;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
  await station.bookParcel();
  await phone.launchApp(station);
});

it.each(['Send', 'Receive', 'Collect', 'Hand off'])(
  'disables %s when the device is offline',
  async action => {
    await phone.setNetwork('offline');

    expect(getButton(action)).toBeDisabled();
  },
);

it('disables Withdraw when the device is offline', async () => {
  await phone.setNetwork('offline');

  await pressButton('Wallet');

  expect(getButton('Withdraw')).toBeDisabled();
});

it.each(['offline', 'unreachable'] as const)(
  'shows cached orders after a restart while %s',
  async mode => {
    await phone.setNetwork(mode);

    await phone.restartApp();

    expect(screen.getByText('Showing orders from 10:24')).toBeOnTheScreen();
    expect(screen.getByText('Musa Bello')).toBeOnTheScreen();
  },
);

it('keeps the cache through a start whose requests all failed', async () => {
  await phone.setNetwork('unreachable');
  await phone.restartApp();

  await phone.restartApp();

  expect(screen.getByText('Musa Bello')).toBeOnTheScreen();
});

it('recovers by itself and refetches once the server answers', async () => {
  await phone.setNetwork('unreachable');
  await phone.restartApp();
  await station.bookParcel({recipientName: 'Ngozi Umeh'});

  await phone.restoreNetwork();

  expect(await screen.findByText('Ngozi Umeh')).toBeOnTheScreen();
  expect(screen.queryByText('You are offline')).toBeNull();
});

it('says so when an uncached list cannot load', async () => {
  await phone.setNetwork('offline');

  await press('radio', 'Year');

  expect(screen.getByText('This did not load')).toBeOnTheScreen();
});

it('shows cached orders before any request returns', async () => {
  for (const request of phone.requests) {
    phone.adapterOverrides.set(request, () => new Promise(() => {}));
  }

  await phone.restartApp();

  expect(screen.getByText('Musa Bello')).toBeOnTheScreen();
});

it('stores at most two pages of a list', async () => {
  await Promise.all(Array.from({length: 70}, () => station.bookParcel()));
  await phone.restartApp();

  while (screen.queryByRole('button', {name: 'Show more'})) {
    await pressButton('Show more');
  }
  await advanceTime(2000);

  const storedText = [...phone.device.keyValueStorage.items.values()].join();
  expect(storedText.match(/trackingCode/g)).toHaveLength(40);
});
