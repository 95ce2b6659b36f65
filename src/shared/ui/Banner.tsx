import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {tones, type Tone} from '@/shared/theme/colors';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {radii, spacing} from '@/shared/theme/tokens';

import {Icon, type IconName} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: {label: string; onPress(): void};
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const colors = useThemeColors();
  const {foreground, background} = tones[tone];
  return (
    <Row
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={20} color={foreground} />
      <Column fill>
        <Text variant="labelBold" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Touchable hitSlop={spacing.lg} onPress={action.onPress}>
          <Text variant="labelBold" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Renders nothing without a message. */
export function ErrorBanner({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  return message ? (
    <Banner tone="error" icon="alert-circle-outline" title={message} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
});
