import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ShelfTile} from '@/entities/parcel/ui/ShelfTile';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatPhoneNumber} from '@/shared/lib/phoneNumbers';
import {joinDetails} from '@/shared/lib/text';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

export function RecipientCard({
  parcel,
}: {
  parcel: Schemas['Parcel'];
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="title">{parcel.recipientName}</Text>
          <Text color="textSecondary">
            {formatPhoneNumber(parcel.recipientPhone)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              parcel.trackingCode,
              t('parcel.size', {sizeBand: parcel.sizeBand}),
            )}
          </Text>
        </Column>
        {parcel.shelf !== '' && <ShelfTile shelf={parcel.shelf} isLarge />}
      </Row>
    </Card>
  );
}
