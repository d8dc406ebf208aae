import { api, type MessageInput } from '../../api/api.gen';
import { ignoreNotFound } from '../../api/errors';
import { callEndpoint } from '../../sync/callEndpoint';
import { createItemSelector, enqueue, type OutboxOperation } from '../../sync/outboxOperation';
import { updateLastMessages } from '../workspaces/cacheUpdates';
import { selectTopicTitle } from '../workspaces/lookups';
import { MESSAGE_KIND_LABELS } from '../workspaces/messageSummary';
import { getTopicKey } from '../workspaces/topicDraft';
import { messageAcknowledged, messagesChanged } from './messagesSlice';

export type SendMessagePayload = Omit<MessageInput, 'clientId'> & { topicId: string };
export type DeleteMessagePayload = { topicId: string; messageId: string };

export const deleteMessageOperation: OutboxOperation<DeleteMessagePayload> = {
  name: 'message.delete',
  // A deletion does not wait behind its topic's uploads. The server refuses a send that it overtakes.
  getQueueKey: ({ messageId }) => `message:${messageId}`,
  describe: () => ({ title: 'Deleting a message' }),
  selectDestination: selectTopicTitle,
  send:
    ({ payload }) =>
    async (dispatch) => {
      try {
        const message = await dispatch(callEndpoint(api.endpoints.deleteMessage, { id: payload.messageId }));
        dispatch(messagesChanged([message]));
        dispatch(updateLastMessages([message]));
      } catch (error) {
        // A discarded message that never reached the server needs no deletion.
        ignoreNotFound(error);
      }
    },
};

export const sendMessageOperation: OutboxOperation<SendMessagePayload> = {
  name: 'message.send',
  noun: 'message',
  getQueueKey: ({ topicId }) => getTopicKey(topicId),
  describe: ({ payload }) => ({ title: MESSAGE_KIND_LABELS[payload.kind], text: payload.body }),
  selectDestination: selectTopicTitle,
  send:
    ({ clientId, payload: { topicId, ...input } }) =>
    async (dispatch, _getState, { connection }) => {
      const messageInput = { ...input, clientId };
      const frame = { ...messageInput, topicId };
      const ack = await connection.sendFrame('message.send', frame);
      const message =
        ack?.message ?? (await dispatch(callEndpoint(api.endpoints.sendMessage, { id: topicId, messageInput })));
      dispatch(messageAcknowledged(message));
      dispatch(updateLastMessages([message]));
    },
  undo: ({ clientId, payload }) =>
    enqueue(deleteMessageOperation, { payload: { topicId: payload.topicId, messageId: clientId } }),
};

export const selectPendingMessages = createItemSelector(sendMessageOperation);
export const selectPendingDeletions = createItemSelector(deleteMessageOperation);
