import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {sizes} from '@/shared/theme/tokens';
import {Tile} from '@/shared/ui/IconTile';
import {Text} from '@/shared/ui/Text';

const LARGE_SIZE = 76;

export function ShelfTile({
  shelf,
  isLarge = false,
}: {
  shelf: string;
  isLarge?: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const size = isLarge ? LARGE_SIZE : sizes.tile;
  // Up to three characters have the full size; a longer label shrinks to fit the tile.
  const fontSize = size * Math.min(0.38, 1.35 / shelf.length);
  return (
    <Tile tone="accent" size={size}>
      {isLarge && (
        <Text
          aria-hidden
          variant="overline"
          color="onAccent"
          allowFontScaling={false}>
          {t('parcel.shelves.shelf')}
        </Text>
      )}
      <Text
        aria-label={t('parcel.shelves.named', {shelf})}
        variant="headline"
        color="onAccent"
        allowFontScaling={false}
        numberOfLines={1}
        style={{fontSize}}>
        {shelf}
      </Text>
    </Tile>
  );
}
