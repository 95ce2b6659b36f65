import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUser} from '@/entities/session/model/profile';
import {
  changeBankAccount,
  requestBankAccountCode,
} from '@/entities/wallet/api/walletApi';
import type {Schemas} from '@/shared/api/apiTypes';
import {showServerError} from '@/shared/lib/formRules';
import {LeaveGuard} from '@/shared/ui/LeaveGuard';
import {OneTimeCodeScreen} from '@/shared/ui/OneTimeCodeScreen';
import {useToast} from '@/shared/ui/useToast';

import {bankDetailsSchema} from '../model/bankDetailsSchema';
import {BankDetailsStep} from './BankDetailsStep';

export function BankAccountChange({header}: {header: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const owner = useUser();
  const showToast = useToast();
  const form = useForm<Schemas['BankDetailsRequest']>({
    resolver: yupResolver(bankDetailsSchema),
    defaultValues: {bankCode: '', accountNumber: '', accountName: ''},
  });
  const codeRequest = useMutation({
    mutationFn: requestBankAccountCode,
    onError: error => showServerError(form, error),
  });
  const change = useMutation({
    mutationFn: changeBankAccount,
    meta: {invalidates: ['wallet']},
    onSuccess: () => showToast({title: t('settings.bank.saved')}),
  });

  return (
    <>
      {codeRequest.isSuccess ? (
        <OneTimeCodeScreen
          title={t('settings.bank.title')}
          recipient={owner.authSubject}
          cooldownSeconds={codeRequest.data.cooldownSeconds}
          editLabel={t('settings.editDetails')}
          onEdit={codeRequest.reset}
          requestCode={() => requestBankAccountCode(codeRequest.variables)}
          submitCode={code =>
            change.mutateAsync({...codeRequest.variables, code})
          }
        />
      ) : (
        <BankDetailsStep
          header={header}
          form={form}
          isSubmitting={codeRequest.isPending}
          onSubmit={details => codeRequest.mutate(details)}
        />
      )}
      <LeaveGuard
        hasUnsavedInput={form.formState.isDirty}
        isSaved={change.isSuccess}
        onStepBack={codeRequest.isSuccess ? codeRequest.reset : undefined}
      />
    </>
  );
}
