import {screen} from '@testing-library/react-native';

import {pressButton} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import type {TestStation} from '@tests/support/TestServer';

let phone: TestPhone;
let station: TestStation;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
  await station.bookParcel();
  await phone.launchApp(station);
});

it('shows who booked the parcel and when', async () => {
  await pressButton(/Musa Bello/);

  expect(screen.getByText('Today, 10:24 · Bisi Adeola')).toBeOnTheScreen();
});

it('names the refund before cancelling', async () => {
  await pressButton(/Musa Bello/);

  await pressButton('Cancel booking');

  expect(
    screen.getByText(/Refund ₦4,250.00 to Tunde Bakare/),
  ).toBeOnTheScreen();
});

it('shows a cancellation whose response was lost', async () => {
  await pressButton(/Musa Bello/);
  await pressButton('Cancel booking');

  await phone.loseResponses(() => pressButton('Cancel and refund'));

  expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
});

it('offers no cancellation once the parcel is handed off', async () => {
  const pickup = await station.schedulePickup(0);
  await station.scanParcels(pickup.id, pickup.trackingCodes);

  await pressButton(/Musa Bello/);

  expect(screen.getByText('Earning, pending')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Cancel booking'})).toBeNull();
});
