import type {Schemas} from '@/shared/api/apiTypes';

import {expect, test} from '../support/fixtures';
import {getRefusal} from './getRefusal';

const HOURS = {open: '08:00', close: '20:00'};
const APPLICATION: Schemas['ApplicationRequest'] = {
  ownerName: 'Bisi Adeola',
  contactPhone: '08035550142',
  shopName: 'Adeola Pharmacy',
  shopType: 'pharmacy',
  address: '14 Commercial Avenue, Yaba, Lagos',
  stateCode: 'LA',
  lat: 6.5,
  lon: 3.38,
  openingHours: {
    mon: HOURS,
    tue: HOURS,
    wed: HOURS,
    thu: HOURS,
    fri: HOURS,
    sat: null,
    sun: null,
  },
  registrationNo: 'RC1234567',
  storageConfirmed: true,
  deviceConfirmed: true,
  storefrontPhotoPath: null,
  certificatePath: null,
  videoPath: null,
};

test('a new user has no application', async ({server}) => {
  const applicant = await server.signIn();

  expect(await getRefusal(applicant.callApi('GET /application'))).toBe(
    '404 application_not_found',
  );
});

test('a saved application is a draft', async ({server}) => {
  const applicant = await server.signIn();

  await applicant.callApi('PUT /application', {body: APPLICATION});

  expect(await applicant.callApi('GET /application')).toMatchObject({
    ...APPLICATION,
    status: 'draft',
  });
});

test('an application without files cannot be submitted', async ({server}) => {
  const applicant = await server.signIn();
  await applicant.callApi('PUT /application', {body: APPLICATION});

  expect(await getRefusal(applicant.callApi('POST /application/submit'))).toBe(
    '400 invalid_input',
  );
});

test('an unknown upload is refused', async ({server}) => {
  const applicant = await server.signIn();
  const body = {...APPLICATION, videoPath: `/uploads/${crypto.randomUUID()}`};

  expect(await getRefusal(applicant.callApi('PUT /application', {body}))).toBe(
    '404 upload_not_found',
  );
});

test('an operator cannot apply', async ({station}) => {
  expect(
    await getRefusal(station.callApi('PUT /application', {body: APPLICATION})),
  ).toBe('409 already_operator');
});

test('a suggestion keeps the street', async ({station}) => {
  const [place] = await station.callApi('GET /places/suggest', {
    query: {q: '14 Commercial Avenue, Yab'},
  });

  expect(place).toMatchObject({
    address: '14 Commercial Avenue, Yaba, Lagos',
    title: '14 Commercial Avenue, Yaba',
    stateCode: 'LA',
  });
});
