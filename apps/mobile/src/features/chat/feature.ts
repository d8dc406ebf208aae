import type { Feature } from '../common/feature';
import { ChatScreen } from './ChatScreen';
import { cachedMessages, messagesChanged, messagesReceived, workspacesDropped } from './messagesSlice';
import { deleteMessageOperation, sendMessageOperation } from './outboxOperations';
import { trimClosedTopics } from './retention';

declare module '../common/feature' {
  interface Routes {
    /** With `sequence`, the topic opens at that message. */
    Chat: { topicId: string; sequence?: number };
  }
}

export const chatFeature: Feature = {
  screens: [{ name: 'Chat', component: ChatScreen }],
  cachedSlices: [cachedMessages],
  outboxOperations: [sendMessageOperation, deleteMessageOperation],
  errorTexts: {
    topic_archived: 'This topic has been archived.',
  },
  eventHandlers: {
    'message.new': (messages) => (dispatch) => {
      dispatch(messagesReceived(messages));
      dispatch(trimClosedTopics());
    },
    'message.updated': (messages) => (dispatch) => void dispatch(messagesChanged(messages)),
    'message.deleted': (messages) => (dispatch) => void dispatch(messagesChanged(messages)),
    'access.changed': (changes) => (dispatch) => void dispatch(workspacesDropped(changes.map(({ id }) => id))),
  },
};
