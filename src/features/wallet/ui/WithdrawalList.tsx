import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {describeBankDetails} from '@/entities/wallet/model/bankDetails';
import {useWithdrawalsQuery} from '@/entities/wallet/model/walletQueries';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatDay} from '@/shared/lib/dates';
import {formatMoney} from '@/shared/lib/money';
import {joinDetails} from '@/shared/lib/text';
import {Badge} from '@/shared/ui/Badge';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {ListHeader, PagedList} from '@/shared/ui/PagedList';
import {StateMessage} from '@/shared/ui/StateMessage';

const TONE_BY_STATE = {
  requested: 'warning',
  processing: 'info',
  paid: 'primary',
  failed: 'error',
} as const;

/** `children` scroll above the list. */
export function WithdrawalList({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  return (
    <PagedList
      query={useWithdrawalsQuery()}
      renderRow={withdrawal => <WithdrawalRow withdrawal={withdrawal} />}
      header={<ListHeader>{children}</ListHeader>}
      emptyState={
        <StateMessage
          title={t('wallet.noWithdrawalsTitle')}
          message={t('wallet.noWithdrawalsMessage')}
        />
      }
    />
  );
}

function WithdrawalRow({
  withdrawal,
}: {
  withdrawal: Schemas['Withdrawal'];
}): ReactNode {
  const {t} = useTranslation();
  const {state} = withdrawal;
  return (
    <ListRow
      title={formatMoney(withdrawal.amount)}
      subtitle={joinDetails(
        formatDay(withdrawal.requestedAt),
        withdrawal.failureReason || describeBankDetails(withdrawal),
      )}
      leading={
        <IconTile
          icon={state === 'failed' ? 'bank-remove' : 'bank-outline'}
          tone={TONE_BY_STATE[state]}
        />
      }
      trailing={
        <Badge
          label={t(`wallet.withdrawalState.${state}`)}
          tone={TONE_BY_STATE[state]}
        />
      }
    />
  );
}
