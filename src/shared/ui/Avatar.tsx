import type {ReactNode} from 'react';

import {getInitials} from '@/shared/lib/text';
import {tones, type Tone} from '@/shared/theme/colors';

import {Tile} from './IconTile';
import {Text} from './Text';

export function Avatar({
  name,
  tone,
  size,
}: {
  name: string;
  tone: Tone;
  size?: number;
}): ReactNode {
  return (
    <Tile tone={tone} size={size}>
      <Text
        aria-hidden
        variant="title"
        color={tones[tone].foreground}
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
