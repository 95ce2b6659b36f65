import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {
  useShelfUsageQuery,
  useStoredParcelsQuery,
} from '@/entities/parcel/model/shelfQueries';
import {MoveParcelSheet} from '@/entities/parcel/ui/MoveParcelSheet';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import type {Schemas} from '@/shared/api/apiTypes';
import {joinDetails} from '@/shared/lib/text';
import {spacing} from '@/shared/theme/tokens';
import {Chip} from '@/shared/ui/Chip';
import {SectionHeading} from '@/shared/ui/Headings';
import {ListHeader, PagedList} from '@/shared/ui/PagedList';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {StateMessage} from '@/shared/ui/StateMessage';

import {StoredParcelRow} from './StoredParcelRow';

export function ShelvesScreen(): ReactNode {
  const {t} = useTranslation();
  const [selectedShelf, setSelectedShelf] = useState<string>();
  const [parcelToMove, setParcelToMove] = useState<
    Schemas['ParcelSummary'] | null
  >(null);
  const {data: shelves = []} = useShelfUsageQuery();
  const parcelsQuery = useStoredParcelsQuery(selectedShelf);

  return (
    <ScreenContainer
      header={
        <ScreenHeader title={t('parcel.shelves.title')} leading="menu" />
      }>
      <PagedList
        query={parcelsQuery}
        renderRow={parcel => (
          <StoredParcelRow
            parcel={parcel}
            onMove={() => setParcelToMove(parcel)}
          />
        )}
        header={
          <ListHeader>
            <WriteBlockedBanner offlineMessage={t('common.offlineCached')} />
            <ScrollView
              horizontal
              role="radiogroup"
              showsHorizontalScrollIndicator={false}
              style={styles.chipStrip}
              contentContainerStyle={styles.chips}>
              <Chip
                label={t('parcel.shelves.all')}
                isSelected={!selectedShelf}
                onPress={() => setSelectedShelf(undefined)}
              />
              {shelves.map(({label, parcelCount}) => (
                <Chip
                  key={label}
                  label={joinDetails(label, String(parcelCount))}
                  isSelected={label === selectedShelf}
                  onPress={() => setSelectedShelf(label)}
                />
              ))}
            </ScrollView>
            <SectionHeading title={t('parcel.shelves.oldestFirst')} />
          </ListHeader>
        }
        emptyState={
          <StateMessage
            title={t('parcel.shelves.emptyTitle')}
            message={t('parcel.shelves.emptyMessage')}
          />
        }
      />
      {parcelToMove && (
        <MoveParcelSheet
          parcel={parcelToMove}
          onClose={() => setParcelToMove(null)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  chipStrip: {marginHorizontal: -spacing.lg},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
