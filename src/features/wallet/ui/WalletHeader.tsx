import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {useWalletQuery} from '@/entities/wallet/model/walletQueries';
import {BalanceHeadline} from '@/entities/wallet/ui/BalanceHeadline';
import {formatMoney} from '@/shared/lib/money';
import {Button} from '@/shared/ui/Button';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

const TOTAL_NAMES = ['pending', 'lifetime'] as const;

export function WalletHeader(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const {data: wallet} = useWalletQuery();

  return (
    <ScreenHeader title={t('wallet.title')} leading="menu">
      <Row>
        <BalanceHeadline amount={wallet?.available} />
        <Button
          label={t('wallet.withdraw.title')}
          tone="accent"
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('Withdraw')}
        />
      </Row>
      <Row wrap>
        {TOTAL_NAMES.map(name => (
          <Column key={name} accessible style={{minWidth: '47%'}}>
            <Text variant="caption" color="onHeaderSecondary">
              {t(`wallet.${name}`)}
            </Text>
            <Text variant="title" color="onHeader">
              {wallet ? formatMoney(wallet[name]) : '–'}
            </Text>
          </Column>
        ))}
      </Row>
    </ScreenHeader>
  );
}
