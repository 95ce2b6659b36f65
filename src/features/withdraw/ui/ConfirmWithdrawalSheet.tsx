import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {requestWithdrawal} from '@/entities/wallet/api/walletApi';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatMoney} from '@/shared/lib/money';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {useToast} from '@/shared/ui/useToast';

import {PayeeCard} from './PayeeCard';

interface ConfirmWithdrawalSheetProps {
  request: Schemas['NewWithdrawalRequest'];
  account: Schemas['BankAccount'];
  onClose(): void;
}

export function ConfirmWithdrawalSheet({
  request,
  account,
  onClose,
}: ConfirmWithdrawalSheetProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const withdrawal = useMutation({
    mutationFn: () => requestWithdrawal(request),
    meta: {invalidates: ['wallet']},
    onSuccess() {
      showToast({title: t('wallet.withdraw.requested')});
      navigation.navigate(
        'Station',
        {screen: 'Wallet', params: {section: 'withdrawals'}},
        {pop: true},
      );
    },
  });

  return (
    <ConfirmSheet
      title={t('wallet.withdraw.confirmTitle', {
        amount: formatMoney(request.amount),
      })}
      message={t(
        account.holderCheck === 'confirmed'
          ? 'wallet.withdraw.confirmMessage'
          : 'wallet.withdraw.firstTimeMessage',
      )}
      confirmButton={{
        label: t('wallet.withdraw.confirm'),
        isBusy: withdrawal.isPending,
        onPress: withdrawal.mutate,
      }}
      cancelLabel={t('common.cancel')}
      error={withdrawal.error}
      onClose={onClose}>
      <PayeeCard account={account} />
    </ConfirmSheet>
  );
}
