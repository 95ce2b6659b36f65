import type {ReactNode} from 'react';
import {Controller, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {useBanksQuery} from '@/entities/wallet/model/walletQueries';
import type {Schemas} from '@/shared/api/apiTypes';
import {Banner, ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {FormTextField, NAME_INPUT} from '@/shared/ui/FormTextField';
import {PageHeading} from '@/shared/ui/Headings';
import {QueryPlaceholderScreen} from '@/shared/ui/QueryPlaceholder';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {SearchSelectField} from '@/shared/ui/SearchSelectField';

interface BankDetailsStepProps {
  header: ReactNode;
  form: UseFormReturn<Schemas['BankDetailsRequest']>;
  isSubmitting: boolean;
  onSubmit(details: Schemas['BankDetailsRequest']): void;
}

export function BankDetailsStep({
  header,
  form,
  isSubmitting,
  onSubmit,
}: BankDetailsStepProps): ReactNode {
  const {t} = useTranslation();
  const canWrite = useCanWrite({isOwnerOnly: true});
  const banksQuery = useBanksQuery();
  if (!banksQuery.data) {
    return <QueryPlaceholderScreen header={header} query={banksQuery} />;
  }
  const bankOptions = banksQuery.data.map(bank => ({
    value: bank.code,
    title: bank.name,
    subtitle: bank.legalName === bank.name ? undefined : bank.legalName,
  }));

  return (
    <ScreenContainer
      header={header}
      footer={
        <Button
          label={t('signIn.sendCode')}
          isDisabled={!canWrite}
          isBusy={isSubmitting}
          onPress={form.handleSubmit(onSubmit)}
        />
      }>
      <ScrollBody>
        <WriteBlockedBanner isOwnerOnly />
        <PageHeading title={t('settings.bank.heading')} />
        <Controller
          control={form.control}
          name="bankCode"
          render={({field, fieldState}) => (
            <SearchSelectField
              label={t('settings.bank.bank')}
              placeholder={t('settings.bank.bankPlaceholder')}
              options={bankOptions}
              value={field.value}
              error={fieldState.error?.message}
              onChange={bankCode => {
                field.onChange(bankCode ?? '');
                if (bankCode) {
                  form.setFocus('accountNumber');
                }
              }}
            />
          )}
        />
        <FormTextField
          form={form}
          name="accountNumber"
          nextName="accountName"
          label={t('settings.bank.number')}
          keyboardType="number-pad"
        />
        <FormTextField
          {...NAME_INPUT}
          form={form}
          name="accountName"
          label={t('settings.bank.name')}
          hint={t('settings.bank.nameHint')}
        />
        <ErrorBanner message={form.formState.errors.root?.message} />
        <Banner
          tone="primary"
          icon="shield-check-outline"
          title={t('settings.bank.codeTitle')}
          message={t('settings.bank.codeMessage')}
        />
      </ScrollBody>
    </ScreenContainer>
  );
}
