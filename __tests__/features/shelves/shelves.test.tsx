import {screen} from '@testing-library/react-native';

import {openMenuItem, press, pressButton} from '@tests/support/actions';
import {createPhoneAndStation} from '@tests/support/TestPhone';

beforeEach(async () => {
  const {phone, station} = await createPhoneAndStation();
  await station.receiveParcel({shelf: 'B2'});
  await station.bookParcel();
  await phone.launchApp(station);
  await openMenuItem('Shelves');
});

it('includes sends that wait for the rider', () => {
  expect(screen.getByText('For the rider')).toBeOnTheScreen();
});

it('narrows the list to one shelf', async () => {
  await press('radio', 'B2 · 1');

  expect(screen.getByText('Chioma Eze')).toBeOnTheScreen();
  expect(screen.queryByText('Musa Bello')).toBeNull();
});

it('moves a parcel to another shelf', async () => {
  await pressButton(/^Move PP/);

  await press('radio', 'A1');

  expect(screen.getByRole('radio', {name: 'A1 · 1'})).toBeOnTheScreen();
});
