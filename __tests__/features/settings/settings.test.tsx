import {screen} from '@testing-library/react-native';

import {darkColors} from '@/shared/theme/colors';
import {
  getButton,
  openMenuItem,
  press,
  pressButton,
  typeText,
} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import type {TestStation} from '@tests/support/TestServer';

let phone: TestPhone;
let station: TestStation;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
});

async function openSetting(name: RegExp, operator = station) {
  await phone.launchApp(operator);
  await openMenuItem('Settings');
  await pressButton(name);
}

it('shows the station’s rates', async () => {
  await openSetting(/a receive/);

  expect(screen.getByText('10%')).toBeOnTheScreen();
});

it('saves overnight hours for all open days', async () => {
  await openSetting(/Opening hours/);
  await pressButton('Monday closes at 20:00');
  await typeText('Pick a time', '02:00');
  await pressButton('OK');
  await pressButton('Copy Monday to all open days');

  await pressButton('Save');

  expect(
    (await station.callApi('GET /me')).station?.openingHours,
  ).toMatchObject({sat: {open: '08:00', close: '02:00'}, sun: null});
});

it('saves the hours on a retry when the first response is lost', async () => {
  await openSetting(/Opening hours/);
  await press('switch', 'Open on Sunday');
  await phone.loseResponses(() => pressButton('Save'));

  await pressButton('Save');

  expect(await screen.findByText('Every day')).toBeOnTheScreen();
});

it('needs five open days', async () => {
  await openSetting(/Opening hours/);

  await press('switch', 'Open on Monday');
  await press('switch', 'Open on Tuesday');

  expect(getButton('Save')).toBeDisabled();
});

it.each([/Bank account/, /Opening hours/, /Counter staff/])(
  'tells staff why %s is read-only',
  async name => {
    await openSetting(name, await station.addStaffMember());

    expect(
      screen.getByText('Only the owner can change this'),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /Save|Add|Change|Remove/}),
    ).toBeNull();
  },
);

it('keeps the dark appearance after a restart', async () => {
  await openSetting(/Appearance/);
  await press('radio', 'Dark');

  await phone.restartApp();

  expect(screen.getByText('Orders')).toHaveStyle({
    color: darkColors.textPrimary,
  });
});
