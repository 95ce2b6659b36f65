import {screen} from '@testing-library/react-native';

import {pressButton} from '@tests/support/actions';
import {createPhoneAndStation} from '@tests/support/TestPhone';

const renderError = new Error('render failed');
const reportError = jest.fn();

beforeEach(async () => {
  // React logs an error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {phone, station} = await createPhoneAndStation();
  phone.device.crashReporter.reportError = reportError;
  phone.device.ScannerView = () => {
    throw renderError;
  };
  await phone.launchApp(station);
  await pressButton('Receive');
});

it('reports a crash', () => {
  expect(reportError).toHaveBeenCalledWith(renderError);
});

it('restarts at Home after a crash', async () => {
  await pressButton('Restart');

  expect(await screen.findByText('Orders')).toBeOnTheScreen();
});
