import {getOtherCode} from '@tests/support/TestServer';

import {expect, test} from '../support/fixtures';

test('the correct code releases the parcel and its fee in four taps', async ({
  app,
  station,
}) => {
  const {code} = await station.receiveParcel();
  await app.open(station);

  await app.pressButton('Collect');
  await app.pressButton(/Chioma Eze/);
  await app.typeText('Collection code', code);
  await app.press('checkbox', 'I checked the customer’s ID');
  await app.pressButton('Release parcel');

  await expect(app.getText('Parcel collected')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('₦150.00')).toBeVisible();
  await expect(app.getControl('tab', '1 Completed')).toBeVisible();
});

test('five wrong codes lock the parcel for 30 minutes', async ({
  app,
  station,
}) => {
  const parcel = await station.receiveParcel();
  await app.open(station);
  await app.pressButton('Collect');
  await app.pressButton(/Chioma Eze/);
  await app.press('checkbox', 'I checked the customer’s ID');

  for (const expectedText of [
    /4 tries/,
    /3 tries/,
    /2 tries/,
    /1 try/,
    /Locked for (30:00|29:\d\d)/,
  ]) {
    await app.typeText('Collection code', getOtherCode(parcel.code));
    await app.pressButton('Release parcel');
    await expect(app.getText(expectedText)).toBeVisible();
  }

  await expect(station.collectParcel(parcel)).rejects.toMatchObject({
    status: 423,
  });
});
