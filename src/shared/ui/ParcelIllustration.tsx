import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Logo} from '@/shared/assets/Logo';
import {tones, type Tone} from '@/shared/theme/colors';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {radii} from '@/shared/theme/tokens';

import {Icon, type IconName} from './Icon';

export function ParcelIllustration({
  tone,
  icon,
}: {
  tone: Tone;
  icon: IconName;
}): ReactNode {
  const colors = useThemeColors();
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.circle, {backgroundColor: colors[background]}]}>
      <Logo size={76} />
      <View
        style={[
          styles.circle,
          styles.badge,
          {borderColor: colors.background, backgroundColor: colors[foreground]},
        ]}>
        <Icon name={icon} size={22} color="card" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 2,
    width: 44,
    height: 44,
    borderWidth: 3,
  },
});
