import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useStation, useUser} from '@/entities/session/model/profile';
import {Logo} from '@/shared/assets/Logo';
import {joinDetails} from '@/shared/lib/text';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, sizes, spacing} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Column} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const MENU_ITEMS = [
  {routeName: 'Home', icon: 'home-outline', titleKey: 'home.title'},
  {routeName: 'Shelves', icon: 'bookshelf', titleKey: 'parcel.shelves.title'},
  {routeName: 'Wallet', icon: 'wallet-outline', titleKey: 'wallet.title'},
  {
    routeName: 'DaySummary',
    icon: 'clipboard-text-outline',
    titleKey: 'daySummary.title',
  },
  {
    routeName: 'Onboarding',
    icon: 'school-outline',
    titleKey: 'onboarding.title',
  },
  {routeName: 'Settings', icon: 'cog-outline', titleKey: 'settings.title'},
] as const;

export function StationDrawerMenu({
  state,
  navigation,
  version,
}: DrawerContentComponentProps & {version: string}): ReactNode {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';
  const station = useStation();
  const user = useUser();

  return (
    <Column fill aria-hidden={isClosed}>
      <Column
        gap="xs"
        style={[styles.header, {paddingTop: insets.top + spacing.xl}]}>
        <Logo size={44} />
        <Text
          variant="headline"
          color="onHeader"
          numberOfLines={2}
          style={styles.stationName}>
          {station.name}
        </Text>
        <Text color="onHeaderSecondary" numberOfLines={2}>
          {joinDetails(user.displayName, t(`station.role.${user.role}`))}
        </Text>
      </Column>
      <ScrollView role="menu" contentContainerStyle={styles.menu}>
        {MENU_ITEMS.map(({routeName, icon, titleKey}) => {
          const isCurrent = state.routeNames[state.index] === routeName;
          return (
            <Touchable
              key={routeName}
              role="menuitem"
              aria-label={t(titleKey)}
              aria-selected={isCurrent}
              style={[styles.item, isCurrent && styles.currentItem]}
              onPress={() =>
                isCurrent
                  ? navigation.closeDrawer()
                  : navigation.navigate(routeName)
              }>
              <Icon
                name={icon}
                color={isCurrent ? 'primary' : 'textSecondary'}
              />
              <Text
                variant="rowTitle"
                color={isCurrent ? 'primary' : 'textPrimary'}>
                {t(titleKey)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <Text
        variant="caption"
        color="textSecondary"
        style={[styles.version, {marginBottom: insets.bottom}]}>
        {t('common.appName')} {version}
      </Text>
    </Column>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    header: {padding: 20, backgroundColor: colors.header},
    stationName: {marginTop: spacing.sm},
    menu: {gap: spacing.xs, padding: spacing.md},
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.control,
    },
    currentItem: {backgroundColor: colors.primaryContainer},
    version: {paddingHorizontal: 28, paddingVertical: spacing.lg},
  });
