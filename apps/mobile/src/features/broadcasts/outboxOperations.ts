import { api, type BroadcastInput } from '../../api/api.gen';
import { ignoreNotFound } from '../../api/errors';
import { callEndpoint } from '../../sync/callEndpoint';
import { createItemSelector, enqueue, type OutboxOperation } from '../../sync/outboxOperation';
import { storeBroadcasts, storeNewBroadcasts, storeOwnReceipts } from './broadcastCache';

export type SendBroadcastPayload = Required<Omit<BroadcastInput, 'clientId' | 'attachmentIds' | 'photoRequest'>> &
  Pick<BroadcastInput, 'photoRequest'>;

interface BroadcastReference {
  broadcastId: string;
}

const getBroadcastQueueKey = ({ broadcastId }: BroadcastReference) => `broadcast:${broadcastId}`;

export const retractOperation: OutboxOperation<BroadcastReference> = {
  name: 'broadcast.retract',
  getQueueKey: getBroadcastQueueKey,
  describe: () => ({ title: 'Withdrawing a broadcast' }),
  send:
    ({ payload }) =>
    async (dispatch) => {
      try {
        dispatch(
          storeBroadcasts([await dispatch(callEndpoint(api.endpoints.retractBroadcast, { id: payload.broadcastId }))]),
        );
      } catch (error) {
        // A discarded broadcast that never reached the server needs no retraction.
        ignoreNotFound(error);
      }
    },
};

export const sendOperation: OutboxOperation<SendBroadcastPayload> = {
  name: 'broadcast.send',
  noun: 'broadcast',
  getQueueKey: (_payload, clientId) => getBroadcastQueueKey({ broadcastId: clientId }),
  describe: ({ payload }) => ({
    title: payload.isDirective ? 'Directive' : 'Announcement',
    text: `${payload.title}\n\n${payload.body}`.trim(),
  }),
  send:
    ({ clientId, payload, attachments }) =>
    async (dispatch) => {
      const broadcastInput = { ...payload, clientId, attachmentIds: attachments.map(({ id }) => id) };
      dispatch(storeNewBroadcasts([await dispatch(callEndpoint(api.endpoints.sendBroadcast, { broadcastInput }))]));
    },
  undo: ({ clientId }) => enqueue(retractOperation, { payload: { broadcastId: clientId } }),
};

export const markReadOperation: OutboxOperation<BroadcastReference> = {
  name: 'broadcast.markRead',
  getQueueKey: getBroadcastQueueKey,
  describe: () => ({ title: 'Marking a broadcast as read' }),
  send:
    ({ payload }) =>
    async (dispatch) => {
      dispatch(
        storeOwnReceipts([await dispatch(callEndpoint(api.endpoints.markBroadcastRead, { id: payload.broadcastId }))]),
      );
    },
};

export const acknowledgeOperation: OutboxOperation<BroadcastReference & { title: string }> = {
  name: 'broadcast.acknowledge',
  getQueueKey: getBroadcastQueueKey,
  describe: ({ payload }) => ({ title: 'Acknowledgement', text: payload.title }),
  send:
    ({ clientId, payload }) =>
    async (dispatch) => {
      const request = { id: payload.broadcastId, acknowledgementInput: { clientId } };
      dispatch(storeOwnReceipts([await dispatch(callEndpoint(api.endpoints.acknowledgeBroadcast, request))]));
    },
};

export const selectQueuedBroadcasts = createItemSelector(sendOperation);
export const selectQueuedRetractions = createItemSelector(retractOperation);
export const selectQueuedReads = createItemSelector(markReadOperation);
export const selectQueuedAcknowledgements = createItemSelector(acknowledgeOperation);
