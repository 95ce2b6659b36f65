import {getOtherCode} from '@tests/support/TestServer';

import {test} from '../support/fixtures';
import {fillParcel, fillPeople} from '../support/sendForm';
import {captureScreen} from './capture';

test('send', async ({app, station}) => {
  await station.bookParcel({recipientName: 'Ngozi Umeh'});
  await app.open(station);
  await app.pressButton('Send');
  await app.pressButton('Continue');
  await captureScreen(app, 'send-1-people-invalid');
  await fillPeople(app);
  await captureScreen(app, 'send-1-suggestions');
  await app.pressButton(/Kano Crescent, Wuse Abuja/);
  await captureScreen(app, 'send-1-people');
  await app.pressButton('Back');
  await captureScreen(app, 'send-1-discard');
  await app.pressButton('Keep editing');
  await app.pressButton('Continue');
  await fillParcel(app, {weight: '2.5'});
  await captureScreen(app, 'send-2-parcel');
  await app.setNetwork('unreachable');
  await app.pressButton('Get quote');
  await captureScreen(app, 'send-3-quote-failed');
  await app.setNetwork('online');
  await app.pressButton('Try again');
  await captureScreen(app, 'send-3-quote');
  await app.pressButton('Confirm booking');
  await captureScreen(app, 'send-4-booked');
  await app.pressButton('Done');

  await app.pressButton(/Musa Bello/);
  await captureScreen(app, 'parcel-booked');
  await app.pressButton('Cancel booking');
  await captureScreen(app, 'parcel-cancel');
  await app.pressButton('Cancel and refund');
  await captureScreen(app, 'parcel-cancelled');
});

test('receive', async ({app, station}) => {
  const trackingCodes = await station.createInboundParcels({count: 5});
  const ownSend = await station.bookParcel();
  await app.open(station);
  await app.pressButton('Receive');
  await app.press('radio', 'B2');
  await captureScreen(app, 'receive-1-ready');
  for (const trackingCode of trackingCodes.slice(0, 3)) {
    await app.scanCode(trackingCode);
  }
  await captureScreen(app, 'receive-2-received');
  await app.scanCode('PP0ZZ41QQ8');
  await captureScreen(app, 'receive-3-unknown');
  await app.pressButton('Scan again');
  await app.scanCode(ownSend.trackingCode);
  await app.scanCode(trackingCodes[0]);
  await captureScreen(app, 'receive-4-refused');
  await app.pressButton('Back');
  await app.denyCamera();
  await app.pressButton('Receive');
  await app.typeText('Tracking code', trackingCodes[3]);
  await captureScreen(app, 'receive-5-camera-denied');
});

test('collect', async ({app, station}) => {
  const parcel = await station.receiveParcel();
  const otherParcel = await station.receiveParcel({
    recipientPhone: parcel.recipientPhone,
    shelf: 'A1',
  });
  await app.open(station);
  await app.pressButton(new RegExp(parcel.trackingCode));
  await captureScreen(app, 'parcel-at-station');
  await app.pressButton('Move shelf');
  await captureScreen(app, 'parcel-move');
  await app.page.keyboard.press('Escape');
  await app.pressButton('Collect');
  await app.press('checkbox', 'I checked the customer’s ID');
  await app.typeText('Collection code', getOtherCode(parcel.code));
  await app.pressButton('Release parcel');
  await captureScreen(app, 'collect-code-wrong');
  await app.typeText('Collection code', parcel.code);
  await captureScreen(app, 'collect-code');
  await app.pressButton('Release parcel');
  await captureScreen(app, 'collect-done');

  await app.pressButton(new RegExp(otherParcel.trackingCode));
  const wrongAttempt = {
    id: otherParcel.id,
    code: getOtherCode(otherParcel.code),
  };
  await Promise.allSettled(
    Array.from({length: 5}, () => station.collectParcel(wrongAttempt)),
  );
  await captureScreen(app, 'collect-locked');
});

test('hand off', async ({app, page, station}) => {
  const {trackingCodes, riderCode, riderSms} = await station.schedulePickup(3);
  const riderPage = {page, phone: page.locator('body')};
  const riderLink = riderSms.split(' QR: ')[1];
  await page.goto(riderLink);
  await captureScreen(riderPage, 'rider-page');

  await app.open(station);
  await app.pressButton('Hand off');
  await captureScreen(app, 'hand-off-1-pickup');
  await app.pressButton('Start scanning');
  for (const trackingCode of [...trackingCodes.slice(0, 2), 'PP3HD82NRT']) {
    await app.scanCode(trackingCode);
  }
  await captureScreen(app, 'hand-off-2-scanning');
  await app.pressButton('Finish');
  await captureScreen(app, 'hand-off-3-unscanned');
  await app.pressButton('Finish with 2 parcels');
  await captureScreen(app, 'hand-off-4-rider-code');

  await app.denyCamera();
  await app.pressButton('Back');
  await app.typeText('Tracking code', trackingCodes[2]);
  await app.pressButton('Use this code');
  await captureScreen(app, 'hand-off-2-camera-denied');
  await app.pressButton('Finish');
  await app.typeText('Rider code', getOtherCode(riderCode));
  await captureScreen(app, 'hand-off-4-rider-code-wrong');
  await app.typeText('Rider code', riderCode);
  await captureScreen(app, 'hand-off-5-done');

  await page.goto(riderLink);
  await captureScreen(riderPage, 'rider-page-ended');
});
