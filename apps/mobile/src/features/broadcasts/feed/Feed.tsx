import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Broadcast, BroadcastFilter } from '../../../api/api.gen';
import { flattenPages } from '../../../api/paging';
import { useAppSelector } from '../../../sync/hooks';
import { List } from '../../../ui/List';
import { spacing } from '../../../ui/tokens';
import { useServerNow } from '../../common/account';
import { QueryBoundary } from '../../common/QueryBoundary';
import { broadcastApi } from '../broadcastApi';
import { selectQueuedBroadcasts } from '../outboxOperations';
import { isPending, selectStatus } from '../status';
import { BroadcastCard } from './BroadcastCard';
import { EmptyFeed } from './EmptyFeed';
import { FeedSkeleton } from './FeedSkeleton';
import { QueuedBroadcastCard } from './QueuedBroadcastCard';

/** The member's queued broadcasts, then the stored ones. */
export function Feed({ filter }: { filter: BroadcastFilter }) {
  const now = useServerNow();
  const query = broadcastApi.useBroadcastPagesInfiniteQuery(filter);
  const isToAcknowledge = filter === 'to_acknowledge';
  const broadcasts = useAppSelector(
    (state) =>
      flattenPages(query.currentData?.pages ?? []).filter(
        (broadcast) => !isToAcknowledge || isPending(broadcast, selectStatus(state, broadcast)),
      ),
    shallowEqual,
  );
  // The event of a broadcast can arrive before the response that removes its outbox item.
  const queuedItems = useAppSelector(selectQueuedBroadcasts).filter(
    (item) => !isToAcknowledge && !broadcasts.some(({ id }) => id === item.clientId),
  );
  const queuedCards = queuedItems.reverse().map((item) => (
    <View key={item.clientId} style={styles.row}>
      <QueuedBroadcastCard item={item} />
    </View>
  ));

  return (
    <>
      {!query.currentData && queuedCards}
      <QueryBoundary query={query} skeleton={<FeedSkeleton />}>
        {() => (
          <List<Broadcast>
            query={query}
            data={broadcasts}
            extraData={now}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={<>{queuedCards}</>}
            ListEmptyComponent={queuedCards.length === 0 ? <EmptyFeed filter={filter} /> : null}
            renderItem={({ item }) => (
              <View style={styles.row}>
                <BroadcastCard broadcast={item} now={now} />
              </View>
            )}
          />
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
