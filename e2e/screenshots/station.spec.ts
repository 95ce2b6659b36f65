import {OWNER_PHONE} from '@dev/fake-api/routes/platformRoutes';

import type {AppPage} from '../support/AppPage';
import {test} from '../support/fixtures';
import {captureScreen, refuseRequests, stallRequests} from './capture';

const MENU_ITEMS = {
  shelves: 'Shelves',
  wallet: 'Wallet',
  'day-summary': 'Day summary',
  onboarding: 'Onboarding and kit',
  settings: 'Settings',
};

async function captureMenuScreens(app: AppPage, stateName: string) {
  await app.getText('Orders').waitFor();
  await captureScreen(app, `home-${stateName}`);
  for (const [screenName, menuItem] of Object.entries(MENU_ITEMS)) {
    await app.openMenuItem(menuItem);
    await captureScreen(app, `${screenName}-${stateName}`);
  }
}

async function captureSettingsScreens(app: AppPage, stateName: string) {
  const rows = {
    profile: /a receive/,
    'bank-account': /^Bank account/,
    'opening-hours': /^Opening hours/,
    staff: /^Counter staff/,
  };
  for (const [screenName, row] of Object.entries(rows)) {
    await app.pressButton(row);
    await captureScreen(app, `${screenName}-${stateName}`);
    await app.pressButton('Back');
  }
}

test('a busy station', async ({app, server}) => {
  await app.open(await server.signIn(OWNER_PHONE));
  await captureMenuScreens(app, 'full');
  await captureSettingsScreens(app, 'full');
  await app.pressButton('Open menu');
  await captureScreen(app, 'drawer');
  await app.press('menuitem', 'Wallet');
  for (const view of ['Day', 'Month', 'Year', 'Withdrawals']) {
    await app.press('radio', view);
    await captureScreen(app, `wallet-${view.toLowerCase()}`);
  }
  await app.pressButton('Withdraw');
  await app.typeText('Amount', '15,000');
  await captureScreen(app, 'withdraw');
  await app.pressButton('Review withdrawal');
  await captureScreen(app, 'withdraw-confirm');

  await app.open();
  await app.pressButton('Collect');
  await captureScreen(app, 'collect-search');
  await app.pressButton('Back');
  await app.pressButton('Search');
  await app.typeText('Search orders', 'Chioma');
  await captureScreen(app, 'search');
  await app.typeText('Search orders', 'PP0ZZ41QQ8');
  await captureScreen(app, 'search-no-match');
});

test('a new station', async ({app, station}) => {
  await app.open(station);
  for (const action of ['Collect', 'Hand off']) {
    await app.pressButton(action);
    await captureScreen(app, `${action.toLowerCase().replace(' ', '-')}-empty`);
    await app.pressButton('Back');
  }
  await captureMenuScreens(app, 'empty');
  await app.pressButton(/^Appearance/);
  await captureScreen(app, 'settings-appearance');
  await app.press('radio', 'Same as phone');
  await app.pressButton('Sign out');
  await captureScreen(app, 'settings-sign-out');
  await app.pressButton('Stay signed in');
  await app.pressButton(/^Counter staff/);
  await app.pressButton('Add staff');
  await captureScreen(app, 'staff-add');

  await app.open();
  await app.pressButton(/^Onboarding/);
  for (const [index, guide] of [
    /Using the app/,
    /Handling parcels/,
    /Customer hand-off/,
  ].entries()) {
    await app.pressButton(guide);
    await captureScreen(app, `guide-${index + 1}`);
    await app.pressButton('Got it');
  }

  await app.openMenuItem('Wallet');
  await app.pressButton('Withdraw');
  await captureScreen(app, 'withdraw-no-account');
  await app.pressButton('Add bank account');
  await app.typeText('Bank', 'first');
  await captureScreen(app, 'bank-account-search');
  await app.pressButton(/First Bank Nigeria/);
  await app.typeText('Account number', '0000014578');
  await app.typeText('Account name', 'Adeola Pharmacy');
  await app.pressButton('Send code');
  await captureScreen(app, 'bank-account-invalid');
});

test('loading', async ({app, page, station}) => {
  for (const path of [
    '/parcels',
    '/wallet',
    '/earnings',
    '/stored-parcels',
    '/day-summary',
  ]) {
    await stallRequests(page, path);
  }
  // Each capture starts afresh, because a stalled request times out after 15 s.
  for (const [screenName, menuItem] of Object.entries({
    home: 'Home',
    ...MENU_ITEMS,
  })) {
    await app.open(station);
    await app.openMenuItem(menuItem);
    await captureScreen(app, `${screenName}-loading`);
  }
});

test('refused requests', async ({app, page, station}) => {
  for (const path of [
    '/parcels',
    '/wallet',
    '/earnings',
    '/stored-parcels',
    '/day-summary',
    '/staff',
    '/bank-account',
  ]) {
    await refuseRequests(page, path);
  }
  await app.open(station);
  await captureMenuScreens(app, 'error');
  await captureSettingsScreens(app, 'error');
});

test('a first start that fails', async ({app, page, station}) => {
  await refuseRequests(page, '/me');
  await app.open(station);
  await captureScreen(app, 'start-error');
});

test('offline', async ({app, station}) => {
  await station.bookParcel();
  await station.receiveParcel();
  await app.open(station);
  await app.getText('Musa Bello').waitFor();
  await app.setNetwork('offline');
  await captureMenuScreens(app, 'offline');
});

test('staff at an inactive station', async ({app, station}) => {
  await station.receiveParcel();
  const staffMember = await station.addStaffMember();
  await station.deactivate();
  await app.open(staffMember);
  await captureMenuScreens(app, 'read-only');
  await captureSettingsScreens(app, 'read-only');
});

test('long names and large amounts', async ({app, server}) => {
  const longName =
    'Ọláwálé Oluwadamilare Chukwuemeka-Abdulrahman Ɗanjuma-Ƙasimu';
  const station = await server.createStation({
    name: 'His Grace and Mercy International Supermarket and Bakery Ltd',
    ownerName: longName,
    receiveFee: 1_234_567_800,
  });
  await station.collectParcel(
    await station.receiveParcel({recipientName: longName}),
  );
  await station.callApi('POST /shelves', {body: {label: 'Backroom'}});
  await station.receiveParcel({recipientName: longName, shelf: 'Backroom'});
  await station.bookParcel({
    senderName: longName,
    recipientName: longName,
    destination: 'Plot 1142, Adetokunbo Ademola Crescent, '.repeat(4) + 'Abuja',
    declaredValue: 1_234_567_800,
  });
  await station.addBankAccount({accountName: longName});
  await app.open(station);

  for (const [screenName, row] of Object.entries({
    'parcel-send': /Booked/,
    'parcel-receive': /On shelf/,
  })) {
    await app.pressButton(row);
    await captureScreen(app, `${screenName}-long`);
    await app.pressButton('Back');
  }
  await app.pressButton('Collect');
  await app.pressButton(/Ọláwálé/);
  await captureScreen(app, 'collect-code-long');
  await app.open();
  await captureMenuScreens(app, 'long');
  await captureSettingsScreens(app, 'long');
  await app.openMenuItem('Wallet');
  await app.pressButton('Withdraw');
  await app.pressButton('All');
  await captureScreen(app, 'withdraw-long');
});
