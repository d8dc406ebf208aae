import { createSelector } from '@reduxjs/toolkit';

import type { ApiError } from '../api/errors';
import { selectOutboxItems, type LocalAttachment, type OutboxItem } from './outboxSlice';
import type { AppState, AppThunk } from './types';

export interface OutboxRequest<Payload> {
  payload: Payload;
  attachments?: LocalAttachment[];
  dependencyIds?: string[];
  /** Generated when absent. Pass one when the queue key or a screen needs the new record's ID beforehand. */
  clientId?: string;
}

/** One type of queued write. */
export interface OutboxOperation<Payload> {
  /** Stored with each item, so it never changes. */
  name: string;
  /** What the connection banner counts, such as "message". Without it, the banner says "item". */
  noun?: string;
  /** Names the topic or record whose writes must stay in order. */
  getQueueKey(payload: Payload, clientId: string): string;
  /** Sends the write, after its attachments, and puts the result in the cache. Rejects with an ApiError. */
  send(item: OutboxItem<Payload>): AppThunk<Promise<unknown>>;
  /** What the outbox screen shows: a title such as "Task comment", and the user's text for copying. */
  describe(item: OutboxItem<Payload>): { title: string; text?: string };
  /** Names where the write goes, such as its topic, for the outbox screen. */
  selectDestination?(state: AppState, payload: Payload): string | undefined;
  /** Queues the reversal of a discarded item that the server had already stored. Without one, the write stands. */
  undo?(item: OutboxItem<Payload>): AppThunk<Promise<unknown>>;
}

/**
 * Queues a write and resolves to its clientId once it is on disk. Clear the user's input only after that.
 * It makes no request, so its only error is `storage_failed`.
 */
export function enqueue<Payload>(
  operation: OutboxOperation<Payload>,
  request: OutboxRequest<Payload>,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { outbox, device }) => {
    const { payload, attachments = [], dependencyIds = [], clientId = device.generateUuid() } = request;
    const queueKey = operation.getQueueKey(payload, clientId);
    try {
      await outbox.add({ clientId, operation: operation.name, queueKey, payload, attachments, dependencyIds });
    } catch (error) {
      throw Object.assign(new Error(String(error)), { status: 0, code: 'storage_failed' }) satisfies ApiError;
    }
    return clientId;
  };
}

/** Queues a failed item again, with the items that failed because of it. */
export function retryOutboxItem(clientId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { outbox }) => outbox.retry(clientId);
}

/** Removes an item and cancels its upload. */
export function discardOutboxItem(clientId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { outbox }) => outbox.discard(clientId);
}

/** Returns a memoized selector of one operation's items, in order. Screens show them on top of the server's data. */
export function createItemSelector<Payload>(
  operation: OutboxOperation<Payload>,
): (state: AppState) => OutboxItem<Payload>[] {
  return createSelector(
    [selectOutboxItems],
    (items) => items.filter((item) => item.operation === operation.name) as OutboxItem<Payload>[],
  );
}
