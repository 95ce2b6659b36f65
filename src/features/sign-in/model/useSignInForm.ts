import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {object, string, type InferType} from 'yup';

import {requestSignInCode} from '@/entities/session/api/sessionApi';
import {i18n} from '@/shared/i18n/i18n';
import {phoneNumberSchema} from '@/shared/lib/formRules';
import {normalizePhoneNumber} from '@/shared/lib/phoneNumbers';

export const SIGN_IN_METHODS = ['phone', 'email'] as const;

const emailSchema = string()
  .trim()
  .lowercase()
  .matches(/^\S+@\S+\.\S+$/, i18n.t('signIn.invalidEmail'));

const signInSchema = object({
  method: string().oneOf(SIGN_IN_METHODS).required(),
  phone: string()
    .defined()
    .when('method', {is: 'phone', then: () => phoneNumberSchema}),
  email: string()
    .defined()
    .when('method', {is: 'email', then: () => emailSchema}),
});

type SignInValues = InferType<typeof signInSchema>;

interface SignInForm {
  form: UseFormReturn<SignInValues>;
  method: SignInValues['method'];
  isSubmitting: boolean;
  error: Error | null;
  submitForm(): void;
}

export function useSignInForm(): SignInForm {
  const navigation = useNavigation();
  const form = useForm<SignInValues>({
    resolver: yupResolver(signInSchema),
    defaultValues: {method: 'phone', phone: '', email: ''},
    reValidateMode: 'onSubmit',
  });
  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: ({cooldownSeconds}, identifier) =>
      navigation.navigate('SignInCode', {identifier, cooldownSeconds}),
  });

  return {
    form,
    method: useWatch({control: form.control, name: 'method'}),
    isSubmitting: codeRequest.isPending,
    error: codeRequest.error,
    submitForm: form.handleSubmit(values => {
      const identifier = values[values.method];
      codeRequest.mutate(normalizePhoneNumber(identifier) ?? identifier);
    }),
  };
}
