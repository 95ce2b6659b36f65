import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useEarningChartQuery} from '@/entities/wallet/model/walletQueries';
import {formatDate} from '@/shared/lib/dates';
import {formatMoney} from '@/shared/lib/money';
import type {Period} from '@/shared/lib/periods';
import {joinDetails} from '@/shared/lib/text';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

const AXIS_BY_PERIOD = {
  day: {dateFormat: 'HH:mm', barsPerLabel: 2, gap: 'sm'},
  week: {dateFormat: 'ddd', barsPerLabel: 1, gap: 'sm'},
  month: {dateFormat: 'D MMM', barsPerLabel: 8, gap: 'xxs'},
  year: {dateFormat: 'MMM', barsPerLabel: 2, gap: 'xs'},
} as const;

export function EarningChart({period}: {period: Period}): ReactNode {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {data: bars, dataUpdatedAt, isFetching} = useEarningChartQuery(period);
  const {dateFormat, barsPerLabel, gap} = AXIS_BY_PERIOD[period];
  const amounts = bars?.map(bar => bar.amount) ?? [];
  const maxAmount = Math.max(1, ...amounts);
  const currentBar = bars
    ?.filter(bar => Date.parse(bar.startsAt) <= dataUpdatedAt)
    .at(-1);

  // The list below says why nothing has loaded.
  if (!bars && !isFetching) {
    return null;
  }
  return (
    <>
      <Row wrap justify="space-between">
        <Text color="textSecondary">{t(`wallet.periodTitle.${period}`)}</Text>
        <Text variant="rowTitle">
          {bars
            ? formatMoney(amounts.reduce((sum, amount) => sum + amount, 0))
            : '–'}
        </Text>
      </Row>
      <Row gap={gap} align="flex-end" style={styles.chart}>
        {bars?.map((bar, index) => {
          const label = formatDate(bar.startsAt, dateFormat);
          const height = Math.max(
            (bar.amount / maxAmount) * MAX_BAR_HEIGHT,
            MIN_BAR_HEIGHT,
          );
          return (
            <Column
              key={bar.startsAt}
              fill
              align="center"
              accessible
              role="img"
              aria-label={joinDetails(label, formatMoney(bar.amount))}>
              <View
                style={[
                  styles.bar,
                  bar === currentBar && styles.currentBar,
                  {height},
                ]}
              />
              {index % barsPerLabel === Math.floor((barsPerLabel - 1) / 2) && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  allowFontScaling={false}
                  style={styles.label}>
                  {label}
                </Text>
              )}
            </Column>
          );
        })}
      </Row>
    </>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    chart: {height: MAX_BAR_HEIGHT, marginBottom: 20},
    bar: {
      alignSelf: 'stretch',
      borderRadius: 6,
      backgroundColor: colors.primaryMuted,
    },
    currentBar: {backgroundColor: colors.primary},
    label: {position: 'absolute', bottom: -22, minWidth: 56},
  });
