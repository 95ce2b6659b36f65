import {object, string} from 'yup';

import {i18n} from '@/shared/i18n/i18n';
import {requireText} from '@/shared/lib/formRules';

const MAX_ACCOUNT_NAME_LENGTH = 100;

export const bankDetailsSchema = object({
  bankCode: string().required(i18n.t('settings.bank.bankRequired')),
  accountNumber: string()
    .defined()
    .transform((text: string) => text.replace(/[\s-]/g, ''))
    .matches(/^\d{10}$/, i18n.t('settings.bank.invalidNumber')),
  accountName: requireText(
    i18n.t('settings.bank.nameRequired'),
    MAX_ACCOUNT_NAME_LENGTH,
  ),
});
