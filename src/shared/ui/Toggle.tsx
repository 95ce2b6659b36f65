import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii} from '@/shared/theme/tokens';

import {Touchable} from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A Material 3 switch. React Native's own Switch draws the older Material 2 one. */
export function Toggle({label, isOn, onChange}: ToggleProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      hitSlop={10}
      onPress={() => onChange(!isOn)}
      style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    track: {
      width: 46,
      padding: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    trackOn: {alignItems: 'flex-end', backgroundColor: colors.primary},
    thumb: {
      width: 22,
      height: 22,
      borderRadius: radii.pill,
      backgroundColor: colors.card,
    },
  });
