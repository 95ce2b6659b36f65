import {FlashList} from '@shopify/flash-list';
import {useQueryClient} from '@tanstack/react-query';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import type {ListQuery} from '@/shared/api/queries';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {spacing} from '@/shared/theme/tokens';

import {TextButton} from './Button';
import {CardSegment} from './Card';
import {QueryPlaceholder} from './QueryPlaceholder';
import {Column} from './Stack';
import {useRefreshControl} from './useRefreshControl';

interface PagedListProps<Item> {
  query: ListQuery<Item>;
  header: ReactElement;
  /** The header ends with the card's first segment, and the rows continue that card. */
  headerStartsCard?: boolean;
  emptyState: ReactNode;
  renderRow(item: Item): ReactNode;
}

/** A screen's body: a header, then one card of rows that loads more as it scrolls. */
export function PagedList<Item extends {id: string}>({
  query,
  header,
  headerStartsCard = false,
  emptyState,
  renderRow,
}: PagedListProps<Item>): ReactNode {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() =>
    queryClient.refetchQueries({type: 'active'}),
  );
  const items = query.data ?? [];

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <CardSegment
          isFirst={index === 0 && !headerStartsCard}
          isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <CardSegment isFirst={!headerStartsCard} isLast>
          {query.data ? emptyState : <QueryPlaceholder query={query} />}
        </CardSegment>
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          {query.hasNextPage &&
            (query.isFetchingNextPage ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <TextButton label={t('common.showMore')} onPress={loadNextPage} />
            ))}
        </Column>
      }
      keyboardShouldPersistTaps="handled"
      // By default FlashList scrolls past new first rows, which would hide the newest parcel.
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
    />
  );
}

/** The padded column above a PagedList's card. */
export function ListHeader({children}: PropsWithChildren): ReactNode {
  return (
    <Column gap="md" style={styles.header}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {padding: spacing.lg, paddingBottom: spacing.md},
  footer: {padding: spacing.sm},
});
