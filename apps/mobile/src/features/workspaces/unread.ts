import { createSelector } from '@reduxjs/toolkit';

import { api, type Message, type TopicUnread } from '../../api/api.gen';
import { patchQueries } from '../../sync/patchQueries';
import type { AppState, AppThunk } from '../../sync/types';
import { createBadgeSelector } from '../common/account';

/** The server stops counting here. */
const MAX_UNREAD_COUNT = 100;

const selectUnreadQuery = api.endpoints.listUnread.select();

/** The server's counts, without the topics that were read on this phone since. */
const selectUnreadTopics = createSelector(
  [(state: AppState) => selectUnreadQuery(state).data, (state: AppState) => state.readMarkers],
  (list, markers) =>
    list?.items.filter(({ topicId, coveredSequence }) => (markers[topicId]?.sequence ?? 0) < coveredSequence),
);

function sumCounts(topics: TopicUnread[] = []): number {
  return topics.reduce((sum, topic) => sum + topic.unreadCount, 0);
}

/** Takes the ID of a topic or of a workspace. */
export function selectUnreadCount(state: AppState, id: string): number {
  return sumCounts(
    selectUnreadTopics(state)?.filter(({ topicId, workspaceId }) => id === topicId || id === workspaceId),
  );
}

/** Takes the ID of a topic or of a workspace. */
export function selectHasUnreadMention(state: AppState, id: string): boolean {
  return (selectUnreadTopics(state) ?? []).some(
    ({ topicId, workspaceId, mentionSequence = 0 }) =>
      (id === topicId || id === workspaceId) && mentionSequence > (state.readMarkers[topicId]?.sequence ?? 0),
  );
}

const selectServerBadgeCount = createBadgeSelector('workspaces');

export function selectTotalUnreadCount(state: AppState): number {
  const topics = selectUnreadTopics(state);
  return topics ? sumCounts(topics) : selectServerBadgeCount(state);
}

/** Returns the sequence after the read marker, or undefined when nothing is unread. */
export function selectFirstUnreadSequence(state: AppState, topicId: string): number | undefined {
  const unread = selectUnreadTopics(state)?.find((topic) => topic.topicId === topicId);
  return unread && Math.max(unread.lastReadSequence, state.readMarkers[topicId]?.sequence ?? 0) + 1;
}

/** Counts others' messages above the sequence that a count already covers. */
export function countNewMessages(messages: Message[]): AppThunk {
  return (dispatch, getState) => {
    const memberId = getState().account.me?.member?.id;
    const unreadMessages = messages.filter(({ senderId, deletedAt }) => senderId !== memberId && !deletedAt);
    dispatch(
      patchQueries(api.endpoints.listUnread, ({ items }) => {
        for (const { topicId, workspaceId, sequence, mentions } of unreadMessages) {
          const mentionSequence = mentions?.some((mention) => mention.memberId === memberId) ? sequence : undefined;
          const unread = items.find((topic) => topic.topicId === topicId);
          if (!unread) {
            items.push({
              topicId,
              workspaceId,
              lastReadSequence: sequence - 1,
              coveredSequence: sequence,
              unreadCount: 1,
              mentionSequence,
            });
          } else if (sequence > unread.coveredSequence) {
            unread.coveredSequence = sequence;
            unread.mentionSequence = mentionSequence ?? unread.mentionSequence;
            unread.unreadCount = Math.min(unread.unreadCount + 1, MAX_UNREAD_COUNT);
          }
        }
      }),
    );
  };
}

export function dropUnreadCounts(workspaceIds: string[]): AppThunk {
  return patchQueries(api.endpoints.listUnread, ({ items }) => ({
    items: items.filter(({ workspaceId }) => !workspaceIds.includes(workspaceId)),
  }));
}
