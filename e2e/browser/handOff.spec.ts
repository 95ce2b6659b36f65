import {generatePhoneNumber} from '@tests/support/TestServer';

import {expect, test} from '../support/fixtures';
import {fillParcel, fillPeople} from '../support/sendForm';

const SCHEDULER_TIMEOUT_MS = 90_000;

test('three scans and the rider code release three commissions', async ({
  app,
  station,
}) => {
  const {trackingCodes, riderCode} = await station.schedulePickup(3);
  await app.open(station);
  await app.pressButton('Hand off');
  await app.pressButton('Start scanning');

  for (const trackingCode of trackingCodes) {
    await app.scanCode(trackingCode);
  }
  await expect(app.getText('3 of 3 scanned')).toBeVisible();
  await app.pressButton('Finish');
  await app.scanCode(riderCode);
  await app.pressButton('Done');

  await expect(app.getText('In transit')).toHaveCount(3);
  await expect(app.getText('₦1,275.00')).toBeVisible();
  await expect(app.getText('₦0.00 pending')).toBeVisible();
});

test('a parcel travels from one station to a customer at another', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  const recipientPhone = generatePhoneNumber();
  const destinationName = `Minimart ${recipientPhone}`;
  // No other test has a station in Kano, so its rider gets only this pickup.
  const origin = await server.createStation({
    address: '3 Zoo Road, Kano',
    stateCode: 'KN',
  });
  const destination = await server.createStation({name: destinationName});

  const trackingCode = await test.step('book it at the origin', async () => {
    await app.open(origin);
    await app.pressButton('Send');
    await fillPeople(app, {recipientPhone, destination: destinationName});
    await app.pressButton(/Partner station/);
    await app.pressButton('Continue');
    await fillParcel(app);
    await app.pressButton('Get quote');
    await app.pressButton('Confirm booking');
    return app.getText(/^PP\w{8}$/).innerText();
  });

  await test.step('hand it to the rider that the scheduler sends', async () => {
    await app.pressButton('Done');
    await app.pressButton('Hand off');
    await app
      .getButton('Start scanning')
      .click({timeout: SCHEDULER_TIMEOUT_MS});
    await app.scanCode(trackingCode);
    await app.pressButton('Finish');

    const {riderPhone} = await origin.callApi('GET /pickups/current');
    const riderPage = await page.context().newPage();
    await riderPage.goto(
      (await server.readCodeMessage(riderPhone)).split(' QR: ')[1],
    );
    const riderCode = await riderPage
      .getByLabel('Rider code', {exact: true})
      .innerText();
    await riderPage.close();
    await app.scanCode(riderCode);
    await expect(app.getText('1 parcel on its way')).toBeVisible();
  });

  await test.step('receive it at the destination', async () => {
    await app.open(destination);
    await app.pressButton('Receive');
    await expect(app.getText('1 expected')).toBeVisible();
    await app.scanCode(trackingCode);
    await app.pressButton('Done · 1 received');
  });

  await test.step('release it for the code in the recipient’s SMS', async () => {
    await app.pressButton('Collect');
    await app.pressButton(new RegExp(trackingCode));
    await app.typeText(
      'Collection code',
      await server.readCode(recipientPhone),
    );
    await app.press('checkbox', 'I checked the customer’s ID');
    await app.pressButton('Release parcel');
    await expect(app.getText('Parcel collected')).toBeVisible();
  });

  expect((await origin.callApi('GET /parcels')).results).toMatchObject([
    {trackingCode, status: 'delivered'},
  ]);
  expect(await origin.callApi('GET /wallet')).toMatchObject({
    available: 42_500,
    pending: 0,
  });
  expect(await destination.callApi('GET /wallet')).toMatchObject({
    available: 15_000,
    pending: 0,
  });
});
