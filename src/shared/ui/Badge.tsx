import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {tones, type Tone} from '@/shared/theme/colors';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {radii} from '@/shared/theme/tokens';

import {Text} from './Text';

export function Badge({label, tone}: {label: string; tone: Tone}): ReactNode {
  const colors = useThemeColors();
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.pill},
});
