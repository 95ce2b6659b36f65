import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, shadows, spacing} from '@/shared/theme/tokens';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Value[];
  value: Value;
  getLabel(option: Value): string;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: spacing.sm, bottom: spacing.sm}}
            onPress={() => onChange(option)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant={isSelected ? 'labelBold' : 'label'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {getLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: radii.tile,
      backgroundColor: colors.neutralContainer,
    },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 52,
      minHeight: 34,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.tile - TRACK_PADDING,
    },
    selected: {backgroundColor: colors.card, boxShadow: shadows.thumb},
  });
