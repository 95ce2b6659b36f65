import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useCanWrite} from '@/entities/station/model/useCanWrite';
import type {Tone} from '@/shared/theme/colors';
import {spacing} from '@/shared/theme/tokens';
import {Badge} from '@/shared/ui/Badge';
import type {IconName} from '@/shared/ui/Icon';
import {IconTile} from '@/shared/ui/IconTile';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const TILE_SIZE = 64;

interface ActionTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  parcelCount?: number;
  onPress(): void;
}

export function ActionTile({
  label,
  icon,
  tone,
  parcelCount = 0,
  onPress,
}: ActionTileProps): ReactNode {
  const {t} = useTranslation();
  const canWrite = useCanWrite();
  const hasBadge = canWrite && parcelCount > 0;

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={
        hasBadge ? t('handOff.parcelCount', {count: parcelCount}) : undefined
      }
      disabled={!canWrite}
      style={styles.action}
      onPress={onPress}>
      <View style={!canWrite && styles.disabled}>
        <IconTile
          icon={icon}
          tone={canWrite ? tone : 'neutral'}
          size={TILE_SIZE}
        />
        {hasBadge && (
          <View style={styles.badge}>
            <Badge label={String(parcelCount)} tone="accent" />
          </View>
        )}
      </View>
      <Text
        variant="labelBold"
        color={canWrite ? 'textPrimary' : 'textSecondary'}
        align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {flex: 1, alignItems: 'center', gap: spacing.xs},
  disabled: {opacity: 0.55},
  badge: {position: 'absolute', top: -spacing.xs, right: -spacing.xs},
});
