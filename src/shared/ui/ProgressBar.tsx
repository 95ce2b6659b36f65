import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii} from '@/shared/theme/tokens';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const styles = useThemedStyles(createStyles);
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percentage}%`}]} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    track: {borderRadius: radii.pill, backgroundColor: colors.divider},
    bar: {height: 8, borderRadius: radii.pill, backgroundColor: colors.primary},
  });
