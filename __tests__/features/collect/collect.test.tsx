import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  getButton,
  press,
  pressButton,
  typeText,
} from '@tests/support/actions';
import {createPhoneAndStation, type TestPhone} from '@tests/support/TestPhone';
import {getOtherCode, type TestStation} from '@tests/support/TestServer';

const RECIPIENT_PHONE = '08165550119';

let phone: TestPhone;
let station: TestStation;
let parcel: Awaited<ReturnType<TestStation['receiveParcel']>>;

beforeEach(async () => {
  ({phone, station} = await createPhoneAndStation());
  parcel = await station.receiveParcel({recipientPhone: RECIPIENT_PHONE});
  await station.receiveParcel({
    recipientName: 'Segun Ola',
    recipientPhone: '08165550127',
  });
  await phone.launchApp(station);
  await pressButton('Collect');
});

async function submitCode(code: string) {
  await typeText('Collection code', code);
  await pressButton('Release parcel');
}

describe('the search', () => {
  it('lists every waiting parcel at first', () => {
    expect(screen.getByText('2 waiting')).toBeOnTheScreen();
  });

  it('matches the last four digits', async () => {
    await typeText('Find the parcel', '0119');

    expect(screen.getByText('1 waiting')).toBeOnTheScreen();
    expect(screen.getByText('Chioma Eze')).toBeOnTheScreen();
  });

  it('matches a scanned label', async () => {
    await pressButton('Scan the label');

    await phone.scanCode(parcel.trackingCode);

    expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
  });
});

it('needs the ID check', async () => {
  await pressButton(/Chioma Eze/);

  await typeText('Collection code', parcel.code);

  expect(getButton('Release parcel')).toBeDisabled();
});

describe('with the ID checked', () => {
  beforeEach(async () => {
    await pressButton(/Chioma Eze/);
    await press('checkbox', 'I checked the customer’s ID');
  });

  it('needs all six digits', async () => {
    await typeText('Collection code', '4217');

    expect(getButton('Release parcel')).toBeDisabled();
  });

  it('shows the fee after the correct code', async () => {
    await submitCode(parcel.code);

    expect(screen.getByText('₦150.00 added to your balance')).toBeOnTheScreen();
  });

  it('offers the customer’s other parcel', async () => {
    const {trackingCode} = await station.receiveParcel({
      recipientPhone: RECIPIENT_PHONE,
    });
    await submitCode(parcel.code);

    await pressButton(new RegExp(trackingCode));

    expect(screen.getByLabelText('Collection code')).toHaveDisplayValue('');
  });

  it('clears a wrong code and counts the tries', async () => {
    await submitCode(getOtherCode(parcel.code));

    expect(screen.getByText('Wrong code. 4 tries left.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Collection code')).toHaveDisplayValue('');
  });

  it('succeeds on a retry when the first response is lost', async () => {
    await phone.loseResponses(() => submitCode(parcel.code));

    await pressButton('Release parcel');

    expect(screen.getByText('Parcel collected')).toBeOnTheScreen();
  });

  it('sends one new code when the first response is lost', async () => {
    await phone.loseResponses(() =>
      pressButton('Send the customer a new code'),
    );

    await pressButton('Send the customer a new code');

    expect(screen.getByText(/New code sent/)).toBeOnTheScreen();
    expect(
      await phone.server.callDevApi('GET /dev/messages', {
        input: {recipient: RECIPIENT_PHONE},
      }),
    ).toHaveLength(2);
  });

  describe('after five wrong codes', () => {
    beforeEach(async () => {
      for (let attempt = 0; attempt < 5; attempt++) {
        await submitCode(getOtherCode(parcel.code));
      }
    });

    it('says when the lock ends', () => {
      expect(screen.getByText(/try again at 10:54/)).toBeOnTheScreen();
    });

    it('shows a fresh form once the lock has ended', async () => {
      jest.setSystemTime(Date.now() + 30 * 60_000);
      await advanceTime(1000);

      expect(screen.getByLabelText('Collection code')).toHaveDisplayValue('');
      expect(screen.queryByText(/entered 5 times/)).toBeNull();
    });
  });
});
