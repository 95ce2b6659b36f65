import {screen} from '@testing-library/react-native';

import {openMenuItem, pressButton, typeText} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import type {TestStation} from '@tests/support/TestServer';

const NEW_MEMBER_PHONE = '08165550119';

let phone: TestPhone;
let station: TestStation;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
  await station.addStaffMember('Dayo Ojo');
  await phone.launchApp(station);
  await openMenuItem('Settings');
  await pressButton(/Counter staff/);
});

async function submitDetails(phoneNumber = NEW_MEMBER_PHONE) {
  await pressButton('Add staff');
  await typeText('Name', 'Ife Coker');
  await typeText('Phone number', phoneNumber);
  await pressButton('Send code');
}

async function enterCode() {
  await typeText(
    'One-time code',
    await phone.server.readCode(NEW_MEMBER_PHONE),
  );
}

it('adds a member with the code sent to their phone', async () => {
  await submitDetails();

  await enterCode();

  expect(
    await screen.findByRole('button', {name: 'Remove Ife Coker'}),
  ).toBeOnTheScreen();
});

it('adds a member on a retry when the first response is lost', async () => {
  await submitDetails();
  await phone.loseResponses(enterCode);

  await pressButton('Continue');

  expect(screen.getByText('Ife Coker was added')).toBeOnTheScreen();
});

it('refuses a number that belongs to a station', async () => {
  await submitDetails(station.identifier);

  expect(screen.getByText(/already belongs to a station/)).toBeOnTheScreen();
});

it('removes a member on a retry when the first response is lost', async () => {
  await pressButton('Remove Dayo Ojo');
  await phone.loseResponses(() => pressButton('Remove from staff'));

  await pressButton('Remove from staff');

  expect(screen.queryByText('Dayo Ojo')).toBeNull();
  expect(screen.queryByText(/not on your staff/)).toBeNull();
});
