import {act, screen} from '@testing-library/react-native';

import {
  advanceTime,
  getButton,
  openMenuItem,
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

async function signOut() {
  await openMenuItem('Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

it('leaves nothing in storage after sign-out', async () => {
  await signOut();
  await advanceTime(5000);

  expect([...phone.device.keyValueStorage.items.keys()]).toEqual([]);
  expect(await phone.device.tokenStorage.loadSession()).toBeNull();
});

it('revokes the token at sign-out', async () => {
  await signOut();

  await expect(station.callApi('GET /me')).rejects.toMatchObject({status: 401});
});

it('signs out while offline', async () => {
  await phone.setNetwork('offline');

  await signOut();

  expect(getButton('Send code')).toBeOnTheScreen();
});

it('shows the next user nothing of the previous one', async () => {
  await signOut();
  await screen.unmount();

  await phone.launchApp(
    await phone.server.createStation({name: 'Wuse Fresh Minimart'}),
  );

  expect(screen.queryByText('Musa Bello')).toBeNull();
  expect([...phone.device.keyValueStorage.items.values()].join()).not.toContain(
    'Musa Bello',
  );
});

it('signs out on a 401', async () => {
  await station.callApi('POST /auth/sign-out');

  await pressButton('Collect');

  expect(getButton('Send code')).toBeOnTheScreen();
});

it('signs out when the socket rejects the token', async () => {
  await act(() => phone.device.updateFeed.emit({type: 'unauthorized'}));

  expect(
    await screen.findByRole('button', {name: 'Send code'}),
  ).toBeOnTheScreen();
});

it('gives the crash reporter the user id', async () => {
  const setUserId = jest.spyOn(phone.device.crashReporter, 'setUserId');

  await phone.restartApp();

  expect(setUserId).toHaveBeenLastCalledWith(station.session.userId);
});
