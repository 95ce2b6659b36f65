import {screen} from '@testing-library/react-native';

import {pressButton, typeText} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import type {TestStation} from '@tests/support/TestServer';

let phone: TestPhone;
let station: TestStation;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation({receiveFee: 300_000}));
  await station.earnReceiveFee();
});

async function openWithdraw(operator = station) {
  await phone.launchApp(operator);
  await pressButton('Wallet');
  await pressButton('Withdraw');
}

it('leads an owner without a bank account to adding one', async () => {
  await openWithdraw();

  await pressButton('Add bank account');

  expect(await screen.findByLabelText('Account number')).toBeOnTheScreen();
});

it('tells staff to ask the owner for a bank account', async () => {
  await openWithdraw(await station.addStaffMember());

  expect(screen.getByText(/Ask the shop owner/)).toBeOnTheScreen();
});

it('waits for an account whose name does not match', async () => {
  await station.addBankAccount({accountName: 'Someone Else'});

  await openWithdraw();

  expect(screen.getByText('We are checking your account')).toBeOnTheScreen();
});

it('waits for an open withdrawal', async () => {
  await station.addBankAccount();
  await station.withdraw(1000);

  await openWithdraw();

  expect(
    screen.getByText(/once your ₦10.00 withdrawal is paid/),
  ).toBeOnTheScreen();
});

describe('with a verified account', () => {
  beforeEach(async () => {
    await station.addBankAccount();
    await openWithdraw();
  });

  it.each([
    ['5', 'The minimum withdrawal is ₦10.00.'],
    ['3,000.01', 'You have ₦3,000.00 available.'],
    ['1.234', 'Enter an amount in naira, like 1,500.00.'],
  ])('refuses %s', async (amount, expectedMessage) => {
    await typeText('Amount', amount);

    await pressButton('Review withdrawal');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('requests one withdrawal when the first response is lost', async () => {
    await pressButton('All');
    await pressButton('Review withdrawal');
    await phone.loseResponses(() => pressButton('Confirm withdrawal'));

    await pressButton('Confirm withdrawal');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
    expect((await station.callApi('GET /withdrawals')).results).toMatchObject([
      {amount: 300_000},
    ]);
  });
});
