import {generatePhoneNumber, getOtherCode} from '@tests/support/TestServer';

import {
  attachPhotos,
  confirmStandards,
  createVideoFile,
  fillShop,
} from '../support/applicationForm';
import {test} from '../support/fixtures';
import {
  captureScreen,
  captureThemes,
  refuseRequests,
  stallRequests,
} from './capture';

test('sign-in', async ({app, server}) => {
  const phoneNumber = generatePhoneNumber();
  await app.open();
  await app.pressButton('Send code');
  await captureScreen(app, 'sign-in-invalid');
  await app.typeText('Phone number', phoneNumber);
  await captureScreen(app, 'sign-in');
  await app.pressButton('Send code');
  await app.typeText('One-time code', '4821');
  await captureScreen(app, 'sign-in-code');
  await app.typeText(
    'One-time code',
    getOtherCode(await server.readCode(phoneNumber)),
  );
  await captureScreen(app, 'sign-in-code-wrong');
});

test('application', async ({app, page, server, openConsole}) => {
  test.slow();
  const applicant = await server.signIn();
  await app.open(applicant);
  await app.getButton('Start').waitFor();
  await captureScreen(app, 'application-none');
  await app.pressButton('Start');
  await captureScreen(app, 'apply-0-standards');
  await app.pressButton('My shop meets these');
  await app.pressButton('Continue');
  await captureScreen(app, 'apply-1-shop-invalid');
  await fillShop(app, 'Adeola Chemist');
  await captureScreen(app, 'apply-1-shop');
  await app.pressButton(/Yaba.*Lagos/);
  await app.pressButton('Back');
  await captureScreen(app, 'application-draft');
  await app.pressButton('Continue application');
  await app.pressButton('Continue');
  await captureScreen(app, 'apply-2-hours');

  await app.pressButton('Continue');
  await captureScreen(app, 'apply-3-evidence-empty');
  await app.pressButton('Storefront photo: Camera');
  await captureScreen(app, 'apply-3-camera');
  await app.pressButton('Close');
  await attachPhotos(app);
  await app.pickFile('Store video: Gallery', createVideoFile(75));
  await captureScreen(app, 'apply-3-evidence-long-video');
  await app.pickFile('Store video: Gallery', createVideoFile(20));
  await app.pressButton('Continue');
  await confirmStandards(app);
  await app.setNetwork('offline');
  await captureScreen(app, 'apply-4-offline');
  await app.setNetwork('online');
  await refuseRequests(page, '/uploads');
  await app.pressButton('Submit');
  await captureScreen(app, 'apply-4-upload-failed');
  await stallRequests(page, '/uploads');
  await app.pressButton('Retry');
  await captureScreen(app, 'apply-4-uploading');
  await app.open();
  await page.unrouteAll();
  await app.pressButton('Continue application');
  await app.pressButton('Submit');
  await app.getText('Submitted').waitFor();
  await captureScreen(app, 'application-submitted');

  const reviewer = await openConsole('reviewer');
  await reviewer.openRow('Applications', 'Adeola Chemist');
  await reviewer.page.waitForLoadState();
  await captureThemes(reviewer.page, 'console', 'application');

  await applicant.decideApplication('in_review');
  await captureScreen(app, 'application-in-review');
  await applicant.decideApplication('declined');
  await captureScreen(app, 'application-declined');
});
