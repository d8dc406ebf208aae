import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../ui/dates';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useServerNow } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { QueryBoundary } from '../common/QueryBoundary';
import { buildQuery, type GalleryFilters } from './filters';
import { galleryApi } from './galleryApi';
import { buildGridRows, type GridRow } from './gridRows';
import { flattenItems, getItemId } from './items';
import { PhotoTile } from './PhotoTile';
import { usePageRetention } from './usePageRetention';
import { useSeenMarker } from './useSeenMarker';

const GAP = 2;
const COLUMNS = [0, 1, 2];
/** A wider tile has room for its location's name. */
const LARGE_TEXT_COLUMNS = [0, 1];

function GridSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={64} height={14} />
      <View style={styles.skeletonGrid}>
        {[0, 1, 2, 3].map((row) => (
          <View key={row} style={styles.row}>
            {COLUMNS.map((column) => (
              <View key={column} style={styles.skeletonCell}>
                <SkeletonBlock height={128} radius={0} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

/** The thumbnails that match `filters`, by day. */
export function PhotoGrid({ filters, emptyState }: { filters: GalleryFilters; emptyState: ReactElement }) {
  const navigation = useAppNavigation();
  const now = useServerNow();
  const galleryQuery = buildQuery(filters, now);
  const query = galleryApi.useGalleryPagesInfiniteQuery(galleryQuery);
  const pages = query.currentData?.pages;
  const items = useMemo(() => flattenItems(pages ?? []), [pages]);
  const columns = useHasLargeText() ? LARGE_TEXT_COLUMNS : COLUMNS;
  const rows = useMemo(() => buildGridRows(items, columns.length), [items, columns]);
  useSeenMarker(items[0]);
  usePageRetention(galleryQuery);

  function renderRow(row: GridRow) {
    if (row.type === 'day') return <SectionHeader title={formatDay(row.day, now)} />;
    return (
      <View style={styles.row}>
        {columns.map((column) => {
          const item = row.items[column];
          return (
            <View key={column} style={styles.cell}>
              {item && (
                <PhotoTile
                  item={item}
                  labelType={filters.locationId ? 'time' : 'location'}
                  onPress={() => navigation.navigate('GalleryViewer', { query: galleryQuery, itemId: getItemId(item) })}
                />
              )}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <QueryBoundary query={query} skeleton={<GridSkeleton />}>
      {() => (
        <List
          // A new list starts at the top.
          key={JSON.stringify(galleryQuery)}
          query={query}
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item }) => renderRow(item)}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
  cell: { flex: 1, aspectRatio: 1 },
  skeletonGrid: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  skeletonCell: { flex: 1 },
});
