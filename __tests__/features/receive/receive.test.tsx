import {act, screen} from '@testing-library/react-native';
import {Vibration} from 'react-native';

import {
  advanceTime,
  getButton,
  press,
  pressButton,
  submitField,
  typeText,
} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import type {TestStation} from '@tests/support/TestServer';

const UNKNOWN_CODE = 'PP0ZZ41QQ8';

let phone: TestPhone;
let station: TestStation;
let firstCode: string;
let secondCode: string;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
  [firstCode, secondCode] = await station.createInboundParcels({count: 2});
  await phone.launchApp(station);
});

async function listShelves() {
  return (await station.callApi('GET /parcels')).results.map(
    parcel => parcel.shelf,
  );
}

describe('with the camera', () => {
  beforeEach(() => pressButton('Receive'));

  it('sends one request per parcel however many frames show it', async () => {
    await phone.scanCode(firstCode, {frameCount: 20});
    await phone.scanCode(secondCode);
    await phone.scanCode(firstCode);

    expect(phone.countRequests('POST /receive/scan')).toBe(2);
    expect(getButton('Done · 2 received')).toBeOnTheScreen();
  });

  it('refetches no hidden screen after a scan', async () => {
    phone.requests.length = 0;

    await phone.scanCode(firstCode);

    expect(phone.requests).toEqual([
      'POST /receive/scan',
      'GET /inbound-parcels/count',
    ]);
  });

  it('shows the parcel on Home afterwards', async () => {
    await phone.scanCode(firstCode);

    await pressButton('Done · 1 received');

    expect(screen.getByText('On shelf A1')).toBeOnTheScreen();
  });

  it('counts down the expected parcels', async () => {
    await phone.scanCode(firstCode);

    expect(screen.getByText('1 expected')).toBeOnTheScreen();
  });

  it('moves the newest parcel to a picked shelf, and keeps that shelf', async () => {
    await phone.scanCode(firstCode);

    await press('radio', 'B2');
    await phone.scanCode(secondCode);

    expect(await listShelves()).toEqual(['B2', 'B2']);
  });

  it('puts parcels on a new shelf', async () => {
    await pressButton('New shelf');
    await typeText('New shelf name', 'Floor');
    await pressButton('Add shelf');

    await phone.scanCode(firstCode);

    expect(await listShelves()).toEqual(['Floor']);
  });

  it('says where a repeated parcel already is', async () => {
    const {trackingCode} = await station.receiveParcel({shelf: 'B2'});

    await phone.scanCode(trackingCode);

    expect(screen.getByText('Already on shelf B2')).toBeOnTheScreen();
  });

  it('vibrates differently for each outcome', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    const {trackingCode: repeatedCode} = await station.receiveParcel();

    for (const code of [firstCode, repeatedCode, UNKNOWN_CODE]) {
      await phone.scanCode(code);
    }

    expect(new Set(vibrate.mock.calls.map(String)).size).toBe(3);
  });

  it.each([
    ['an unknown code', UNKNOWN_CODE],
    ['a URL', 'https://example.com/menu'],
    ['2,000 characters', 'x'.repeat(2000)],
  ])('says "Parcel not found" for %s', async (_description, text) => {
    await phone.scanCode(text);

    expect(await screen.findByText('Parcel not found')).toBeOnTheScreen();
  });

  it('closes the unknown-parcel sheet with the back button', async () => {
    await phone.scanCode(UNKNOWN_CODE);
    await screen.findByText('Parcel not found');

    await act(() => phone.device.backButton.press());
    await advanceTime(1000);

    expect(screen.queryByText('Parcel not found')).toBeNull();
  });

  it('keeps a refusal on screen after the next scan', async () => {
    const {trackingCode} = await station.bookParcel();
    await phone.scanCode(trackingCode);

    await phone.scanCode(firstCode);

    expect(screen.getByText(/was sent from your station/)).toBeOnTheScreen();
  });

  it('receives once when the first response is lost', async () => {
    await phone.loseResponses(() => phone.scanCode(firstCode));

    await pressButton('Try again');

    expect(getButton('Done · 1 received')).toBeOnTheScreen();
    expect(await listShelves()).toEqual(['A1']);
  });

  it('falls back to typing when the camera fails', async () => {
    await act(() => phone.device.cameraPermission.failures.emit());

    expect(screen.getByText('Camera is not working')).toBeOnTheScreen();
    expect(getButton('Receive parcel')).toBeOnTheScreen();
  });
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    phone.device.cameraPermission.setAccess(false);
    await pressButton('Receive');
  });

  it('receives a loosely typed code', async () => {
    await typeText(
      'Tracking code',
      `pp-${firstCode.slice(2, 6)} ${firstCode.slice(6)}`,
    );

    await pressButton('Receive parcel');

    expect(screen.getByText('Received')).toBeOnTheScreen();
  });

  it('explains a malformed code', async () => {
    await typeText('Tracking code', 'PP123');

    await submitField('Tracking code');

    expect(screen.getByText(/PP and 8 more characters/)).toBeOnTheScreen();
  });
});
