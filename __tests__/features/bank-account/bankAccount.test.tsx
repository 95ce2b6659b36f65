import {screen} from '@testing-library/react-native';

import {openMenuItem, pressButton, typeText} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import type {TestStation} from '@tests/support/TestServer';

let phone: TestPhone;
let station: TestStation;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
  await phone.launchApp(station);
  await openMenuItem('Settings');
  await pressButton(/Bank account/);
});

async function submitDetails(accountNumber = '0000 014 579') {
  await typeText('Bank', 'firstbank');
  await pressButton(/First Bank/);
  await typeText('Account number', accountNumber);
  await typeText('Account name', 'Adeola Pharmacy Ltd');
  await pressButton('Send code');
}

async function enterCode() {
  await typeText(
    'One-time code',
    await phone.server.readCode(station.identifier),
  );
}

it('saves the account after the owner’s code', async () => {
  await submitDetails();

  await enterCode();

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

it('shows the server’s refusal of a wrong check digit', async () => {
  await submitDetails('0000014578');

  expect(
    screen.getByText(/not an account number of First Bank/),
  ).toBeOnTheScreen();
});

it('succeeds on a retry when the first response is lost', async () => {
  await submitDetails();
  await phone.loseResponses(enterCode);

  await pressButton('Continue');

  expect(screen.getByText('Bank account saved')).toBeOnTheScreen();
});
