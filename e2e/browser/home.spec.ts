import {expect, test} from '../support/fixtures';

test('offline, the actions are disabled and cached orders stay visible', async ({
  app,
  station,
}) => {
  await station.bookParcel();
  await app.open(station);
  await expect(app.getText('Musa Bello')).toBeVisible();

  await app.setNetwork('offline');

  await expect(app.getText('You are offline')).toBeVisible();
  for (const action of ['Send', 'Receive', 'Collect', 'Hand off']) {
    await expect(app.getButton(action)).toBeDisabled();
  }
  await expect(app.getText('Musa Bello')).toBeVisible();
});

test('yesterday’s parcel is in Week but not in Day', async ({
  app,
  server,
  station,
}) => {
  const {id} = await station.bookParcel();
  await server.callDevApi('POST /dev/parcels/{id}/backdate', {
    id,
    input: {dayCount: 1},
  });
  await app.open(station);
  await expect(app.getText('No orders in progress today')).toBeVisible();

  await app.press('radio', 'Week');

  await expect(app.getText('Musa Bello')).toBeVisible();
});
