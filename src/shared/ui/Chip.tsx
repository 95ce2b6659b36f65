import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, sizes, spacing} from '@/shared/theme/tokens';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given for one option among several; omitted for a chip that is an action. */
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minWidth: sizes.tile,
      minHeight: 40,
      paddingHorizontal: 13,
      borderWidth: 1,
      borderRadius: radii.tile,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  });
