import {object, type InferType} from 'yup';

import {i18n} from '@/shared/i18n/i18n';
import {phoneNumberSchema, requireText} from '@/shared/lib/formRules';

export const staffMemberSchema = object({
  name: requireText(i18n.t('settings.staff.nameRequired')),
  phone: phoneNumberSchema,
});

export type StaffMemberValues = InferType<typeof staffMemberSchema>;
