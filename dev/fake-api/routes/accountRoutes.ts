import {hasEnoughOpenDays} from '@/entities/station/model/openingHours';
import {createRequestId} from '@/shared/lib/createRequestId';

import {OneTimeCodes} from '../codes';
import type {FakeDatabase, StationRow, UserRow} from '../FakeDatabase';
import type {Handlers} from '../FakeRequest';
import {parsePhoneField, refuse, refuseField} from '../refusals';
import {isPending} from './applicationRoutes';

export function createAccountRoutes(database: FakeDatabase) {
  const signInCodes = new OneTimeCodes(database, 'sign in');
  const staffCodes = new OneTimeCodes(database, 'join the staff of a station');

  function listOperators(station: StationRow): UserRow[] {
    return [...database.usersByIdentifier.values()].filter(
      user => user.station === station,
    );
  }

  return {
    'GET /health': () => {},

    'POST /auth/request-code': ({body}) =>
      signInCodes.sendCode(parseIdentifier(body.identifier)),

    'POST /auth/verify'({body}) {
      const identifier = parseIdentifier(body.identifier);
      const token = `${body.requestId ?? createRequestId()}:${body.code}`;
      if (!database.usersByToken.has(token)) {
        signInCodes.verifyCode(identifier, body.code);
      }
      const user = database.getOrCreateUser(identifier);
      database.usersByToken.set(token, user);
      return {userId: user.profile.id, token};
    },

    'POST /auth/sign-out'({caller}) {
      database.usersByToken.delete(caller.token);
    },

    'GET /me': ({caller: {user}}) => ({
      user: user.profile,
      station: user.station?.profile ?? null,
    }),

    'PUT /station/opening-hours'({caller, body}) {
      caller.requireOwner();
      if (!hasEnoughOpenDays(body)) {
        refuse('invalid_input', {message: 'Open at least 5 days a week.'});
      }
      return Object.assign(caller.station.profile, {openingHours: body});
    },

    'GET /staff': ({caller}) =>
      listOperators(caller.station).map(user => user.profile),

    'POST /staff/request-code'({caller, body}) {
      caller.requireOwner();
      const user = database.getOrCreateUser(
        parsePhoneField('phone', body.phone),
      );
      return user.station || isPending(user.application)
        ? refuse('staff_unavailable')
        : staffCodes.sendCode(user.profile.phone);
    },

    'POST /staff'({caller, body}) {
      caller.requireOwner();
      const user = database.getOrCreateUser(
        parsePhoneField('phone', body.phone),
      );
      if (user.station !== caller.station) {
        staffCodes.verifyCode(user.profile.phone, body.code);
        user.station = caller.station;
        Object.assign(user.profile, {role: 'staff', displayName: body.name});
      }
      return user.profile;
    },

    'DELETE /staff/{id}'({caller, id}) {
      caller.requireOwner();
      const staff = listOperators(caller.station).filter(
        user => user.profile.role === 'staff',
      );
      const member =
        staff.find(user => user.profile.id === id) ?? refuse('staff_not_found');
      member.station = undefined;
      for (const [token, user] of database.usersByToken) {
        if (user === member) {
          database.usersByToken.delete(token);
        }
      }
    },
  } satisfies Partial<Handlers>;
}

function parseIdentifier(text: string): string {
  if (!text.includes('@')) {
    return parsePhoneField('identifier', text);
  }
  const email = text.trim().toLowerCase();
  return /^[!-~]+$/.test(email)
    ? email
    : refuseField(
        'identifier',
        'Enter the e-mail address without accented letters.',
      );
}
