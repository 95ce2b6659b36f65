import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {tones, type Tone} from '@/shared/theme/colors';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {radii, sizes, spacing} from '@/shared/theme/tokens';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  tone?: Tone;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares a row equally with other buttons. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  tone = 'solid',
  icon,
  isDisabled,
  isBusy,
  fill,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const {foreground, background} = tones[isDisabled ? 'neutral' : tone];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        fill && styles.fill,
        {backgroundColor: colors[background]},
      ]}>
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant="button"
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({
  label,
  onPress,
  tone = 'primary',
  icon,
  isDisabled,
  accessibilityLabel,
}: Omit<ButtonProps, 'isBusy' | 'fill'>): ReactNode {
  const {foreground} = tones[isDisabled ? 'neutral' : tone];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      hitSlop={spacing.xs}
      style={styles.textButton}>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="button" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const content = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: spacing.sm,
} as const;

const styles = StyleSheet.create({
  button: {
    ...content,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  textButton: {
    ...content,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    minWidth: sizes.touchTarget,
  },
  fill: {flex: 1, paddingHorizontal: spacing.sm},
  label: {flexShrink: 1},
});
