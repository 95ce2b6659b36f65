import type {ReactNode} from 'react';

import {describeBankDetails} from '@/entities/wallet/model/bankDetails';
import {BankAccountBadge} from '@/entities/wallet/ui/BankAccountBadge';
import type {Schemas} from '@/shared/api/apiTypes';
import {ListCard} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

export function PayeeCard({
  account,
}: {
  account: Schemas['BankAccount'];
}): ReactNode {
  return (
    <ListCard>
      <ListRow
        title={account.accountName}
        subtitle={describeBankDetails(account)}
        leading={<IconTile icon="bank-outline" tone="primary" />}
        trailing={<BankAccountBadge account={account} />}
      />
    </ListCard>
  );
}
