import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {FormTextField} from '@/shared/ui/FormTextField';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Column} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

import {SIGN_IN_METHODS, useSignInForm} from '../model/useSignInForm';

const INPUT_BY_METHOD = {
  phone: {
    icon: 'phone-outline',
    keyboardType: 'phone-pad',
    autoComplete: 'tel',
  },
  email: {
    icon: 'email-outline',
    keyboardType: 'email-address',
    autoComplete: 'email',
  },
} as const;

export function SignInForm(): ReactNode {
  const {t} = useTranslation();
  const {form, method, isSubmitting, error, submitForm} = useSignInForm();

  return (
    <Column gap="lg">
      <SegmentedControl
        options={SIGN_IN_METHODS}
        value={method}
        getLabel={option => t(`signIn.${option}.tab`)}
        onChange={option => form.setValue('method', option)}
      />
      <FormTextField
        key={method}
        {...INPUT_BY_METHOD[method]}
        form={form}
        name={method}
        label={t(`signIn.${method}.label`)}
        autoCapitalize="none"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={error?.message} />
      <Button
        label={t('signIn.sendCode')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('signIn.newHere')}
      </Text>
    </Column>
  );
}
