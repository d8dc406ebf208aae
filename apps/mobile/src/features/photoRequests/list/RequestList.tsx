import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';

import type { PhotoRequest } from '../../../api/api.gen';
import { flattenPages } from '../../../api/paging';
import { useRefetchOnEvents } from '../../../sync/useRefetchOnEvents';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { spacing } from '../../../ui/tokens';
import { FeedSkeleton } from '../../broadcasts/feed/FeedSkeleton';
import { useHasRole, useServerNow } from '../../common/account';
import { CreateButton } from '../../common/CreateAction';
import { QueryBoundary } from '../../common/QueryBoundary';
import { photoRequestApi } from '../photoRequestApi';
import { RequestCard } from './RequestCard';

/** Every request that the member answers or reviews. An admin finds here those whose directive they did not receive. */
export function RequestList() {
  const now = useServerNow();
  const query = photoRequestApi.usePhotoRequestPagesInfiniteQuery();
  useRefetchOnEvents(query, ['photo_request.updated', 'photo_response.updated']);
  const canSend = useHasRole('manager');
  const emptyText = canSend
    ? 'Ask each location for a photo, and see here who is done.'
    : 'When head office asks your location for a photo, it appears here.';
  return (
    <QueryBoundary query={query} skeleton={<FeedSkeleton />}>
      {({ pages }) => (
        <List<PhotoRequest>
          query={query}
          data={flattenPages(pages)}
          extraData={now}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={
            <EmptyState icon={Camera} title="No photo requests yet" text={emptyText}>
              {canSend && <CreateButton />}
            </EmptyState>
          }
          renderItem={({ item }) => (
            <View style={styles.row}>
              <RequestCard request={item} now={now} />
            </View>
          )}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
