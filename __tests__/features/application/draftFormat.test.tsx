import {screen} from '@testing-library/react-native';

import {pressButton} from '@tests/support/actions';
import {TestPhone} from '@tests/support/TestPhone';

const HOURS = {open: '08:00', close: '20:00'};
const FILE = {uri: 'file:///draft/1', byteCount: 421_000};

// Phones hold drafts in this format. Never edit it: add a migration, and a new constant.
const VERSION_1_DRAFT = {
  version: 1,
  state: {
    draft: {
      stepIndex: 3,
      shop: {
        ownerName: 'Bisi Adeola',
        contactPhone: '08035550142',
        shopName: 'Adeola Pharmacy',
        shopType: 'pharmacy',
        registrationNo: 'RC1234567',
        address: {
          text: '14 Commercial Avenue, Yaba, Lagos',
          stateCode: 'LA',
          source: 'suggestion',
          position: {lat: 6.5, lon: 3.38},
        },
      },
      openingHours: {
        mon: HOURS,
        tue: HOURS,
        wed: HOURS,
        thu: HOURS,
        fri: HOURS,
        sat: null,
        sun: null,
      },
      evidence: {
        storefront_photo: {file: FILE},
        certificate: {file: FILE},
        video: {file: FILE, durationSeconds: 42},
      },
      storageConfirmed: true,
      deviceConfirmed: true,
    },
  },
};

it('submits a draft that was stored in format version 1', async () => {
  const phone = new TestPhone();
  const applicant = await phone.server.signIn();
  await phone.device.keyValueStorage.setItem(
    `application-draft/${applicant.session.userId}`,
    JSON.stringify(VERSION_1_DRAFT),
  );
  await phone.launchApp(applicant);

  await pressButton('Continue application');
  await pressButton('Submit');

  expect(screen.getByText('Submitted')).toBeOnTheScreen();
});
