import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatAmountInput, formatMoney, parseAmount} from '@/shared/lib/money';
import {typography} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {FormTextField} from '@/shared/ui/FormTextField';
import {PageHeading, SectionHeading} from '@/shared/ui/Headings';
import {KeyValueRow} from '@/shared/ui/KeyValueRow';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Text} from '@/shared/ui/Text';

import {createWithdrawalSchema} from '../model/withdrawalSchema';
import {PayeeCard} from './PayeeCard';

const AMOUNT_INPUT_STYLE = {...typography.headline, minHeight: 68};

interface AmountStepProps {
  header: ReactNode;
  wallet: Schemas['Wallet'];
  account: Schemas['BankAccount'];
  onReview(amount: number): void;
}

export function AmountStep({
  header,
  wallet,
  account,
  onReview,
}: AmountStepProps): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'wallet.withdraw'});
  const canWrite = useCanWrite();
  const form = useForm({
    resolver: yupResolver(createWithdrawalSchema(wallet)),
    defaultValues: {amount: ''},
  });
  const amount =
    parseAmount(useWatch({control: form.control, name: 'amount'})) ?? 0;

  return (
    <ScreenContainer
      header={header}
      footer={
        <Button
          label={t('review')}
          isDisabled={!canWrite}
          onPress={form.handleSubmit(() => onReview(amount))}
        />
      }>
      <ScrollBody>
        <WriteBlockedBanner />
        <PageHeading title={t('heading')} />
        <FormTextField
          form={form}
          name="amount"
          label={t('amount')}
          isLabelHidden
          hint={t('hint', {
            available: formatMoney(wallet.available),
            minimum: formatMoney(wallet.minimumWithdrawal),
          })}
          leading={<Text variant="headline">₦</Text>}
          trailing={
            <Chip
              label={t('all')}
              onPress={() =>
                form.setValue('amount', formatAmountInput(wallet.available), {
                  shouldValidate: true,
                })
              }
            />
          }
          autoFocus
          keyboardType="decimal-pad"
          style={AMOUNT_INPUT_STYLE}
        />
        <SectionHeading title={t('to')} />
        <PayeeCard account={account} />
        <ListCard>
          <KeyValueRow
            label={t('afterwards')}
            value={
              amount <= wallet.available
                ? formatMoney(wallet.available - amount)
                : '–'
            }
          />
        </ListCard>
      </ScrollBody>
    </ScreenContainer>
  );
}
