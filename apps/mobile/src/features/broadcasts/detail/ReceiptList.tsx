import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Broadcast, ReceiptStatus } from '../../../api/api.gen';
import { flattenPages } from '../../../api/paging';
import { List } from '../../../ui/List';
import { ListSkeleton } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useServerNow } from '../../common/account';
import { QueryBoundary } from '../../common/QueryBoundary';
import { broadcastApi } from '../broadcastApi';
import { getCompletionLabel } from '../labels';
import { ReceiptRow } from './ReceiptRow';

interface ReceiptListProps {
  broadcast: Broadcast;
  status: ReceiptStatus;
  /** Part of a recipient's name or location. */
  term?: string;
  /** Scrolls with the list, and stays visible while the list loads or fails. */
  header?: ReactNode;
  emptyState?: ReactNode;
}

export function ReceiptList({ broadcast, status, term, header, emptyState }: ReceiptListProps) {
  const now = useServerNow();
  const query = broadcastApi.useReceiptPagesInfiniteQuery({ broadcastId: broadcast.id, status, term });
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const receipts = useMemo(() => flattenPages(currentData?.pages ?? []), [currentData]);

  // Acknowledgements can empty the loaded pages, and an empty list reports no end to scroll to.
  const needsNextPage = receipts.length === 0 && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function renderEmptyState() {
    if (hasNextPage) return <ListSkeleton />;
    const verb = getCompletionLabel(broadcast).toLowerCase();
    return (
      emptyState ?? (
        <Text color="textMuted" align="center" style={styles.empty}>
          {status === 'pending' ? `Everyone has ${verb} this.` : `Nobody has ${verb} this yet.`}
        </Text>
      )
    );
  }

  return (
    <List
      query={query}
      data={receipts}
      extraData={now}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <>
          {header}
          <QueryBoundary query={query}>{() => receipts.length === 0 && renderEmptyState()}</QueryBoundary>
        </>
      }
      renderItem={({ item }) => <ReceiptRow receipt={item} status={status} now={now} />}
    />
  );
}

const styles = StyleSheet.create({ empty: { padding: spacing.xl } });
