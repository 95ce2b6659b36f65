import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useWalletQuery} from '@/entities/wallet/model/walletQueries';
import {BalanceHeadline} from '@/entities/wallet/ui/BalanceHeadline';
import {formatMoney} from '@/shared/lib/money';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, spacing} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

export function HomeBalance(): ReactNode {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const {data: wallet} = useWalletQuery();

  return (
    <Row style={styles.container}>
      <BalanceHeadline amount={wallet?.available}>
        <Text variant="caption" color="onHeaderSecondary">
          {wallet
            ? t('home.pending', {amount: formatMoney(wallet.pending)})
            : ' '}
        </Text>
      </BalanceHeadline>
      <Touchable
        aria-label={t('wallet.title')}
        hitSlop={spacing.xs}
        style={styles.walletButton}
        onPress={() => navigation.navigate('Station', {screen: 'Wallet'})}>
        <Text variant="labelBold" color="onHeader">
          {t('wallet.title')}
        </Text>
        <Icon name="chevron-right" size={20} color="onHeader" />
      </Touchable>
    </Row>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    container: {
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
      backgroundColor: colors.header,
    },
    walletButton: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 40,
      paddingLeft: 14,
      paddingRight: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.headerControl,
    },
  });
