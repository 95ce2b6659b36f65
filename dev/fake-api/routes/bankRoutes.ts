import type {Schemas} from '@/shared/api/apiTypes';
import {createRequestId} from '@/shared/lib/createRequestId';

import {OneTimeCodes} from '../codes';
import type {FakeDatabase} from '../FakeDatabase';
import type {Handlers} from '../FakeRequest';
import {refuse, refuseField} from '../refusals';

const BANKS: Schemas['Bank'][] = [
  {code: '044', name: 'Access Bank', legalName: 'Access Bank Plc'},
  {code: '011', name: 'First Bank', legalName: 'First Bank Nigeria Limited'},
  {code: '058', name: 'GTBank', legalName: 'Guaranty Trust Bank Plc'},
];

export function createBankRoutes(database: FakeDatabase) {
  const codes = new OneTimeCodes(database, 'change your bank account');

  return {
    'GET /banks': () => BANKS,

    'GET /bank-account': ({caller}) =>
      caller.station.bankAccount ?? refuse('bank_account_not_found'),

    'POST /bank-account/request-code'({caller, body}) {
      caller.requireOwner();
      validateBankDetails(body);
      return codes.sendCode(caller.user.profile.authSubject);
    },

    'PUT /bank-account'({caller, body: {code, ...details}}) {
      caller.requireOwner();
      const {station, user} = caller;
      const bank = validateBankDetails(details);
      const saved = station.bankAccount;
      if (
        saved &&
        JSON.stringify({...saved, ...details}) === JSON.stringify(saved)
      ) {
        return saved;
      }
      codes.verifyCode(user.profile.authSubject, code);
      const approvedNames = [station.profile.name, user.profile.displayName];
      station.bankAccount = {
        ...details,
        id: createRequestId(),
        bankName: bank.name,
        verified: approvedNames.some(name =>
          details.accountName.toLowerCase().startsWith(name.toLowerCase()),
        ),
        holderCheck: 'pending',
        rejectionReason: '',
      };
      return station.bankAccount;
    },
  } satisfies Partial<Handlers>;
}

function validateBankDetails({
  bankCode,
  accountNumber,
}: Schemas['BankDetailsRequest']): Schemas['Bank'] {
  const bank =
    BANKS.find(({code}) => code === bankCode) ??
    refuseField('bankCode', 'Pick a bank from the list.');
  // NUBAN: these weights make the digits of the bank code and account number sum to a multiple of 10.
  const weightedSum = [...'3733733733731'].reduce(
    (sum, weight, index) =>
      sum + Number(weight) * Number((bankCode + accountNumber)[index]),
    0,
  );
  return weightedSum % 10 === 0
    ? bank
    : refuseField(
        'accountNumber',
        `This is not an account number of ${bank.name}. Check the digits.`,
      );
}
