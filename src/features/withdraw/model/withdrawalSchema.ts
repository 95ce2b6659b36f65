import {object, string, type ObjectSchema} from 'yup';

import type {Schemas} from '@/shared/api/apiTypes';
import {i18n} from '@/shared/i18n/i18n';
import {formatMoney, parseAmount} from '@/shared/lib/money';

export function createWithdrawalSchema(
  wallet: Schemas['Wallet'],
): ObjectSchema<{amount: string}> {
  return object({
    amount: string()
      .defined()
      .test('amount', (text, context) => {
        const message = findAmountError(parseAmount(text), wallet);
        return message ? context.createError({message}) : true;
      }),
  });
}

function findAmountError(
  amount: number | null,
  {available, minimumWithdrawal}: Schemas['Wallet'],
): string | undefined {
  if (amount === null) {
    return i18n.t('common.invalidAmount');
  }
  if (amount < minimumWithdrawal) {
    return i18n.t('wallet.withdraw.belowMinimum', {
      minimum: formatMoney(minimumWithdrawal),
    });
  }
  if (amount > available) {
    return i18n.t('wallet.withdraw.aboveBalance', {
      available: formatMoney(available),
    });
  }
}
