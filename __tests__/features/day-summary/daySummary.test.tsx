import {screen} from '@testing-library/react-native';

import {
  getButton,
  openMenuItem,
  pressButton,
  typeText,
} from '@tests/support/actions';
import {createPhoneAndStation} from '@tests/support/TestPhone';

const shareText = jest.fn();

beforeEach(async () => {
  const {phone, station} = await createPhoneAndStation();
  phone.device.shareSheet.shareText = shareText;
  await station.bookParcel();
  await (await station.addStaffMember()).bookParcel();
  await phone.launchApp(station);
  await openMenuItem('Day summary');
});

it('shares what each operator took', async () => {
  await pressButton('Share summary');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /^Adeola Pharmacy · Fri 8 Jan 2027.*Dayo Ojo · 1 send: ₦4,250.00.*Total: ₦8,500.00/s,
    ),
  );
});

it('shows a picked day', async () => {
  await pressButton('Today');
  await typeText('Pick a date', '2027-01-02');
  await pressButton('OK');

  expect(getButton('Sat 2 Jan')).toBeOnTheScreen();
  expect(screen.queryByText('₦8,500.00')).toBeNull();
});

it('does not go past today', () => {
  expect(getButton('Next day')).toBeDisabled();
});
