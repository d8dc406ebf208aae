import { api, type Submission } from '../../api/api.gen';
import { ignoreNotFound } from '../../api/errors';
import { callEndpoint } from '../../sync/callEndpoint';
import { createItemSelector, enqueue, type OutboxOperation } from '../../sync/outboxOperation';
import { storeOwnSubmission, storeSubmissions } from './cacheUpdates';
import type { FilledForm } from './rules/entries';
import { describeAnswers } from './submissions/answerTexts';

/** A form with everything that shows it, so that a queued one renders like a stored one. This is a stored format. */
export type SubmittedForm = FilledForm &
  Pick<Submission, 'templateId' | 'templateVersion' | 'templateName' | 'builtIn' | 'approverRole'>;

/** Reverses a discarded submission that the server may have stored. */
export const withdrawOperation: OutboxOperation<{ submissionId: string }> = {
  name: 'submission.withdraw',
  getQueueKey: ({ submissionId }) => `submission:${submissionId}`,
  describe: () => ({ title: 'Withdrawing a form' }),
  send:
    ({ payload }) =>
    async (dispatch) => {
      const request = { id: payload.submissionId, submissionStatusInput: { status: 'withdrawn' } } as const;
      try {
        dispatch(storeSubmissions([await dispatch(callEndpoint(api.endpoints.setSubmissionStatus, request))]));
      } catch (error) {
        ignoreNotFound(error);
      }
    },
};

export const submitOperation: OutboxOperation<SubmittedForm> = {
  name: 'submission.create',
  noun: 'form',
  getQueueKey: (_form, clientId) => `submission:${clientId}`,
  describe: ({ payload }) => ({ title: `Form: ${payload.templateName}`, text: describeAnswers(payload) }),
  send:
    ({ clientId, payload: { templateId, templateVersion, values, currency } }) =>
    async (dispatch) => {
      const submissionInput = { clientId, templateId, templateVersion, values, currency };
      dispatch(storeOwnSubmission(await dispatch(callEndpoint(api.endpoints.createSubmission, { submissionInput }))));
    },
  undo: ({ clientId }) => enqueue(withdrawOperation, { payload: { submissionId: clientId } }),
};

export const selectQueuedSubmissions = createItemSelector(submitOperation);
