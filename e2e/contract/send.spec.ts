import {
  getOtherCode,
  SEND_DETAILS,
  type TestStation,
} from '@tests/support/TestServer';

import {expect, test} from '../support/fixtures';
import {getRefusal} from './getRefusal';

function finishPickup(
  station: TestStation,
  {id, riderCode}: {id: string; riderCode: string},
  allowUnscanned = false,
) {
  return station.callApi('POST /pickups/{id}/finish', {
    id,
    body: {riderCode, allowUnscanned},
  });
}

test('a booked parcel has a pending commission', async ({station}) => {
  expect(
    await station.bookParcel({senderPhone: '+234 805 555 0177'}),
  ).toMatchObject({
    status: 'booked',
    senderPhone: '08055550177',
    price: 425_000,
    earning: {kind: 'send_commission', amount: 42_500, state: 'pending'},
    events: [{status: 'booked', actorName: 'Bisi Adeola'}],
  });
});

test('cover is capped at the limit', async ({station}) => {
  const quote = await station.callApi('POST /quotes', {
    body: {...SEND_DETAILS, declaredValue: 50_000_000},
  });

  expect(quote).toMatchObject({
    insuredAmount: 10_000_000,
    insuranceLimit: 10_000_000,
  });
});

test('a weight above 30 kg is refused', async ({station}) => {
  expect(await getRefusal(station.bookParcel({weightKg: 30.001}))).toBe(
    '400 invalid_input weightKg',
  );
});

test('one quote makes one parcel', async ({station}) => {
  const {id: quoteId} = await station.callApi('POST /quotes', {
    body: SEND_DETAILS,
  });

  const firstParcel = await station.callApi('POST /parcels', {body: {quoteId}});

  expect(
    await station.callApi('POST /parcels', {body: {quoteId}}),
  ).toMatchObject({id: firstParcel.id});
});

test('a cancelled parcel is counted in its tab', async ({station}) => {
  const {id} = await station.bookParcel();

  await station.callApi('POST /parcels/{id}/cancel', {id});

  expect(
    await station.callApi('GET /parcels/counts', {query: {period: 'week'}}),
  ).toEqual({inProgress: 0, completed: 0, cancelled: 1});
});

test('the day summary nets payments and refunds', async ({station}) => {
  await station.bookParcel();
  const {id, createdAt} = await station.bookParcel();
  await station.callApi('POST /parcels/{id}/cancel', {id});
  const day = new Date(createdAt).toLocaleDateString('en-CA', {
    timeZone: 'Africa/Lagos',
  });

  expect(
    await station.callApi('GET /day-summary', {query: {day}}),
  ).toMatchObject({
    payments: [{operatorName: 'Bisi Adeola', parcelCount: 2, amount: 850_000}],
    refundedAmount: 425_000,
    netPaymentAmount: 425_000,
    sendCommission: 42_500,
  });
});

test('another station’s parcel is not found', async ({server, station}) => {
  const {id} = await (await server.createStation()).bookParcel();

  expect(await getRefusal(station.callApi('GET /parcels/{id}', {id}))).toBe(
    '404 parcel_not_found',
  );
});

test('a station without sends has no pickup', async ({station}) => {
  expect(await getRefusal(station.callApi('GET /pickups/current'))).toBe(
    '404 pickup_not_found',
  );
});

test('a parcel that is not on the pickup is refused', async ({station}) => {
  const pickup = await station.schedulePickup(1);

  expect(await getRefusal(station.scanParcels(pickup.id, ['PP0ZZ41QQ8']))).toBe(
    '409 not_on_pickup',
  );
});

test('a scanned parcel cannot be cancelled', async ({station}) => {
  const {id} = await station.bookParcel();
  const pickup = await station.schedulePickup(0);
  await station.scanParcels(pickup.id, pickup.trackingCodes);

  expect(
    await getRefusal(station.callApi('POST /parcels/{id}/cancel', {id})),
  ).toBe('409 invalid_transition');
});

test('finishing needs a scan', async ({station}) => {
  expect(
    await getRefusal(finishPickup(station, await station.schedulePickup(1))),
  ).toBe('409 nothing_scanned');
});

test('finishing needs the rider’s code', async ({station}) => {
  const {id, trackingCodes, riderCode} = await station.schedulePickup(1);
  await station.scanParcels(id, trackingCodes);

  expect(
    await getRefusal(
      finishPickup(station, {id, riderCode: getOtherCode(riderCode)}),
    ),
  ).toBe('400 wrong_code');
});

test('finishing with unscanned parcels needs confirmation', async ({
  station,
}) => {
  const pickup = await station.schedulePickup(2);
  await station.scanParcels(pickup.id, pickup.trackingCodes.slice(1));

  expect(await getRefusal(finishPickup(station, pickup))).toBe(
    '409 unscanned_parcels',
  );
  expect(await finishPickup(station, pickup, true)).toMatchObject({
    parcelCount: 1,
    commission: 42_500,
  });
});
