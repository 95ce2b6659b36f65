import {screen} from '@testing-library/react-native';

import {getButton, press, pressButton, typeText} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import type {TestStation} from '@tests/support/TestServer';

let phone: TestPhone;
let station: TestStation;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
});

it('shows a skeleton while orders load', async () => {
  phone.adapterOverrides.set('GET /parcels', () => new Promise(() => {}));

  await phone.launchApp(station);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('shows the server’s message when orders are refused, and tries again', async () => {
  phone.refuseNextRequest('GET /parcels', 'Too many requests.');
  await phone.launchApp(station);
  expect(screen.getByText('Too many requests.')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('No orders in progress today')).toBeOnTheScreen();
});

it('lists only the selected tab’s orders', async () => {
  await station.bookParcel();
  await station.earnReceiveFee();
  await phone.launchApp(station);

  await press('tab', /Completed/);

  expect(screen.getByText('Chioma Eze')).toBeOnTheScreen();
  expect(screen.queryByText('Musa Bello')).toBeNull();
});

it('says why an inactive station cannot act', async () => {
  await station.deactivate();

  await phone.launchApp(station);

  expect(screen.getByText('This station is paused')).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
});

it('leads from the onboarding card to a guide', async () => {
  await phone.launchApp(station);

  await pressButton(/Onboarding: 0 of 3 done/);
  await pressButton(/Handling parcels/);

  expect(screen.getByText('Lock parcels away')).toBeOnTheScreen();
});

it('searches beyond the selected period', async () => {
  const {id} = await station.bookParcel({
    recipientName: 'Ngozi Umeh',
    recipientPhone: '08165554471',
  });
  await phone.server.callDevApi('POST /dev/parcels/{id}/backdate', {
    id,
    input: {dayCount: 400},
  });
  await station.bookParcel();
  await phone.launchApp(station);

  await pressButton('Search');
  await typeText('Search orders', '4471');

  expect(screen.getByText('Ngozi Umeh')).toBeOnTheScreen();
  expect(screen.queryByText('Musa Bello')).toBeNull();
});
