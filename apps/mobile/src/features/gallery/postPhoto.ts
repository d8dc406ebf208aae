import type { Message } from '../../api/api.gen';
import { saveDraft, useDraft } from '../../sync/drafts';
import type { LocalAttachment } from '../../sync/outboxSlice';
import type { AppThunk } from '../../sync/types';
import { useWorkspaces } from '../workspaces/useWorkspaces';
import { workspaceApi } from '../workspaces/workspaceApi';

const LAST_TOPIC_KEY = 'lastTopic';

interface Destination {
  workspaceId?: string;
  topicId?: string;
}

interface PhotoDraft extends Destination {
  photo?: LocalAttachment;
  caption: string;
  locationId?: string;
}

const NO_DESTINATION: Destination = {};
const EMPTY_DRAFT: PhotoDraft = { caption: '' };

/** A draft keeps the photo's file on the phone until it is queued. */
export function usePhotoDraft() {
  return useDraft('postPhoto', EMPTY_DRAFT);
}

/** Remembers the topic of the member's latest message. */
export function recordLastTopic(messages: Message[]): AppThunk {
  return (dispatch, getState) => {
    const { account, drafts } = getState();
    const ownMessage = messages.findLast(({ senderId }) => senderId === account.me?.member?.id);
    if (!ownMessage || ownMessage.topicId === (drafts[LAST_TOPIC_KEY] as Destination | undefined)?.topicId) return;
    void dispatch(saveDraft(LAST_TOPIC_KEY, { workspaceId: ownMessage.workspaceId, topicId: ownMessage.topicId }));
  };
}

/** Returns the chosen topic, or else the member's last one, or else the most active open topic. */
export function useDestination(choice: Destination = NO_DESTINATION) {
  const lastTopic = useDraft(LAST_TOPIC_KEY, NO_DESTINATION).draft;
  const { workspaceId, topicId } = choice.workspaceId ? choice : lastTopic;
  const workspaces = [...useWorkspaces()].sort((a, b) =>
    (b.lastMessage?.createdAt ?? '').localeCompare(a.lastMessage?.createdAt ?? ''),
  );
  const workspace = workspaces.find(({ id }) => id === workspaceId) ?? workspaces[0];
  const topicsQuery = workspaceApi.useTopicPagesInfiniteQuery(
    { workspaceId: workspace?.id ?? '', archived: false },
    { skip: !workspace },
  );
  const topics = (topicsQuery.currentData?.pages ?? [])
    .flatMap((page) => page.items)
    .sort((a, b) => b.lastMessageAt.localeCompare(a.lastMessageAt));
  return { workspaces, workspace, topicsQuery, topics, topic: topics.find(({ id }) => id === topicId) ?? topics[0] };
}
