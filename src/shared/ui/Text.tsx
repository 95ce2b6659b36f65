import type {ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import type {ColorName} from '@/shared/theme/colors';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {typography, type TextVariant} from '@/shared/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useThemeColors();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align, maxWidth: '100%'},
        style,
      ]}
    />
  );
}
