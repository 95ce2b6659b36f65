import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {string, type StringSchema} from 'yup';

import {ApiError} from '@/shared/api/ApiError';
import {i18n} from '@/shared/i18n/i18n';

import {normalizePhoneNumber} from './phoneNumbers';

export const MAX_NAME_LENGTH = 80;

export function requireText(
  message: string,
  maxLength = MAX_NAME_LENGTH,
): StringSchema<string> {
  return string()
    .trim()
    .required(message)
    .max(maxLength, i18n.t('common.tooLong', {maxLength}));
}

export const phoneNumberSchema = string()
  .defined()
  .test(
    'phone',
    i18n.t('common.invalidPhone'),
    text => normalizePhoneNumber(text) !== null,
  );

/** Shows a refusal under the fields that it names, or else as the form's root error. */
export function showServerError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: Error,
): void {
  const isFieldName = (name: string): name is Path<Values> =>
    name in form.getValues();
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  const fieldNames = Object.keys(fieldErrors).filter(isFieldName);
  fieldNames.forEach(name => form.setError(name, {message: fieldErrors[name]}));
  if (fieldNames.length === 0) {
    form.setError('root', {message: error.message});
  }
}
