import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Logo} from '@/shared/assets/Logo';
import {Storefront} from '@/shared/assets/Storefront';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, sizes, spacing} from '@/shared/theme/tokens';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

import {SignInForm} from './SignInForm';

const COMPACT_WINDOW_HEIGHT = 720;

export function SignInScreen(): ReactNode {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <KeyboardAwareScrollView
        // Keeps the button below the field above the keyboard too.
        bottomOffset={sizes.control + spacing.xxl + spacing.lg}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled">
        <Column gap="md" style={styles.hero}>
          <Row gap="sm">
            <Logo size={30} />
            <Text variant="title" color="onHeader">
              {t('common.appName')}
            </Text>
          </Row>
          <Column align="center" justify="center" style={styles.content}>
            <Storefront width={isCompact ? 160 : 264} />
          </Column>
          <Text
            role="heading"
            variant="headline"
            color="onHeader"
            style={!isCompact && styles.largeHeadline}>
            {t('signIn.headline')}
          </Text>
          <Text color="onHeaderSecondary">{t('signIn.tagline')}</Text>
        </Column>
        <View
          style={[styles.panel, {paddingBottom: insets.bottom + spacing.xl}]}>
          <SignInForm />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.header},
    content: {flexGrow: 1},
    hero: {flexGrow: 1, padding: 20},
    largeHeadline: {fontSize: 32, lineHeight: 38},
    panel: {
      paddingHorizontal: 20,
      paddingTop: spacing.xl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.card,
    },
  });
