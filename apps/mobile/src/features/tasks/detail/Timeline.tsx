import { skipToken } from '@reduxjs/toolkit/query';
import { StyleSheet, View } from 'react-native';

import { selectIsOffline } from '../../../sync/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { SkeletonBlock } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useRetryOnReconnect } from '../../common/QueryBoundary';
import { useSeenEffect } from '../../common/useSeenEffect';
import { markTasksSeen } from '../seen';
import { selectActivities, selectUnseenTaskIds, type TaskView } from '../selectors';
import { taskApi } from '../taskApi';
import { TimelineRow } from './TimelineRow';
import { UnsentEntries } from './UnsentEntries';

/** Marks the task seen while its latest entries are on screen. */
function useSeenMarker({ id, version }: TaskView, hasEntries: boolean): void {
  const dispatch = useAppDispatch();
  const isUnseen = useAppSelector((state) => selectUnseenTaskIds(state).has(id));
  useSeenEffect(hasEntries && isUnseen ? `${id}:${version}` : undefined, () =>
    dispatch(markTasksSeen([{ id, version }])),
  );
}

export function Timeline({ task, isStored, now }: { task: TaskView; isStored: boolean; now: number }) {
  const query = taskApi.useTaskActivityPagesInfiniteQuery(isStored ? task.id : skipToken);
  const activities = useAppSelector((state) => selectActivities(state, task.id));
  const isOffline = useAppSelector(selectIsOffline);
  useRetryOnReconnect(query);
  useSeenMarker(task, activities.length > 0);

  function renderMissingEntries() {
    if (isOffline) {
      return (
        <Text variant="secondary" color="textMuted">
          Earlier activity will load when you're back online.
        </Text>
      );
    }
    if (!query.hasNextPage && !query.isError) return query.isFetching && <SkeletonBlock width="60%" height={14} />;
    return (
      <Button
        label={query.isError ? "Couldn't load activity. Try again" : 'Show earlier activity'}
        variant="text"
        isBusy={query.isFetching}
        onPress={query.hasNextPage ? query.fetchNextPage : query.refetch}
      />
    );
  }

  return (
    <View style={styles.timeline}>
      <Text role="heading" variant="secondary" weight="semibold" color="textMuted">
        Activity
      </Text>
      {isStored && activities[0]?.kind !== 'created' && renderMissingEntries()}
      {activities.map((activity) => (
        <TimelineRow key={activity.id} entry={activity} now={now} />
      ))}
      <UnsentEntries taskId={task.id} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({ timeline: { gap: spacing.md, marginTop: spacing.xs } });
