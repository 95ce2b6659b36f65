import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {BankAccountBadge} from '@/entities/wallet/ui/BankAccountBadge';
import type {Schemas} from '@/shared/api/apiTypes';
import {Banner} from '@/shared/ui/Banner';
import {ListCard} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {KeyValueRow} from '@/shared/ui/KeyValueRow';
import {ListRow} from '@/shared/ui/ListRow';

export function SavedAccount({
  account,
}: {
  account: Schemas['BankAccount'];
}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ListCard>
        <ListRow
          title={account.bankName}
          leading={<IconTile icon="bank-outline" tone="primary" />}
          trailing={<BankAccountBadge account={account} />}
        />
        <KeyValueRow
          label={t('settings.bank.number')}
          value={account.accountNumber}
        />
        <KeyValueRow
          label={t('settings.bank.name')}
          value={account.accountName}
        />
      </ListCard>
      {account.holderCheck === 'rejected' && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t('wallet.withdraw.rejectedTitle')}
          message={account.rejectionReason}
        />
      )}
      {account.holderCheck === 'pending' && !account.verified && (
        <Banner
          tone="warning"
          icon="clock-outline"
          title={t('wallet.withdraw.checkingTitle')}
          message={t('wallet.withdraw.checkingMessage')}
        />
      )}
    </>
  );
}
