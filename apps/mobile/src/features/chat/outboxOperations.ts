import { api, type MessageInput } from '../../api/api.gen';
import { toApiError } from '../../api/errors';
import { callEndpoint } from '../../sync/callEndpoint';
import { createItemSelector, enqueue, type OutboxOperation } from '../../sync/outboxOperation';
import { messagesReceived } from './messagesSlice';

export type SendMessagePayload = Omit<MessageInput, 'clientId'> & { topicId: string };

const getTopicQueueKey = ({ topicId }: { topicId: string }) => `topic:${topicId}`;

export const deleteMessageOperation: OutboxOperation<{ topicId: string; messageId: string }> = {
  name: 'message.delete',
  getQueueKey: getTopicQueueKey,
  describe: () => ({ title: 'Deleting a message' }),
  send:
    ({ payload }) =>
    async (dispatch) => {
      try {
        dispatch(
          messagesReceived([await dispatch(callEndpoint(api.endpoints.deleteMessage, { id: payload.messageId }))]),
        );
      } catch (error) {
        // A discarded message that never reached the server needs no deletion.
        if (toApiError(error).code !== 'not_found') throw error;
      }
    },
};

export const sendMessageOperation: OutboxOperation<SendMessagePayload> = {
  name: 'message.send',
  getQueueKey: getTopicQueueKey,
  describe: ({ payload }) => ({ title: 'Message', text: payload.body }),
  send:
    ({ clientId, payload: { topicId, ...input } }) =>
    async (dispatch, _getState, { connection }) => {
      const messageInput = { ...input, clientId };
      const frame = { ...messageInput, topicId };
      const ack = await connection.sendFrame('message.send', frame);
      const message =
        ack?.message ?? (await dispatch(callEndpoint(api.endpoints.sendMessage, { id: topicId, messageInput })));
      dispatch(messagesReceived([message]));
    },
  undo: ({ clientId, payload }) =>
    enqueue(deleteMessageOperation, { payload: { topicId: payload.topicId, messageId: clientId } }),
};

export const selectPendingMessages = createItemSelector(sendMessageOperation);
