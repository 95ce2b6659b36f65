import {screen} from '@testing-library/react-native';

import {getButton, press, pressButton} from '@tests/support/actions';
import {TestPhone} from '@tests/support/TestPhone';
import type {TestUser} from '@tests/support/TestServer';

import {
  completeEvidenceAndConfirm,
  completeShopAndHours,
  openForm,
} from './applicationSteps';

let phone: TestPhone;
let applicant: TestUser;

beforeEach(async () => {
  phone = new TestPhone();
  applicant = await phone.server.signIn();
  await phone.launchApp(applicant);
  await openForm();
  await completeShopAndHours();
  await completeEvidenceAndConfirm();
});

describe('the draft', () => {
  it('survives a restart with its files', async () => {
    await phone.restartApp();

    await pressButton('Continue application');
    await pressButton('Submit');

    expect(screen.getByText('Submitted')).toBeOnTheScreen();
  });

  it('survives a 401', async () => {
    await applicant.callApi('POST /auth/sign-out');
    await pressButton('Submit');
    await screen.unmount();

    await phone.launchApp(await phone.server.signIn(applicant.identifier));

    expect(screen.getByText('Your draft is saved')).toBeOnTheScreen();
  });

  it('is erased at sign-out', async () => {
    await phone.restartApp();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(phone.device.keyValueStorage.items.size).toBe(0);
    expect(phone.device.fileStorage.uris.size).toBe(0);
  });

  it('loses its files once it is submitted', async () => {
    await pressButton('Submit');

    expect(phone.device.fileStorage.uris.size).toBe(0);
  });
});

it('disables Submit when the device is offline', async () => {
  await phone.setNetwork('offline');

  expect(getButton('Submit')).toBeDisabled();
});

it('needs both confirmations', async () => {
  await press('checkbox', 'Secure storage');

  await pressButton('Submit');

  expect(screen.getByText('Tick both boxes to confirm.')).toBeOnTheScreen();
});

it('retries only the upload that failed', async () => {
  const {fileStorage} = phone.device;
  const appendFile = fileStorage.appendFile;
  jest
    .spyOn(fileStorage, 'appendFile')
    .mockImplementationOnce(appendFile)
    .mockImplementationOnce(appendFile)
    .mockImplementationOnce(async () =>
      phone.refuseNextRequest('POST /uploads', 'Try later.'),
    );
  await pressButton('Submit');
  expect(screen.getByText('Upload failed: store video')).toBeOnTheScreen();
  phone.requests.length = 0;

  await pressButton('Retry');

  expect(phone.countRequests('POST /uploads')).toBe(1);
  expect(screen.getByText('Submitted')).toBeOnTheScreen();
});

it('shows a submission whose response was lost', async () => {
  phone.loseNextResponse('POST /application/submit');
  await pressButton('Submit');
  await phone.restoreNetwork();

  await pressButton('Retry');

  expect(screen.getByText('Submitted')).toBeOnTheScreen();
});

describe('after submission', () => {
  beforeEach(() => pressButton('Submit'));

  it.each([
    ['in_review', 'We are checking your documents'],
    ['declined', /certificate photo is blurred/],
    ['approved', 'Onboarding: 0 of 3 done'],
  ] as const)('shows the %s state', async (status, expectedText) => {
    await applicant.decideApplication(status);

    await phone.restartApp();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('resubmits a declined application from a phone without the draft', async () => {
    await applicant.decideApplication('declined');
    await screen.unmount();
    phone.device.keyValueStorage.items.clear();
    await phone.launchApp();

    await pressButton('Edit and resubmit');
    for (const buttonName of ['Continue', 'Continue', 'Continue', 'Submit']) {
      await pressButton(buttonName);
    }

    expect(screen.getByText('Submitted')).toBeOnTheScreen();
  });
});
