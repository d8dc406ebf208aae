import type { Topic } from '../../api/api.gen';
import type { AppState } from '../../sync/types';
import { selectConversations } from '../workspaces/lookups';
import { selectUnsentPreview } from '../workspaces/topicDraft';
import { selectUnreadCount } from '../workspaces/unread';

const MIN_HOME_ROW_COUNT = 5;

/** The conversations with a message, a draft or an unsent message, newest activity first. */
export function selectStartedConversations(state: AppState): Topic[] {
  return (selectConversations(state) ?? [])
    .filter(({ id, lastMessage }) => lastMessage ?? selectUnsentPreview(state, id))
    .sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt));
}

/** The latest conversations, and every older one that counts toward the tab's badge. */
export function selectHomeConversations(state: AppState): Topic[] {
  return selectStartedConversations(state).filter(
    ({ id }, index) => index < MIN_HOME_ROW_COUNT || selectUnreadCount(state, id) > 0,
  );
}
