import { createSelector } from '@reduxjs/toolkit';

import type { PhotoRequestResponse } from '../../api/api.gen';
import type { OutboxItem } from '../../sync/outboxSlice';
import { selectQueuedAnswers, type AnswerPayload } from './outboxOperations';
import { selectPrefetchedRequests } from './photoRequestApi';
import { isOpen } from './status';

/** Whether the location still has to answer, with the outbox applied. A failed answer does not count. */
export function needsAnswer(response: PhotoRequestResponse, queuedAnswers: OutboxItem<AnswerPayload>[]): boolean {
  const isAnswerQueued = queuedAnswers.some(
    ({ payload, failureCode }) =>
      payload.responseId === response.id && payload.attempt === response.attempt && !failureCode,
  );
  return isOpen(response) && !isAnswerQueued;
}

/** The requests that the server counts as open for the member's location. */
export const selectStoredOpenRequests = createSelector([selectPrefetchedRequests], (requests) =>
  requests.filter(({ response }) => response && isOpen(response)),
);

/** The requests that the member's location still has to answer. */
export const selectOpenRequests = createSelector(
  [selectPrefetchedRequests, selectQueuedAnswers],
  (requests, queuedAnswers) => requests.filter(({ response }) => response && needsAnswer(response, queuedAnswers)),
);
