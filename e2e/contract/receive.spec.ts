import {getOtherCode, type TestStation} from '@tests/support/TestServer';

import {expect, test} from '../support/fixtures';
import {getRefusal} from './getRefusal';

function scanParcel(station: TestStation, trackingCode: string, shelf = 'A1') {
  return station.callApi('POST /receive/scan', {body: {trackingCode, shelf}});
}

test('a repeated scan leaves the parcel on its shelf', async ({station}) => {
  const {code, ...parcel} = await station.receiveParcel({shelf: 'B2'});

  expect(await scanParcel(station, parcel.trackingCode.toLowerCase())).toEqual({
    parcel,
    isRepeat: true,
  });
});

test('a QR code that holds a URL is not found', async ({station}) => {
  expect(await getRefusal(scanParcel(station, 'https://example.com/'))).toBe(
    '404 parcel_not_found',
  );
});

test('another station’s inbound parcel is refused', async ({
  server,
  station,
}) => {
  const [trackingCode] = await (
    await server.createStation()
  ).createInboundParcels();

  expect(await getRefusal(scanParcel(station, trackingCode))).toBe(
    '409 other_station',
  );
});

test('the station’s own send is refused', async ({station}) => {
  const {trackingCode} = await station.bookParcel();

  expect(await getRefusal(scanParcel(station, trackingCode))).toBe(
    '409 own_send',
  );
});

test('an unknown shelf is refused', async ({station}) => {
  const [trackingCode] = await station.createInboundParcels();

  expect(await getRefusal(scanParcel(station, trackingCode, 'Z9'))).toBe(
    '404 shelf_not_found',
  );
});

test('a parcel moves to a new shelf', async ({station}) => {
  const {id} = await station.receiveParcel();
  await station.callApi('POST /shelves', {body: {label: 'Floor'}});

  await station.callApi('PUT /parcels/{id}/shelf', {
    id,
    body: {label: 'floor'},
  });

  expect(
    await station.callApi('GET /stored-parcels', {query: {shelf: 'Floor'}}),
  ).toMatchObject({results: [{id, shelf: 'Floor'}]});
});

test('a surname finds a waiting parcel', async ({station}) => {
  const {id, recipientName} = await station.receiveParcel();

  const page = await station.callApi('GET /parcels', {
    query: {status: 'at_station', q: recipientName.split(' ').at(-1)},
  });

  expect(page).toMatchObject({results: [{id}]});
});

test('the last four digits find a waiting parcel', async ({station}) => {
  const {id, recipientPhone} = await station.receiveParcel();

  const page = await station.callApi('GET /parcels', {
    query: {status: 'at_station', q: recipientPhone.slice(-4)},
  });

  expect(page).toMatchObject({results: [{id}], nextCursor: null});
});

test('a repeated collection pays one fee', async ({station}) => {
  const parcel = await station.receiveParcel();

  await station.collectParcel(parcel);
  await station.collectParcel(parcel);

  expect(await station.callApi('GET /wallet')).toMatchObject({
    available: 15_000,
    pending: 0,
    lifetime: 15_000,
  });
});

test('a short code is a format error', async ({station}) => {
  const {id} = await station.receiveParcel();

  expect(await getRefusal(station.collectParcel({id, code: '4217'}))).toBe(
    '400 invalid_input code',
  );
});

test('the fifth wrong code locks out the correct one', async ({station}) => {
  const parcel = await station.receiveParcel();

  const refusals = [];
  for (const code of [
    ...Array(5).fill(getOtherCode(parcel.code)),
    parcel.code,
  ]) {
    refusals.push(
      await getRefusal(station.collectParcel({id: parcel.id, code})),
    );
  }

  expect(refusals).toEqual([
    ...Array(4).fill('400 wrong_code'),
    ...Array(2).fill('423 code_locked'),
  ]);
});

test('the fourth new code in a day is refused', async ({station}) => {
  const {id} = await station.receiveParcel();

  const refusals = [];
  for (let index = 0; index < 4; index++) {
    refusals.push(
      await getRefusal(
        station.callApi('POST /parcels/{id}/resend-code', {id, body: {}}),
      ),
    );
  }

  expect(refusals).toEqual([...Array(3).fill('accepted'), '429 rate_limited']);
});
