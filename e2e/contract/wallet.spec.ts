import {expect, test} from '../support/fixtures';
import {getRefusal} from './getRefusal';

test('a new station has a zero wallet', async ({station}) => {
  expect(await station.callApi('GET /wallet')).toEqual({
    available: 0,
    pending: 0,
    lifetime: 0,
    minimumWithdrawal: 1000,
    openWithdrawal: null,
  });
});

test('the week’s chart ends with today’s earnings', async ({station}) => {
  await station.earnReceiveFee();

  const bars = await station.callApi('GET /earnings/chart', {
    query: {period: 'week'},
  });

  expect(bars.map(bar => bar.amount)).toEqual([0, 0, 0, 0, 0, 0, 15_000]);
});

test('a wrong check digit is refused', async ({station}) => {
  expect(
    await getRefusal(station.addBankAccount({accountNumber: '0000014578'})),
  ).toBe('400 invalid_input accountNumber');
});

test('a withdrawal needs a bank account', async ({station}) => {
  expect(await getRefusal(station.withdraw(1000))).toBe(
    '409 bank_account_required',
  );
});

test('a withdrawal needs the account’s name to match', async ({station}) => {
  await station.addBankAccount({accountName: 'Someone Else'});

  expect(await getRefusal(station.withdraw(1000))).toBe(
    '409 bank_account_unverified',
  );
});

test.describe('with a verified account and 15,000 kobo', () => {
  test.beforeEach(async ({station}) => {
    await station.earnReceiveFee();
    await station.addBankAccount();
  });

  test('less than the minimum is refused', async ({station}) => {
    expect(await getRefusal(station.withdraw(999))).toBe('400 below_minimum');
  });

  test('more than the balance is refused', async ({station}) => {
    expect(await getRefusal(station.withdraw(15_001))).toBe(
      '409 insufficient_balance',
    );
  });

  test('a second open withdrawal is refused', async ({station}) => {
    await station.withdraw(1000);

    expect(await getRefusal(station.withdraw(1000))).toBe(
      '409 withdrawal_in_progress',
    );
  });

  test('a repeated id returns the same withdrawal', async ({station}) => {
    const withdrawal = await station.withdraw(15_000);

    expect(await station.withdraw(15_000, withdrawal.id)).toEqual(withdrawal);
  });

  test('a failed withdrawal returns to the balance', async ({station}) => {
    await station.withdraw(15_000);

    await station.settleWithdrawal('failed');

    expect(await station.callApi('GET /wallet')).toMatchObject({
      available: 15_000,
      openWithdrawal: null,
    });
  });
});
