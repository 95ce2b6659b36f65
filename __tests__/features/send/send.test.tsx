import {screen, within} from '@testing-library/react-native';

import {advanceTime, pressButton, typeText} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import type {TestStation} from '@tests/support/TestServer';

let phone: TestPhone;
let station: TestStation;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
  await phone.launchApp(station);
  await pressButton('Send');
});

async function fillPeople(destination: string) {
  await typeText('Sender phone', '0805 555 0177');
  await typeText('Sender name', 'Tunde Bakare');
  await typeText('Recipient phone', '+234 902 555 0163');
  await typeText('Recipient name', 'Musa Bello');
  await typeText('Destination address', destination);
}

async function fillParcel({weight = '2,5', declaredValue = '35,000'} = {}) {
  await pressButton('Continue');
  await typeText('Weight', weight);
  await typeText('Contents', 'Shoes 👟');
  await typeText('Declared value', declaredValue);
}

async function fillBothSteps(parcelFields = {}) {
  await fillPeople('7 Aminu Kano Crescent, Wu');
  await pressButton(/Crescent, Wuse/);
  await fillParcel(parcelFields);
}

async function listParcels() {
  return (await station.callApi('GET /parcels')).results;
}

describe('the form', () => {
  it('names what is missing', async () => {
    await pressButton('Continue');

    expect(screen.getByText('Enter the sender’s name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the address.')).toBeOnTheScreen();
  });

  it('names the weight limit', async () => {
    await fillBothSteps({weight: '30.001'});

    await pressButton('Get quote');

    expect(screen.getByText(/at most 30 kg/)).toBeOnTheScreen();
  });

  it('fills in a returning sender’s name', async () => {
    await station.bookParcel();

    await typeText('Sender phone', '0805 555 0177');

    expect(screen.getByLabelText('Sender name')).toHaveDisplayValue(
      'Tunde Bakare',
    );
  });

  it('keeps a typed name for a returning sender', async () => {
    await station.bookParcel();
    await typeText('Sender name', 'Ada Bakare');

    await typeText('Sender phone', '0805 555 0177');

    expect(screen.getByLabelText('Sender name')).toHaveDisplayValue(
      'Ada Bakare',
    );
  });

  it('takes a typed address with a picked state', async () => {
    await fillPeople('Behind the old market');
    await pressButton(/Keep it as typed/);
    await typeText('State', 'lag');
    await pressButton('Lagos');
    await fillParcel();

    await pressButton('Get quote');

    expect(screen.getByText('Behind the old market')).toBeOnTheScreen();
    expect(screen.getByText('Size M, same state')).toBeOnTheScreen();
  });

  it('suggests partner stations', async () => {
    await phone.server.createStation({
      name: 'Fresh Minimart',
      address: 'Wuse, Abuja',
    });
    await typeText('Destination address', 'fresh');

    await pressButton(/Fresh Minimart/);

    expect(screen.getByLabelText('Destination address')).toHaveDisplayValue(
      'Fresh Minimart, Wuse, Abuja',
    );
  });

  it('steps back with its values', async () => {
    await fillBothSteps();

    await pressButton('Back');

    expect(screen.getByLabelText('Sender name')).toHaveDisplayValue(
      'Tunde Bakare',
    );
  });

  it('asks before discarding typed details', async () => {
    await typeText('Sender name', 'Tunde');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Orders')).toBeOnTheScreen();
  });
});

describe('the quote', () => {
  it.each([
    ['250,000', 'Cover is capped at ₦100,000.00'],
    ['0', 'The declared value is zero.'],
  ])(
    'warns about the cover for a value of %s',
    async (declaredValue, expectedText) => {
      await fillBothSteps({declaredValue});

      await pressButton('Get quote');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('can be tried again after a failure, which books nothing', async () => {
    await fillBothSteps();
    await phone.setNetwork('unreachable');
    await pressButton('Get quote');
    await phone.setNetwork('online');

    await pressButton('Try again');

    expect(screen.getByText('You earn ₦425.00')).toBeOnTheScreen();
    expect(await listParcels()).toEqual([]);
  });

  it('is renewed once it has expired', async () => {
    await fillBothSteps();
    await pressButton('Get quote');
    await advanceTime(15 * 60_000);

    await pressButton('Confirm booking');
    await pressButton('Get a new quote');
    await pressButton('Confirm booking');

    expect(screen.getByText('Parcel booked')).toBeOnTheScreen();
  });

  it('books one parcel when the first response is lost', async () => {
    await fillBothSteps();
    await pressButton('Get quote');
    await phone.loseResponses(() => pressButton('Confirm booking'));

    await pressButton('Back');
    await pressButton('Get quote');
    await pressButton('Confirm booking');

    expect(screen.getByText('Parcel booked')).toBeOnTheScreen();
    expect(await listParcels()).toHaveLength(1);
  });
});

describe('the label', () => {
  let trackingCode: string;

  beforeEach(async () => {
    await fillBothSteps();
    await pressButton('Get quote');
    await pressButton('Confirm booking');
    [{trackingCode}] = await listParcels();
  });

  it('omits the contents and the declared value', () => {
    const label = within(screen.getByLabelText(`Label of ${trackingCode}`));

    expect(label.queryByText(/Shoes|35,000/)).toBeNull();
  });

  it('prints on a 58 mm page', async () => {
    const printHtml = jest.spyOn(phone.device.printer, 'printHtml');

    await pressButton('Print label');

    expect(printHtml).toHaveBeenCalledWith(
      expect.stringContaining('size: 58mm'),
      trackingCode,
    );
  });

  it('says so when printing fails', async () => {
    jest
      .spyOn(phone.device.printer, 'printHtml')
      .mockRejectedValue(new Error('no print service'));

    await pressButton('Print label');

    expect(screen.getByText(/label could not be opened/)).toBeOnTheScreen();
  });

  it('copies the tracking code', async () => {
    const copyText = jest.spyOn(phone.device.clipboard, 'copyText');

    await pressButton('Copy tracking code');

    expect(copyText).toHaveBeenCalledWith(trackingCode);
  });
});
