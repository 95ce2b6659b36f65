import {expect, test} from '../support/fixtures';

test('an unknown code creates no parcel', async ({app, station}) => {
  await app.open(station);
  await app.pressButton('Receive');

  await app.scanCode('PP0ZZ41QQ8');
  await expect(app.getText('Parcel not found')).toBeVisible();
  await app.pressButton('Report unknown parcel');

  await expect(app.getText('Reported. We will trace it.')).toBeVisible();
  expect((await station.callApi('GET /parcels')).results).toEqual([]);
});

test('sixty parcels are received with no tap between scans', async ({
  app,
  station,
}) => {
  const trackingCodes = await station.createInboundParcels({count: 60});
  await app.open(station);
  await app.pressButton('Receive');
  await app.press('radio', 'B2');

  for (const trackingCode of trackingCodes) {
    await app.scanCode(trackingCode);
  }

  await expect(app.getButton('Done · 60 received')).toBeVisible();
  expect(await station.callApi('GET /shelves')).toContainEqual({
    label: 'B2',
    parcelCount: 60,
  });
});

test('a USB scanner’s code and Enter are submitted once', async ({
  app,
  page,
  station,
}) => {
  const [trackingCode] = await station.createInboundParcels();
  await app.open(station);
  await app.pressButton('Receive');
  await app.press('textbox', 'Tracking code');

  await page.keyboard.type(`${trackingCode}\n\n`);

  await expect(app.getText('Received')).toBeVisible();
  const requests = await page.requests();
  expect(
    requests.filter(request => request.url().endsWith('/receive/scan')),
  ).toHaveLength(1);
});
