import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  useOrderCountsQuery,
  type OrderTab,
} from '@/entities/parcel/model/parcelQueries';
import type {Period} from '@/shared/lib/periods';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {spacing} from '@/shared/theme/tokens';
import {CardSegment} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const TABS = [
  {tab: 'in_progress', countName: 'inProgress'},
  {tab: 'completed', countName: 'completed'},
  {tab: 'cancelled', countName: 'cancelled'},
] as const;

interface OrderTabsProps {
  period: Period;
  selectedTab: OrderTab;
  onSelect(tab: OrderTab): void;
}

export function OrderTabs({
  period,
  selectedTab,
  onSelect,
}: OrderTabsProps): ReactNode {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {data: counts} = useOrderCountsQuery(period);

  return (
    <CardSegment isFirst isLast={false}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({tab, countName}) => {
          const isSelected = tab === selectedTab;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              style={[styles.tab, isSelected && styles.selected]}
              onPress={() => onSelect(tab)}>
              <Text variant="headline" color={color} style={styles.count}>
                {counts?.[countName] ?? '–'}
              </Text>
              <Text variant="captionMedium" color={color} align="center">
                {t(`home.tab.${tab}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </CardSegment>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    tabs: {flexDirection: 'row'},
    tab: {
      flex: 1,
      alignItems: 'center',
      paddingTop: spacing.md,
      paddingBottom: 6,
      borderBottomWidth: 3,
      borderColor: 'transparent',
    },
    selected: {borderColor: colors.primary},
    count: {fontSize: 20, lineHeight: 24},
  });
