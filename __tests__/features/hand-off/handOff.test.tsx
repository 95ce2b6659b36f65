import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  getButton,
  pressButton,
  typeText,
} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import {getOtherCode, type TestStation} from '@tests/support/TestServer';

let phone: TestPhone;
let station: TestStation;
let firstCode: string;
let secondCode: string;
let riderCode: string;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
  ({
    trackingCodes: [firstCode, secondCode],
    riderCode,
  } = await station.schedulePickup(2));
  await phone.launchApp(station);
  await pressButton('Hand off');
  await pressButton('Start scanning');
});

it('cannot finish before the first scan', () => {
  expect(getButton('Finish')).toBeDisabled();
});

it('warns about and skips a parcel that is not on the pickup', async () => {
  await phone.scanCode('PP3HD82NRT');

  expect(
    screen.getByText('PP3HD82NRT is not on this pickup'),
  ).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 scanned')).toBeOnTheScreen();
});

it('ticks a parcel whose response was lost, and drops the error', async () => {
  await phone.loseResponses(() => phone.scanCode(firstCode));

  expect(await screen.findByText('1 of 2 scanned')).toBeOnTheScreen();
  expect(screen.queryByText(/could not reach/)).toBeNull();
});

describe('with one of two parcels scanned', () => {
  beforeEach(() => phone.scanCode(firstCode));

  it('ignores a duplicate', async () => {
    await advanceTime(5000);

    await phone.scanCode(firstCode);

    expect(phone.countRequests(/\/scan$/)).toBe(1);
  });

  it('undoes the scan', async () => {
    await pressButton(`Undo ${firstCode}`);

    expect(screen.getByText('0 of 2 scanned')).toBeOnTheScreen();
  });

  it('resumes after a restart', async () => {
    await phone.restartApp();

    await pressButton('Hand off');

    expect(screen.getByText('1 of 2 scanned')).toBeOnTheScreen();
  });

  it('finishes without the other after confirmation', async () => {
    await pressButton('Finish');
    await pressButton('Finish with 1 parcel');

    await phone.scanCode(riderCode);

    expect(screen.getByText('1 parcel on its way')).toBeOnTheScreen();
    expect(
      (await station.callApi('GET /parcels', {query: {status: 'booked'}}))
        .results,
    ).toMatchObject([{trackingCode: secondCode}]);
  });
});

describe('the rider code', () => {
  beforeEach(async () => {
    await phone.scanCode(firstCode);
    await phone.scanCode(secondCode);
    await pressButton('Finish');
  });

  it('can be typed', async () => {
    await typeText('Rider code', riderCode);

    expect(screen.getByText('₦850.00 added to your balance')).toBeOnTheScreen();
  });

  it('uses one attempt however often a wrong one is scanned', async () => {
    await phone.scanCode(getOtherCode(riderCode), {frameCount: 20});
    await advanceTime(5000);
    await phone.scanCode(getOtherCode(riderCode), {frameCount: 20});

    expect(screen.getByText('Wrong code. 4 tries left.')).toBeOnTheScreen();
  });

  it('is not confused with a label that is still in view', async () => {
    await phone.scanCode(secondCode);

    expect(screen.queryByText(/not a rider code/)).toBeNull();
    expect(phone.countRequests(/\/finish$/)).toBe(0);
  });

  it('locks after five wrong ones', async () => {
    for (let attempt = 0; attempt < 5; attempt++) {
      await typeText('Rider code', getOtherCode(riderCode));
    }

    expect(screen.getByText(/Locked for/)).toBeOnTheScreen();
  });

  it('succeeds on a retry when the first response is lost', async () => {
    await phone.loseResponses(() => phone.scanCode(riderCode));

    await pressButton('Send the code again');

    expect(screen.getByText('2 parcels on their way')).toBeOnTheScreen();
  });
});
