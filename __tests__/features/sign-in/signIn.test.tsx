import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  getButton,
  press,
  pressButton,
  typeText,
} from '@tests/support/actions';
import {TestPhone} from '@tests/support/TestPhone';
import {getOtherCode} from '@tests/support/TestServer';

const PHONE_NUMBER = '09120000001';

let phone: TestPhone;

beforeEach(async () => {
  phone = new TestPhone();
  await phone.launchApp();
});

async function requestCode(text = PHONE_NUMBER) {
  await typeText('Phone number', text);
  await pressButton('Send code');
}

it('takes a new user to Application status', async () => {
  await requestCode('+234 912 000 0001');
  await typeText('One-time code', await phone.server.readCode(PHONE_NUMBER));

  expect(await screen.findByText('No application yet')).toBeOnTheScreen();
  expect(getButton('Start')).toBeEnabled();
});

it('takes a station owner to Home', async () => {
  const station = await phone.server.createStation();

  await requestCode(station.identifier);
  await typeText(
    'One-time code',
    await phone.server.readCode(station.identifier),
  );

  expect(await screen.findByText('Orders')).toBeOnTheScreen();
});

it('signs in by e-mail, ignoring case and spaces', async () => {
  await press('radio', 'E-mail');
  await typeText('E-mail address', ' Bisi@Example.com ');
  await pressButton('Send code');
  await typeText(
    'One-time code',
    await phone.server.readCode('bisi@example.com'),
  );

  expect(await screen.findByText('No application yet')).toBeOnTheScreen();
});

it('refuses a short phone number without a request', async () => {
  await requestCode('0912000000');

  expect(screen.getByText(/11 digits/)).toBeOnTheScreen();
  expect(phone.requests).toEqual([]);
});

it('shows the remaining tries after a wrong code', async () => {
  await requestCode();
  await typeText(
    'One-time code',
    getOtherCode(await phone.server.readCode(PHONE_NUMBER)),
  );

  expect(screen.getByText('Wrong code. 4 tries left.')).toBeOnTheScreen();
});

it('offers a new code once the cooldown has ended', async () => {
  await requestCode();
  expect(screen.getByText('Send again in 1:00')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(getButton('Send again')).toBeEnabled();
});

it('accepts the first code after a restart during the cooldown', async () => {
  await requestCode();
  const firstCode = await phone.server.readCode(PHONE_NUMBER);
  await phone.restartApp();

  await requestCode();
  await typeText('One-time code', firstCode);

  expect(await screen.findByText('No application yet')).toBeOnTheScreen();
});

it('keeps the number when the server is unreachable', async () => {
  await phone.setNetwork('unreachable');

  await requestCode();

  expect(screen.getByText(/could not reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(
    PHONE_NUMBER,
  );
});

it('signs in on a retry when the first response is lost', async () => {
  await requestCode();
  const code = await phone.server.readCode(PHONE_NUMBER);
  await phone.loseResponses(() => typeText('One-time code', code));

  await pressButton('Continue');

  expect(await screen.findByText('No application yet')).toBeOnTheScreen();
});
