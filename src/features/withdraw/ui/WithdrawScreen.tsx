import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useBankAccountQuery,
  useWalletQuery,
} from '@/entities/wallet/model/walletQueries';
import type {Schemas} from '@/shared/api/apiTypes';
import {createRequestId} from '@/shared/lib/createRequestId';
import {QueryPlaceholderScreen} from '@/shared/ui/QueryPlaceholder';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';

import {AmountStep} from './AmountStep';
import {ConfirmWithdrawalSheet} from './ConfirmWithdrawalSheet';
import {WithdrawalBlocked} from './WithdrawalBlocked';

export function WithdrawScreen(): ReactNode {
  const {t} = useTranslation();
  const walletQuery = useWalletQuery();
  const accountQuery = useBankAccountQuery();
  const [request, setRequest] = useState<
    Schemas['NewWithdrawalRequest'] | null
  >(null);
  const wallet = walletQuery.data;
  const account = accountQuery.data;
  const header = <ScreenHeader title={t('wallet.withdraw.title')} />;

  if (wallet === undefined || account === undefined) {
    return (
      <QueryPlaceholderScreen
        header={header}
        query={wallet ? accountQuery : walletQuery}
      />
    );
  }
  // The wallet can list this screen's own withdrawal before its response arrives.
  const otherWithdrawal =
    wallet.openWithdrawal?.id === request?.id ? null : wallet.openWithdrawal;
  if (otherWithdrawal || !account?.verified) {
    return (
      <WithdrawalBlocked
        header={header}
        account={account}
        openWithdrawal={otherWithdrawal}
      />
    );
  }
  return (
    <>
      <AmountStep
        header={header}
        wallet={wallet}
        account={account}
        onReview={amount => setRequest({id: createRequestId(), amount})}
      />
      {request && (
        <ConfirmWithdrawalSheet
          request={request}
          account={account}
          onClose={() => setRequest(null)}
        />
      )}
    </>
  );
}
