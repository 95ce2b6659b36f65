import {press, pressButton, typeText} from '@tests/support/actions';

export async function openForm() {
  await pressButton('Start');
  await pressButton('My shop meets these');
}

/** Ends on the photos and video step. */
export async function completeShopAndHours() {
  await typeText('Your name', 'Bisi Adeola');
  await typeText('Shop name', 'Adeola Pharmacy');
  await press('radio', 'Pharmacy');
  await typeText('Address', '14 Commercial Avenue, Yab');
  await pressButton(/Avenue, Yaba/);
  await typeText('Registration number', 'RC 1234567');
  await pressButton('Continue');
  await pressButton('Continue');
}

/** Ends on the last step, ready to submit. */
export async function completeEvidenceAndConfirm() {
  await pressButton('Storefront photo: Camera');
  await pressButton('Take photo');
  await pressButton('Registration certificate: Gallery');
  await pressButton('Store video: Record');
  await pressButton('Continue');
  await press('checkbox', 'Secure storage');
  await press('checkbox', 'Dedicated Android device');
}
