import {screen} from '@testing-library/react-native';

import {press, pressButton} from '@tests/support/actions';
import {createPhoneAndStation} from '@tests/support/TestPhone';

beforeEach(async () => {
  const {phone, station} = await createPhoneAndStation();
  await station.earnReceiveFee();
  await station.bookParcel();
  await station.addBankAccount();
  await station.withdraw(1000);
  await station.settleWithdrawal('failed');
  await phone.launchApp(station);
  await pressButton('Wallet');
});

it('gives each bar of the chart its day and amount', () => {
  expect(screen.getByRole('img', {name: 'Fri · ₦575.00'})).toBeOnTheScreen();
});

it('opens an earning’s parcel', async () => {
  await pressButton(/Send commission/);

  expect(screen.getByText('Earning, pending')).toBeOnTheScreen();
});

it('shows why a withdrawal failed', async () => {
  await press('radio', 'Withdrawals');

  expect(screen.getByText('Today · Bank was unavailable')).toBeOnTheScreen();
});
