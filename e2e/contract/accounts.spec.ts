import {
  BANK_DETAILS,
  generatePhoneNumber,
  getOtherCode,
} from '@tests/support/TestServer';

import {expect, test} from '../support/fixtures';
import {getRefusal} from './getRefusal';

test('a new user has no station', async ({server}) => {
  const user = await server.signIn();

  expect(await user.callApi('GET /me')).toEqual({
    user: {
      id: user.session.userId,
      authSubject: user.identifier,
      displayName: '',
      phone: user.identifier,
      role: 'owner',
    },
    station: null,
  });
});

for (const identifier of ['0912000000', 'bisi@exámple.com']) {
  test(`the identifier ${identifier} is refused`, async ({server}) => {
    expect(
      await getRefusal(
        server.callApi('POST /auth/request-code', {body: {identifier}}),
      ),
    ).toBe('400 invalid_input identifier');
  });
}

test('the fifth wrong sign-in code uses the code up', async ({server}) => {
  const identifier = generatePhoneNumber();
  await server.callApi('POST /auth/request-code', {body: {identifier}});
  const correctCode = await server.readCode(identifier);

  const refusals = [];
  for (const code of [
    ...Array(5).fill(getOtherCode(correctCode)),
    correctCode,
  ]) {
    refusals.push(
      await getRefusal(
        server.callApi('POST /auth/verify', {body: {identifier, code}}),
      ),
    );
  }

  expect(refusals).toEqual([
    ...Array(4).fill('400 wrong_code'),
    ...Array(2).fill('400 too_many_attempts'),
  ]);
});

test('signing out revokes the token', async ({station}) => {
  await station.callApi('POST /auth/sign-out');

  expect(await getRefusal(station.callApi('GET /me'))).toBe(
    '401 not_authenticated',
  );
});

test('an applicant cannot reach the counter', async ({server}) => {
  const applicant = await server.signIn();

  expect(await getRefusal(applicant.callApi('GET /parcels'))).toBe(
    '403 station_required',
  );
});

test('an inactive station reads but does not write', async ({station}) => {
  await station.deactivate();

  expect(await getRefusal(station.callApi('GET /parcels'))).toBe('accepted');
  expect(await getRefusal(station.bookParcel())).toBe('403 station_inactive');
});

test('staff are listed after the owner', async ({station}) => {
  await station.addStaffMember('Ada Obi');

  expect(await station.callApi('GET /staff')).toMatchObject([
    {displayName: 'Bisi Adeola', role: 'owner'},
    {displayName: 'Ada Obi', role: 'staff'},
  ]);
});

test('staff cannot change the bank account', async ({station}) => {
  const staffMember = await station.addStaffMember();

  expect(
    await getRefusal(
      staffMember.callApi('POST /bank-account/request-code', {
        body: BANK_DETAILS,
      }),
    ),
  ).toBe('403 owner_required');
});

test('another station’s owner cannot be added as staff', async ({
  server,
  station,
}) => {
  const {identifier: phone} = await server.createStation();

  expect(
    await getRefusal(
      station.callApi('POST /staff/request-code', {body: {phone}}),
    ),
  ).toBe('409 staff_unavailable');
});

test('removed staff lose their token', async ({station}) => {
  const staffMember = await station.addStaffMember();

  await station.callApi('DELETE /staff/{id}', {id: staffMember.session.userId});

  expect(await getRefusal(staffMember.callApi('GET /me'))).toBe(
    '401 not_authenticated',
  );
});
