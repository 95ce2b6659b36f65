import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DisplayAmount} from '@/shared/ui/DisplayAmount';
import {Column} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

/** The available balance, for a screen's header. */
export function BalanceHeadline({
  amount,
  children,
}: PropsWithChildren<{amount: number | undefined}>): ReactNode {
  const {t} = useTranslation();
  return (
    <Column fill>
      <Text variant="overline" color="onHeaderSecondary">
        {t('wallet.available')}
      </Text>
      <DisplayAmount amount={amount} color="onHeader" />
      {children}
    </Column>
  );
}
