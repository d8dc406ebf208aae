import { api, type ReactionInput } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { createItemSelector, type OutboxOperation } from '../../sync/outboxOperation';
import { messagesChanged } from '../chat/messagesSlice';
import { selectTopicTitle } from '../workspaces/lookups';

type ReactionPayload = Omit<ReactionInput, 'clientId'> & { topicId: string; messageId: string };

export const reactionOperation: OutboxOperation<ReactionPayload> = {
  name: 'reaction.set',
  getQueueKey: ({ messageId }) => `reactions:${messageId}`,
  describe: ({ payload }) => ({ title: payload.isActive ? 'Reaction' : 'Removing a reaction' }),
  selectDestination: selectTopicTitle,
  send:
    ({ clientId, payload: { messageId, kind, isActive } }) =>
    async (dispatch) => {
      const request = { id: messageId, reactionInput: { clientId, kind, isActive } };
      dispatch(messagesChanged([await dispatch(callEndpoint(api.endpoints.setReaction, request))]));
    },
};

export const selectPendingReactions = createItemSelector(reactionOperation);
