import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import {Badge} from '@/shared/ui/Badge';

export function BankAccountBadge({
  account,
}: {
  account: Schemas['BankAccount'];
}): ReactNode {
  const {t} = useTranslation();
  if (account.verified) {
    return <Badge label={t('wallet.accountStatus.verified')} tone="primary" />;
  }
  if (account.holderCheck === 'rejected') {
    return <Badge label={t('wallet.accountStatus.rejected')} tone="error" />;
  }
  return <Badge label={t('wallet.accountStatus.checking')} tone="warning" />;
}
