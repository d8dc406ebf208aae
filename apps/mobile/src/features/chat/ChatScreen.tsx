import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { useRef } from 'react';

import { isAccessError, toApiError } from '../../api/errors';
import { useRefetchOnEvents } from '../../sync/useRefetchOnEvents';
import { IconButton } from '../../ui/IconButton';
import { KeyboardAvoidingBody } from '../../ui/KeyboardAvoidingBody';
import { useSheets } from '../../ui/sheets/useSheets';
import { pluralize } from '../../ui/strings';
import { useCurrentMember } from '../common/account';
import { useAppNavigation, type ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary, useRetryOnReconnect } from '../common/QueryBoundary';
import { ClosedNotice } from '../conversations/ClosedNotice';
import { ConversationMenuButton } from '../conversations/ConversationMenuButton';
import { getPeerId, useMemberSummary } from '../conversations/people';
import { useMember } from '../org/directory';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';
import { useIsBlocked } from '../preferences/selectors';
import { useTopic, useWorkspace, type TopicSummary } from '../workspaces/lookups';
import { useTopicActions } from '../workspaces/useTopicActions';
import { workspaceApi } from '../workspaces/workspaceApi';
import { ArchivedNotice } from './ArchivedNotice';
import { Composer, type ComposerHandle } from './Composer';
import { useTopicRetention } from './retention';
import { Timeline, type TimelineHandle } from './Timeline';

function TopicMenuButton({ topic }: { topic: TopicSummary }) {
  const navigation = useAppNavigation();
  const { showMenu } = useSheets();
  const { getMenuItems } = useTopicActions();
  const detailsItem = {
    label: 'Workspace details',
    icon: Users,
    onPress: () => navigation.navigate('WorkspaceDetails', { workspaceId: topic.workspaceId }),
  };
  const showTopicMenu = () => showMenu({ title: topic.title, items: [detailsItem, ...getMenuItems(topic)] });
  return <IconButton icon={Ellipsis} label="Topic options" onPress={showTopicMenu} />;
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { topicId, sequence } = route.params;
  // Without its data, which changes with each message.
  const query = workspaceApi.useGetTopicQuery(
    { id: topicId },
    { selectFromResult: ({ isFetching, isError, error }) => ({ isFetching, isError, error }) },
  );
  useRetryOnReconnect(query);
  // Tag invalidation waits for every request in flight, which can be a slow upload.
  useRefetchOnEvents(query, ['access.changed']);
  const topic = useTopic(topicId);
  const workspace = useWorkspace(topic?.workspaceId);
  const peer = useMember(getPeerId(topic, useCurrentMember().id));
  const peerSummary = useMemberSummary(peer);
  const isPeerBlocked = useIsBlocked(peer?.id);
  const isReadOnly = useIsReadOnly();
  useTopicRetention(topicId);
  const timelineRef = useRef<TimelineHandle>(null);
  const composerRef = useRef<ComposerHandle>(null);

  // Nothing waits for the topic, so that reading and writing work on any connection. Only lost access ends that.
  const accessQuery = {
    ...query,
    currentData: topicId,
    isError: query.isError && isAccessError(toApiError(query.error)),
  };

  function renderFooter() {
    if (isReadOnly) return <UpgradeNotice />;
    if (peer && (isPeerBlocked || topic?.archived)) return <ClosedNotice peer={peer} />;
    if (topic?.archived) return <ArchivedNotice topic={topic} />;
    return (
      <Composer key={topicId} ref={composerRef} topicId={topicId} onSent={() => timelineRef.current?.showLatest()} />
    );
  }

  return (
    <MemberScreen
      title={peer?.displayName ?? topic?.title ?? 'Topic'}
      subtitle={workspace ? `${workspace.name} · ${pluralize(workspace.memberCount, 'member')}` : peerSummary}
      actions={
        peer ? (
          <ConversationMenuButton topicId={topicId} peer={peer} />
        ) : (
          topic && workspace && <TopicMenuButton topic={topic} />
        )
      }
    >
      <QueryBoundary query={accessQuery} missingText="You're not a member of this topic's workspace.">
        {() => (
          <KeyboardAvoidingBody>
            <Timeline
              key={`${topicId}/${sequence}`}
              ref={timelineRef}
              composerRef={composerRef}
              topicId={topicId}
              sequence={sequence}
            />
            {renderFooter()}
          </KeyboardAvoidingBody>
        )}
      </QueryBoundary>
    </MemberScreen>
  );
}
