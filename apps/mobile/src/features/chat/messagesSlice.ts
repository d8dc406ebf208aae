import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Message } from '../../api/api.gen';
import { pickNewer } from '../../api/versions';
import type { AppState, CachedSlice } from '../../sync/types';

const MAX_PERSISTED_MESSAGE_COUNT = 50;

/** The known messages of each topic in ascending sequence. A missing sequence is a range that is not loaded. */
type MessagesState = Record<string, Message[]>;

declare module '../../sync/types' {
  interface AppState {
    messages: MessagesState;
  }
}

const initialState: MessagesState = {};

const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    messagesReceived(state, { payload }: PayloadAction<Message[]>) {
      for (const message of payload) {
        const messages = (state[message.topicId] ??= []);
        const index = messages.findLastIndex(({ sequence }) => sequence <= message.sequence);
        if (messages[index]?.sequence === message.sequence) messages[index] = pickNewer(messages[index], message);
        else messages.splice(index + 1, 0, message);
      }
    },
  },
});

export const { messagesReceived } = messagesSlice.actions;

export const cachedMessages: CachedSlice = {
  name: messagesSlice.name,
  reducer: messagesSlice.reducer,
  selectPersistedState: (state) =>
    Object.fromEntries(
      Object.entries(state.messages).map(([topicId, messages]) => [
        topicId,
        messages.slice(-MAX_PERSISTED_MESSAGE_COUNT),
      ]),
    ),
};

const NO_MESSAGES: Message[] = [];

export function selectTopicMessages(state: AppState, topicId: string): Message[] {
  return state.messages[topicId] ?? NO_MESSAGES;
}
