import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MoveParcelSheet} from '@/entities/parcel/ui/MoveParcelSheet';
import {useCanWrite} from '@/entities/station/model/useCanWrite';
import type {Schemas} from '@/shared/api/apiTypes';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Stack';

export function ShelvedParcelActions({
  parcel,
}: {
  parcel: Schemas['Parcel'];
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const [isMoving, setIsMoving] = useState(false);

  return (
    <Row gap="sm">
      <Button
        fill
        label={t('parcel.detail.move')}
        tone="primary"
        isDisabled={!canWrite}
        onPress={() => setIsMoving(true)}
      />
      {parcel.status === 'at_station' && (
        <Button
          fill
          label={t('collect.title')}
          isDisabled={!canWrite}
          onPress={() =>
            navigation.navigate('CollectParcel', {parcelId: parcel.id})
          }
        />
      )}
      {isMoving && (
        <MoveParcelSheet parcel={parcel} onClose={() => setIsMoving(false)} />
      )}
    </Row>
  );
}
