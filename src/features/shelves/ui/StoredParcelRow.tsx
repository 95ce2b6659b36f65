import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ParcelAgeBadge} from '@/entities/parcel/ui/ParcelAgeBadge';
import {ShelfTile} from '@/entities/parcel/ui/ShelfTile';
import {useCanWrite} from '@/entities/station/model/useCanWrite';
import type {Schemas} from '@/shared/api/apiTypes';
import {spacing} from '@/shared/theme/tokens';
import {Badge} from '@/shared/ui/Badge';
import {IconButton} from '@/shared/ui/IconButton';
import {IconTile} from '@/shared/ui/IconTile';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

export function StoredParcelRow({
  parcel,
  onMove,
}: {
  parcel: Schemas['ParcelSummary'];
  onMove(): void;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const {trackingCode, shelf, status} = parcel;

  return (
    <Row style={styles.row}>
      <Touchable
        style={styles.parcel}
        onPress={() =>
          navigation.navigate('ParcelDetail', {parcelId: parcel.id})
        }>
        <Row>
          {shelf ? (
            <ShelfTile shelf={shelf} />
          ) : (
            <IconTile icon="moped" tone="tertiary" />
          )}
          <Column fill>
            <Text variant="rowTitle" numberOfLines={1}>
              {parcel.recipientName}
            </Text>
            <Row wrap gap="sm" style={styles.details}>
              <Text variant="caption" color="textSecondary">
                {trackingCode}
              </Text>
              {status === 'at_station' ? (
                <ParcelAgeBadge parcel={parcel} />
              ) : (
                <Badge
                  label={t(
                    status === 'returned'
                      ? 'parcel.toReturn'
                      : 'parcel.forRider',
                  )}
                  tone="tertiary"
                />
              )}
            </Row>
          </Column>
        </Row>
      </Touchable>
      {shelf !== '' && (
        <IconButton
          icon="swap-horizontal"
          label={t('parcel.shelves.moveParcel', {trackingCode})}
          color="primary"
          isDisabled={!canWrite}
          onPress={onMove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {gap: 0, marginRight: -spacing.md},
  details: {rowGap: spacing.xxs},
  parcel: {flex: 1, paddingVertical: spacing.md},
});
