import type {PropsWithChildren, ReactNode} from 'react';

import {tones, type Tone} from '@/shared/theme/colors';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {radii, sizes} from '@/shared/theme/tokens';

import {Icon, type IconName} from './Icon';
import {Column} from './Stack';

interface TileProps {
  tone?: Tone;
  size?: number;
}

export function Tile({
  tone = 'neutral',
  size = sizes.tile,
  children,
}: PropsWithChildren<TileProps>): ReactNode {
  const colors = useThemeColors();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: (size * radii.tile) / sizes.tile,
        backgroundColor: colors[tones[tone].background],
      }}>
      {children}
    </Column>
  );
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = sizes.tile,
}: TileProps & {icon: IconName}): ReactNode {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={size / 2 + 2} color={tones[tone].foreground} />
    </Tile>
  );
}
