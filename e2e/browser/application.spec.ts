import {generatePhoneNumber} from '@tests/support/TestServer';

import {
  attachPhotos,
  confirmStandards,
  createVideoFile,
  fillFirstSteps,
} from '../support/applicationForm';
import {expect, test} from '../support/fixtures';

test('a new user signs in and has no application yet', async ({
  app,
  server,
}) => {
  const phoneNumber = generatePhoneNumber();
  await app.open();

  await app.typeText('Phone number', phoneNumber);
  await app.pressButton('Send code');
  await app.typeText('One-time code', await server.readCode(phoneNumber));

  await expect(app.getText('No application yet')).toBeVisible();
  await expect(app.getButton('Start')).toBeVisible();
});

test('a 75-second video blocks the application', async ({app, server}) => {
  await app.open(await server.signIn());
  await fillFirstSteps(app, 'Adeola Pharmacy');
  await attachPhotos(app);

  await app.pickFile('Store video: Gallery', createVideoFile(75));

  await expect(app.getText('Video must be 60 seconds or less')).toBeVisible();
  await expect(app.getButton('Continue')).toBeDisabled();
});

test('an application that a reviewer approves opens an empty counter', async ({
  app,
  server,
  openConsole,
}) => {
  const applicant = await server.signIn();
  const shopName = `Pharmacy ${applicant.identifier}`;
  await app.open(applicant);
  await fillFirstSteps(app, shopName);
  await attachPhotos(app);
  await app.pickFile('Store video: Gallery', createVideoFile(20));
  await app.pressButton('Continue');
  await confirmStandards(app);

  await app.pressButton('Submit');
  await expect(app.getText('Submitted')).toBeVisible();

  const reviewer = await openConsole('reviewer');
  await reviewer.openRow('Applications', shopName);
  await expect(reviewer.page.locator('video')).toHaveJSProperty('duration', 20);
  await reviewer.runAction('Approve');

  await expect(app.getControl('heading', shopName)).toBeVisible();
  await app.open();
  await expect(app.phone.getByRole('tab')).toHaveText([
    '0In progress',
    '0Completed',
    '0Cancelled',
  ]);
  await expect(app.getText('₦0.00')).toBeVisible();
});
