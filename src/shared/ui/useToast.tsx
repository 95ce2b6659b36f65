import {createToastHook} from '@gluestack-ui/toast';
import {useCallback, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, shadows, sizes, spacing} from '@/shared/theme/tokens';

import {Icon, type IconName} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

const CONFIRMATION_DURATION_MS = 2500;
const MESSAGE_DURATION_MS = 5000;

interface ToastContent {
  title: string;
  body?: string;
  icon?: IconName;
  onPress?(): void;
}

function ToastTransition({children}: PropsWithChildren): ReactNode {
  return (
    <Animated.View
      entering={FadeInUp.duration(150)}
      style={{pointerEvents: 'box-none'}}>
      {children}
    </Animated.View>
  );
}

// The library removes a toast only when it is given a presence component.
function ToastPresence({children}: PropsWithChildren): ReactNode {
  return children;
}

const useToastQueue = createToastHook(ToastTransition, ToastPresence);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (content: ToastContent) => void {
  const {show, closeAll} = useToastQueue();
  return useCallback(
    content => {
      function handlePress(): void {
        closeAll();
        content.onPress?.();
      }
      closeAll();
      show({
        placement: 'top',
        duration: content.body ? MESSAGE_DURATION_MS : CONFIRMATION_DURATION_MS,
        render: () => <Toast {...content} onPress={handlePress} />,
      });
    },
    [show, closeAll],
  );
}

function Toast({
  title,
  body,
  icon = 'check-circle',
  onPress,
}: ToastContent & {onPress(): void}): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  // Covers the header's title, but not the buttons on either side of it.
  const width = useSafeAreaFrame().width - 2 * sizes.touchTarget;
  return (
    <Touchable
      aria-live="polite"
      onPress={onPress}
      style={[styles.toast, {width, marginTop: insets.top + spacing.xs}]}>
      <Icon name={icon} size={20} color="background" />
      <Column style={styles.text}>
        <Text variant="labelBold" color="background">
          {title}
        </Text>
        {body ? (
          <Text variant="caption" color="background" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.textPrimary,
      boxShadow: shadows.raised,
    },
    text: {flexShrink: 1},
  });
