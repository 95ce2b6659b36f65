import type {TestStation} from '@tests/support/TestServer';

import {expect, test} from '../support/fixtures';

test('the balance rises when another phone releases a parcel', async ({
  app,
  station,
}) => {
  const parcel = await station.receiveParcel();
  const staffMember = await station.addStaffMember();
  await app.open(station);
  await expect(app.getText('₦0.00')).toBeVisible();

  await staffMember.collectParcel(parcel);

  await expect(app.getText('₦150.00')).toBeVisible();
});

test('a removed staff member is signed out at once', async ({app, station}) => {
  const staffMember = await station.addStaffMember();
  await app.open(staffMember);
  await expect(app.getText('₦0.00')).toBeVisible();

  await station.callApi('DELETE /staff/{id}', {id: staffMember.session.userId});

  await expect(app.getButton('Send code')).toBeVisible();
});

test.describe('with 3,000 kobo available', () => {
  let station: TestStation;

  test.beforeEach(async ({server}) => {
    station = await server.createStation({
      receiveFee: 3000,
      name: `Shop ${crypto.randomUUID()}`,
    });
    await station.earnReceiveFee();
    await station.addBankAccount({accountName: 'Bisi Adeola'});
  });

  test('withdrawing 500 kobo is refused with the minimum', async ({app}) => {
    await app.open(station);
    await app.pressButton('Wallet');
    await app.pressButton('Withdraw');

    await app.typeText('Amount', '5');
    await app.pressButton('Review withdrawal');

    await expect(
      app.getText('The minimum withdrawal is ₦10.00.'),
    ).toBeVisible();
  });

  test('withdrawing all of it empties the balance and lists the request', async ({
    app,
  }) => {
    await app.open(station);
    await app.pressButton('Wallet');
    await app.pressButton('Withdraw');

    await app.typeText('Amount', '30');
    await app.pressButton('Review withdrawal');
    await app.pressButton('Confirm withdrawal');

    await expect(app.getText('Requested')).toBeVisible();
    await expect(app.getText('Available balance').locator('..')).toContainText(
      '₦0.00',
    );
  });

  test('the balance comes back when finance fails a withdrawal', async ({
    app,
    openConsole,
  }) => {
    await station.withdraw(3000);
    await app.open(station);
    await expect(app.getText('₦0.00')).toBeVisible();

    const finance = await openConsole('finance');
    await finance.openRow(
      'Withdrawals',
      await app.getControl('heading', /^Shop/).innerText(),
    );
    await finance.runAction('Mark failed', {Reason: 'Bank was unavailable'});

    await expect(app.getText('₦30.00')).toBeVisible();
  });
});
