import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {spacing} from '@/shared/theme/tokens';

interface ScreenContainerProps {
  header: ReactNode;
  /** The main action. It stays above the keyboard and the system bar. */
  footer?: ReactNode;
}

export function ScreenContainer({
  header,
  footer,
  children,
}: PropsWithChildren<ScreenContainerProps>): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the system bar, so the bar's inset is subtracted from its height.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      <View
        style={[
          Boolean(footer) && styles.footer,
          {paddingBottom: insets.bottom},
        ]}>
        {footer ? <View style={styles.actions}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    body: {flex: 1},
    footer: {
      borderTopWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    actions: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
