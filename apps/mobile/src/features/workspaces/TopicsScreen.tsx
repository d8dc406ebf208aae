import Archive from 'lucide-react-native/icons/archive';
import Hash from 'lucide-react-native/icons/hash';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Topic } from '../../api/api.gen';
import { flattenPages } from '../../api/paging';
import { useAppSelector } from '../../sync/hooks';
import { useRefetchOnEvents } from '../../sync/useRefetchOnEvents';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { pluralize } from '../../ui/strings';
import { spacing } from '../../ui/tokens';
import { useServerNow } from '../common/account';
import { CreateActionHost, CreateButton } from '../common/CreateAction';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';
import { selectWorkspace, useWorkspace } from './lookups';
import { TopicRow } from './TopicRow';
import { workspaceApi } from './workspaceApi';

const FILTERS = [
  { value: 'open', label: 'Open' },
  { value: 'archived', label: 'Archived' },
] as const;

export function TopicsScreen({ route, navigation }: ScreenProps<'Topics'>) {
  const { workspaceId } = route.params;
  const workspace = useWorkspace(workspaceId);
  const now = useServerNow();
  const isReadOnly = useIsReadOnly();
  const [filter, setFilter] = useState<'open' | 'archived'>('open');
  const archived = filter === 'archived';
  const query = workspaceApi.useTopicPagesInfiniteQuery({ workspaceId, archived });
  // Tag invalidation waits for every request in flight, which can be a slow upload.
  useRefetchOnEvents(query, ['access.changed']);
  const topics = flattenPages(query.currentData?.pages ?? []).sort(
    (a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt),
  );

  // A message can bring a topic to the top from a page that is not loaded.
  const { refetch } = query;
  const latestTopicId = useAppSelector((state) => selectWorkspace(state, workspaceId)?.lastMessage?.topicId);
  const isLatestTopicMissing = !archived && query.hasNextPage && !topics.some(({ id }) => id === latestTopicId);
  useEffect(() => {
    if (isLatestTopicMissing) void refetch();
  }, [isLatestTopicMissing, latestTopicId, refetch]);

  // FlashList renders every cell again when this function changes.
  const renderRow = useCallback(({ item }: { item: Topic }) => <TopicRow topic={item} now={now} />, [now]);

  const openCreateTopic = () => navigation.navigate('CreateTopic', { workspaceId });
  const emptyState = archived ? (
    <EmptyState
      icon={Archive}
      tone="neutral"
      title="No archived topics"
      text="Archive a finished topic to keep it readable here."
    />
  ) : (
    <EmptyState
      icon={Hash}
      title="No open topics"
      text="A topic keeps one discussion together, like Window displays or Deliveries."
    >
      <CreateButton />
    </EmptyState>
  );

  return (
    <MemberScreen
      title={workspace?.name ?? 'Workspace'}
      subtitle={workspace && pluralize(workspace.memberCount, 'member')}
      actions={
        workspace && (
          <IconButton
            icon={Users}
            label="Workspace details"
            onPress={() => navigation.navigate('WorkspaceDetails', { workspaceId })}
          />
        )
      }
    >
      {workspace && (
        <View style={styles.filter}>
          <SegmentedControl options={FILTERS} value={filter} onChange={setFilter} />
        </View>
      )}
      <QueryBoundary query={query} missingText="You're no longer a member of this workspace.">
        {() => (
          <CreateActionHost label="Create topic" isAvailable={!archived} onPress={openCreateTopic}>
            <List
              query={query}
              data={topics}
              keyExtractor={(topic) => topic.id}
              ListEmptyComponent={emptyState}
              renderItem={renderRow}
            />
          </CreateActionHost>
        )}
      </QueryBoundary>
      {isReadOnly && <UpgradeNotice />}
    </MemberScreen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
