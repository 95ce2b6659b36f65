import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Logo} from '@/shared/assets/Logo';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {sizes, spacing} from '@/shared/theme/tokens';

import {IconButton} from './IconButton';
import {Row} from './Stack';
import {Text} from './Text';

type LeadingControl = 'back' | 'close' | 'menu' | 'logo';

interface ScreenHeaderProps {
  title: string;
  leading?: LeadingControl;
  trailing?: ReactNode;
  /** Replaces going back as the action of the `close` control. */
  onClose?(): void;
}

/** `children` extend the header below its title. */
export function ScreenHeader({
  title,
  leading = 'back',
  trailing,
  onClose,
  children,
}: PropsWithChildren<ScreenHeaderProps>): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={{paddingTop: insets.top, backgroundColor: colors.header}}>
      <Row style={styles.bar}>
        <HeaderControl kind={leading} onClose={onClose} />
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children ? <View style={styles.extension}>{children}</View> : null}
    </View>
  );
}

export function HeaderNote({text}: {text: string}): ReactNode {
  return (
    <Text variant="caption" color="onHeaderSecondary" style={styles.note}>
      {text}
    </Text>
  );
}

function HeaderControl({
  kind,
  onClose,
}: {
  kind: LeadingControl;
  onClose?(): void;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  switch (kind) {
    case 'back':
      return (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color="onHeader"
          onPress={navigation.goBack}
        />
      );
    case 'close':
      return (
        <IconButton
          icon="close"
          label={t('common.close')}
          color="onHeader"
          onPress={onClose ?? navigation.goBack}
        />
      );
    case 'menu':
      return (
        <IconButton
          icon="menu"
          label={t('common.openMenu')}
          color="onHeader"
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      );
    case 'logo':
      return (
        <View style={styles.logo}>
          <Logo size={26} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  bar: {minHeight: sizes.header, gap: 0, paddingHorizontal: spacing.xs},
  title: {flex: 1},
  note: {marginRight: spacing.md},
  logo: {width: sizes.touchTarget, alignItems: 'center'},
  extension: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
