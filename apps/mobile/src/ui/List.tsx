import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FAB_CLEARANCE } from './Fab';
import { ListCell } from './ListCell';
import { useColors } from './theme';
import { spacing } from './tokens';

interface ListQuery {
  refetch: () => unknown;
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface ListProps<Item> extends FlashListProps<Item> {
  /** Adds pull to refresh, and paging when it is an infinite query. */
  query?: ListQuery;
}

// FlashList otherwise keeps the first visible row in position, which hides a row inserted above it.
const SHOW_INSERTED_ROWS = { disabled: true };

/** A recycling list whose last row stays clear of the floating button and the home indicator. */
export function List<Item>({ query, ...props }: ListProps<Item>) {
  const colors = useColors();
  const paddingBottom = FAB_CLEARANCE + useSafeAreaInsets().bottom;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await query?.refetch();
    setIsRefreshing(false);
  }

  async function fetchNextPage() {
    if (!query?.hasNextPage || query.isFetchingNextPage) return;
    // A query runs one request at a time, so wait for a revalidation in progress.
    if (query.isFetching) await query.refetch();
    query.fetchNextPage?.();
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SHOW_INSERTED_ROWS}
      refreshControl={
        query && (
          <RefreshControl refreshing={isRefreshing} onRefresh={() => void refreshList()} tintColor={colors.textMuted} />
        )
      }
      onEndReached={() => void fetchNextPage()}
      onEndReachedThreshold={1}
      ListFooterComponent={
        query?.isFetchingNextPage ? <ActivityIndicator color={colors.textMuted} style={styles.spinner} /> : null
      }
      {...props}
      contentContainerStyle={StyleSheet.flatten([{ paddingBottom }, props.contentContainerStyle])}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.lg } });
