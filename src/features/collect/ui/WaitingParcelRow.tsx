import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {ParcelAgeBadge} from '@/entities/parcel/ui/ParcelAgeBadge';
import {ShelfTile} from '@/entities/parcel/ui/ShelfTile';
import type {Schemas} from '@/shared/api/apiTypes';
import {ListRow} from '@/shared/ui/ListRow';

export function WaitingParcelRow({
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
      leading={<ShelfTile shelf={parcel.shelf} />}
      trailing={<ParcelAgeBadge parcel={parcel} />}
      onPress={() =>
        navigation.navigate('CollectParcel', {parcelId: parcel.id})
      }
    />
  );
}
