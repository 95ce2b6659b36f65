import {test, type Page} from '@playwright/test';

import {runPython} from '@dev/scripts/python';

import type {AppPage} from './AppPage';

const CERTIFICATE_HTML = `<body style="margin:0;height:100vh;display:grid;place-content:center;text-align:center;
  background:#FFF8EA;box-shadow:inset 0 0 0 60px #0A4F3D;font:120px serif">Certificate of registration<br>RC 1234567`;

export function createVideoFile(durationSeconds: number) {
  const filePath = test.info().outputPath(`store-${durationSeconds}s.mp4`);
  runPython(['-m', 'dev.sample_video', filePath, String(durationSeconds)]);
  return filePath;
}

/** Returns a JPEG that is wider than the app's limit. */
async function createCertificateFile(appPage: Page) {
  const filePath = test.info().outputPath('certificate.jpg');
  const page = await appPage.context().newPage();
  await page.setViewportSize({width: 2000, height: 1400});
  await page.setContent(CERTIFICATE_HTML);
  await page.screenshot({path: filePath, scale: 'css'});
  await page.close();
  return filePath;
}

export async function fillShop(app: AppPage, shopName: string) {
  await app.typeText('Your name', 'Bisi Adeola');
  await app.typeText('Shop name', shopName);
  await app.press('radio', 'Pharmacy');
  await app.typeText('Registration number', 'rc 1234567');
  await app.typeText('Address', '14 Commercial Avenue, Yab');
}

export async function attachPhotos(app: AppPage) {
  await app.pressButton('Storefront photo: Camera');
  await app.pressButton('Take photo');
  await app.pickFile(
    'Registration certificate: Gallery',
    await createCertificateFile(app.page),
  );
}

/** Starts on Application status, and ends on the photos and video step. */
export async function fillFirstSteps(app: AppPage, shopName: string) {
  await app.pressButton('Start');
  await app.pressButton('My shop meets these');
  await fillShop(app, shopName);
  await app.pressButton(/Yaba.*Lagos/);
  await app.pressButton('Continue');
  await app.getText('Opening hours').waitFor();
  await app.pressButton('Continue');
}

export async function confirmStandards(app: AppPage) {
  await app.press('checkbox', 'Secure storage');
  await app.press('checkbox', 'Dedicated Android device');
}
