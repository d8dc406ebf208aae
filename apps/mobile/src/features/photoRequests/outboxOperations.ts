import { api, type PhotoAnswerInput } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { createItemSelector, type OutboxOperation } from '../../sync/outboxOperation';
import { storeResponses } from './cacheUpdates';

/** This is a stored format. An item without attachments declines. */
export interface AnswerPayload extends Pick<PhotoAnswerInput, 'attempt' | 'takenAt'> {
  responseId: string;
  title: string;
  note: string;
}

export const answerOperation: OutboxOperation<AnswerPayload> = {
  name: 'photoRequest.answer',
  getQueueKey: ({ responseId }) => `photoResponse:${responseId}`,
  describe: ({ payload }) => ({ title: 'Answer to a photo request', text: payload.note || undefined }),
  selectDestination: (_state, { title }) => title,
  send:
    ({ clientId, payload: { responseId, attempt, note, takenAt }, attachments }) =>
    async (dispatch) => {
      const photoAnswerInput = { clientId, attempt, note, takenAt, attachmentIds: attachments.map(({ id }) => id) };
      const response = await dispatch(
        callEndpoint(api.endpoints.answerPhotoRequest, { id: responseId, photoAnswerInput }),
      );
      dispatch(storeResponses([response]));
    },
};

export const selectQueuedAnswers = createItemSelector(answerOperation);
