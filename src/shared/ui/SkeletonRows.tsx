import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDevice} from '@/shared/device/DeviceContext';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemeColors, useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, sizes, spacing} from '@/shared/theme/tokens';

const ROW_COUNT = 5;

export function SkeletonRows(): ReactNode {
  const {t} = useTranslation();
  const {Shimmer} = useDevice();
  const colors = useThemeColors();
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Shimmer
        backgroundColor={colors.neutralContainer}
        highlightColor={colors.background}>
        <View>
          {Array.from({length: ROW_COUNT}, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.tile} />
              <View style={styles.lines}>
                <View style={styles.title} />
                <View style={styles.subtitle} />
              </View>
              <View style={styles.badge} />
            </View>
          ))}
        </View>
      </Shimmer>
    </View>
  );
}

function createStyles(colors: ThemeColors) {
  const shape = {
    borderRadius: radii.tile,
    backgroundColor: colors.neutralContainer,
  };
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    lines: {flex: 1, gap: spacing.sm},
    tile: {...shape, width: sizes.tile, height: sizes.tile},
    title: {...shape, width: 112, height: 14},
    subtitle: {...shape, width: 72, height: 10},
    badge: {...shape, width: 68, height: 20},
  });
}
