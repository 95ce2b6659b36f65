import {readFileSync} from 'node:fs';

import decodeQrCode from 'jsqr';
import {PNG} from 'pngjs';

import {expect, test} from '../support/fixtures';
import {fillParcel, fillPeople} from '../support/sendForm';

test.describe('with a tariff of 2,000 kobo and a commission rate of 0.10', () => {
  test.beforeEach(async ({openConsole}) => {
    const dispatcher = await openConsole('dispatcher');
    await dispatcher.openRow('Tariffs', 'Size S, same state');
    await dispatcher.page.getByLabel('Base price').fill('20');
    await dispatcher.page
      .getByRole('button', {name: 'Save', exact: true})
      .click();
    await expect(dispatcher.page.getByText('₦20.00')).toBeVisible();
  });

  test('booking a send adds 200 kobo to pending', async ({app, station}) => {
    await app.open(station);
    await app.pressButton('Send');
    await fillPeople(app, {destination: '5 Allen Avenue, Ikeja'});
    await app.pressButton('5 Allen Avenue, Ikeja Lagos');
    await app.pressButton('Continue');
    await fillParcel(app, {size: 'Phone box', weight: '0.5'});
    await app.pressButton('Get quote');

    await app.pressButton('Confirm booking');
    await app.pressButton('Done');

    await expect(app.getButton(/Musa Bello PP\w{8} Booked/)).toBeVisible();
    await expect(app.getText('₦2.00 pending')).toBeVisible();
  });

  test('cancelling a send reverses its 200 kobo', async ({app, station}) => {
    await station.bookParcel({
      sizeBand: 'S',
      weightKg: 0.5,
      destinationStateCode: 'LA',
    });
    await app.open(station);
    await expect(app.getText('₦2.00 pending')).toBeVisible();

    await app.pressButton(/Musa Bello/);
    await app.pressButton('Cancel booking');
    await app.pressButton('Cancel and refund');

    await expect(app.getText('Earning, reversed')).toBeVisible();
    await app.pressButton('Back');
    await app.press('tab', '1 Cancelled');
    await expect(app.getButton(/Musa Bello.*Cancelled/)).toBeVisible();
    await expect(app.getText('₦0.00 pending')).toBeVisible();
  });
});

test.describe('a label with long, accented and marked-up text', () => {
  const recipientName = '<b>Ada</b> Ọ̀yọ́ '.padEnd(60, 'W');
  const destination = '12 Ọ̀yọ́ Road, '.repeat(20).slice(0, 200);

  test('shows the text as typed, within its width', async ({app, station}) => {
    const {trackingCode} = await station.bookParcel({
      recipientName,
      destination,
    });
    await app.open(station);

    await app.pressButton(new RegExp(trackingCode));

    const label = app.phone.getByLabel(`Label of ${trackingCode}`);
    await expect(label).toContainText(recipientName);
    await expect(label).toContainText(destination);
    expect(
      await label.evaluate(
        element => element.scrollWidth - element.clientWidth,
      ),
    ).toBe(0);
  });

  test('is shared as a PNG whose QR code is the tracking code', async ({
    app,
    page,
    station,
  }) => {
    const {trackingCode} = await station.bookParcel({
      recipientName,
      destination,
    });
    await app.open(station);
    await app.pressButton(new RegExp(trackingCode));

    const download = page.waitForEvent('download');
    await app.pressButton('Share label');

    const {data, width, height} = PNG.sync.read(
      readFileSync(await (await download).path()),
    );
    expect(decodeQrCode(new Uint8ClampedArray(data), width, height)?.data).toBe(
      trackingCode,
    );
  });
});
