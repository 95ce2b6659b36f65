import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {Schemas} from '@/shared/api/apiTypes';
import {formatTimeOrDay} from '@/shared/lib/dates';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {Column} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

import {DIRECTION_TILES} from './directionTiles';
import {ParcelStatusBadge} from './ParcelStatusBadge';

export function ParcelRow({
  parcel,
}: {
  parcel: Schemas['ParcelSummary'];
}): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={parcel.recipientName}
      titleLineCount={1}
      subtitle={parcel.trackingCode}
      leading={<IconTile {...DIRECTION_TILES[parcel.direction]} />}
      trailing={
        <Column gap="xxs" align="flex-end">
          <ParcelStatusBadge parcel={parcel} />
          <Text variant="caption" color="textSecondary">
            {formatTimeOrDay(parcel.createdAt)}
          </Text>
        </Column>
      }
      onPress={() => navigation.navigate('ParcelDetail', {parcelId: parcel.id})}
    />
  );
}
