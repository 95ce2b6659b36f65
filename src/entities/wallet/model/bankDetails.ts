import type {Schemas} from '@/shared/api/apiTypes';
import {maskNumber} from '@/shared/lib/text';

export function describeBankDetails({
  bankName,
  accountNumber,
}: Schemas['BankAccount'] | Schemas['Withdrawal']): string {
  return `${bankName} ${maskNumber(accountNumber)}`;
}
