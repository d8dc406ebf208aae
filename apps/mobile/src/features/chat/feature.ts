import type { Message } from '../../api/api.gen';
import type { AppThunk } from '../../sync/types';
import type { Feature } from '../common/feature';
import { ChatScreen } from './ChatScreen';
import { cachedMessages, messagesReceived } from './messagesSlice';
import { deleteMessageOperation, sendMessageOperation } from './outboxOperations';

declare module '../common/feature' {
  interface Routes {
    /** With `sequence`, the topic opens at that message. */
    Chat: { topicId: string; sequence?: number };
  }
}

function storeMessages(messages: Message[]): AppThunk {
  return (dispatch) => void dispatch(messagesReceived(messages));
}

export const chatFeature: Feature = {
  screens: [{ name: 'Chat', component: ChatScreen }],
  cachedSlices: [cachedMessages],
  outboxOperations: [sendMessageOperation, deleteMessageOperation],
  errorTexts: { topic_archived: 'This topic has been archived.' },
  eventHandlers: { 'message.new': storeMessages, 'message.deleted': storeMessages },
};
