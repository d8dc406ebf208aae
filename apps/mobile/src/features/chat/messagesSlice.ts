import { createSlice, original, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';

import type { Message } from '../../api/api.gen';
import { pickNewer } from '../../api/versions';
import type { AppState, CachedSlice } from '../../sync/types';
import { omitDeletedQuote } from '../workspaces/latestMessage';

/** What stays in memory of the topics that are not open. */
const MAX_RETAINED_TOPIC_COUNT = 80;
const MAX_RETAINED_MESSAGE_COUNT = 200;
const MAX_PERSISTED_TOPIC_COUNT = 40;
const MAX_PERSISTED_MESSAGE_COUNT = 50;

/**
 * The known messages of each topic in ascending sequence. A missing sequence is a range that is not loaded.
 * Events keep every entry current, and bring each message that follows its last one.
 */
type MessagesState = Record<string, Message[]>;

declare module '../../sync/types' {
  interface AppState {
    messages: MessagesState;
  }
}

function mergeMessages(cached: Message[], incoming: Message[]): Message[] {
  const messagesBySequence = new Map(cached.map((message) => [message.sequence, message]));
  for (const message of incoming) {
    // At an equal version the cached object stays, so its row does not render again.
    const known = messagesBySequence.get(message.sequence);
    messagesBySequence.set(message.sequence, known ? pickNewer(message, known) : message);
  }
  const messages = [...messagesBySequence.values()].sort((a, b) => a.sequence - b.sequence);
  const deletedIds = new Set(messages.filter(({ deletedAt }) => deletedAt).map(({ id }) => id));
  const merged = messages.map((message) => omitDeletedQuote(message, deletedIds));
  // An own message arrives twice, by ack and by event. The second must not render the list again.
  return merged.every((message, index) => message === cached[index]) ? cached : merged;
}

function mergeIntoTopics(state: MessagesState, messages: Message[]): void {
  const cached = original(state) ?? state;
  for (const topicId of new Set(messages.map((message) => message.topicId))) {
    state[topicId] = mergeMessages(
      cached[topicId] ?? [],
      messages.filter((message) => message.topicId === topicId),
    );
  }
}

const initialState: MessagesState = {};

const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    messagesReceived(state, { payload }: PayloadAction<Message[]>) {
      mergeIntoTopics(state, payload);
    },
    // Batched with the removal of its outbox item, so that an ack renders the list once.
    messageAcknowledged: {
      prepare: prepareAutoBatched<Message>(),
      reducer: (state, { payload }: PayloadAction<Message>) => mergeIntoTopics(state, [payload]),
    },
    messagesChanged(state, { payload }: PayloadAction<Message[]>) {
      // An old message must not start an entry, whose last message counts as the topic's latest.
      mergeIntoTopics(
        state,
        payload.filter(({ topicId }) => topicId in state),
      );
    },
    emptyTopicLoaded(state, { payload: topicId }: PayloadAction<string>) {
      state[topicId] ??= [];
    },
    workspacesDropped(state, { payload: workspaceIds }: PayloadAction<string[]>) {
      for (const [topicId, [message]] of Object.entries(state)) {
        if (message && workspaceIds.includes(message.workspaceId)) delete state[topicId];
      }
    },
    topicsTrimmed(state, { payload }: PayloadAction<{ keptTopicIds: string[] }>) {
      listByActivity(original(state) ?? state)
        .filter(([topicId]) => !payload.keptTopicIds.includes(topicId))
        .forEach(([topicId, messages], index) => {
          // The latest message stays, or an older page in flight would start an entry and count as the latest.
          const maxCount = index < MAX_RETAINED_TOPIC_COUNT ? MAX_RETAINED_MESSAGE_COUNT : 1;
          if (messages.length > maxCount) state[topicId] = messages.slice(-maxCount);
        });
    },
  },
});

export const {
  messagesReceived,
  messageAcknowledged,
  messagesChanged,
  emptyTopicLoaded,
  workspacesDropped,
  topicsTrimmed,
} = messagesSlice.actions;

function getActivityTime(messages: Message[]): number {
  return Date.parse(messages.at(-1)?.createdAt ?? '') || 0;
}

/** Returns the topics' entries, most recently active first. */
function listByActivity(state: MessagesState): [string, Message[]][] {
  return Object.entries(state)
    .map((entry) => ({ entry, activityTime: getActivityTime(entry[1]) }))
    .sort((a, b) => b.activityTime - a.activityTime)
    .map(({ entry }) => entry);
}

export const cachedMessages: CachedSlice = {
  name: messagesSlice.name,
  reducer: messagesSlice.reducer,
  selectPersistedState: (state) =>
    Object.fromEntries(
      listByActivity(state.messages)
        .slice(0, MAX_PERSISTED_TOPIC_COUNT)
        .map(([topicId, messages]) => [topicId, messages.slice(-MAX_PERSISTED_MESSAGE_COUNT)]),
    ),
};

const NO_MESSAGES: Message[] = [];

export function selectTopicMessages(state: AppState, topicId: string): Message[] {
  return state.messages[topicId] ?? NO_MESSAGES;
}

export function selectMessage(state: AppState, topicId: string, messageId: string | undefined): Message | undefined {
  return messageId ? state.messages[topicId]?.findLast(({ id }) => id === messageId) : undefined;
}

/** Whether the topic can be shown at `sequence`, or at its latest message when that is undefined. */
export function selectCanShowTopic(state: AppState, topicId: string, sequence: number | undefined): boolean {
  const messages = state.messages[topicId];
  if (!messages) return false;
  // Events bring a message that is newer than the cached ones.
  const isAtLatest = sequence === undefined || sequence > (messages.at(-1)?.sequence ?? 0);
  return isAtLatest || messages.some((message) => message.sequence === sequence);
}
