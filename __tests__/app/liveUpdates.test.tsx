import {act, screen} from '@testing-library/react-native';

import type {Schemas} from '@/shared/api/apiTypes';
import {
  advanceTime,
  openMenuItem,
  press,
  pressButton,
} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import type {TestStation} from '@tests/support/TestServer';

let phone: TestPhone;
let station: TestStation;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
  await phone.launchApp(station);
});

async function pushMessage(
  topic: Schemas['Topic'],
  parcelId: string | null = null,
) {
  await act(() =>
    phone.device.pushService.playScript([
      {title: 'Status changed', body: 'Details', topic, parcelId},
    ]),
  );
  await advanceTime();
}

it('refetches everything after a reconnection', async () => {
  await station.bookParcel();

  await act(() => phone.device.updateFeed.emit({type: 'ready'}));

  expect(await screen.findByText('Musa Bello')).toBeOnTheScreen();
});

it('opens the parcel that a message is about', async () => {
  const {id} = await station.bookParcel();
  await pushMessage('parcels', id);

  await pressButton(/Status changed/);

  expect(screen.getByText('Two pairs of shoes')).toBeOnTheScreen();
});

it.each([
  ['wallet', 'No withdrawals yet'],
  ['pickup', 'No pickup yet'],
  ['inbound', '0 expected'],
  ['shelves', 'Oldest first'],
] as const)('opens the screen of a %s message', async (topic, expectedText) => {
  await pushMessage(topic);

  await pressButton(/Status changed/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('with notifications switched off', () => {
  beforeEach(async () => {
    await openMenuItem('Settings');
    await press('switch', 'Notifications');
    await phone.restartApp();
  });

  it('shows no message', async () => {
    await pushMessage('wallet');

    expect(screen.queryByText('Status changed')).toBeNull();
  });

  it('still updates the balance', async () => {
    await station.earnReceiveFee();

    await pushMessage('wallet');

    expect(screen.getByText('₦150.00')).toBeOnTheScreen();
  });
});
