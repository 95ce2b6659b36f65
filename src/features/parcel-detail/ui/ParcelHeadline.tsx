import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ParcelStatusBadge} from '@/entities/parcel/ui/ParcelStatusBadge';
import type {Schemas} from '@/shared/api/apiTypes';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

export function ParcelHeadline({
  parcel,
  onCopy,
}: {
  parcel: Schemas['Parcel'];
  onCopy(): void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Row wrap gap="sm" justify="space-between">
      <Touchable
        aria-label={`${t('parcel.trackingCode.copy')} ${parcel.trackingCode}`}
        onPress={onCopy}>
        <Text variant="overline" color="onHeaderSecondary">
          {t(`parcel.direction.${parcel.direction}`)}
        </Text>
        <Row gap="sm">
          <Text variant="headline" color="onHeader">
            {parcel.trackingCode}
          </Text>
          <Icon name="content-copy" size={18} color="onHeader" />
        </Row>
      </Touchable>
      <ParcelStatusBadge parcel={parcel} />
    </Row>
  );
}
