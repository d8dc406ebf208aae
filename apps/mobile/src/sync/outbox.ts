import { api } from '../api/api.gen';
import { isSessionError, isTransientError, STORED_WITHOUT_RECORD, toApiError, type ApiError } from '../api/errors';
import { getBackoffDelayMs } from './backoff';
import { callEndpoint } from './callEndpoint';
import type { MemberStorage } from './memberStorage';
import type { OutboxOperation } from './outboxOperation';
import { itemRemoved, itemsAdded, itemUpdated, listFileIds, type OutboxItem } from './outboxSlice';
import type { StoreApi, SyncFeature } from './types';
import { uploadAttachments } from './upload';

const DEPENDENCY_FAILED = 'dependency_failed';

type NewItem = Omit<OutboxItem, 'position' | 'createdAt' | 'hasUploaded' | 'wasAttempted'>;

/** Sends queued writes: each queue in order with one item in flight, and separate queues independently. */
export class Outbox {
  private isOnline = false;
  private nextPosition = 0;
  /** The item in flight in each queue, by queue key. */
  private readonly attempts = new Map<string, { clientId: string; controller: AbortController }>();
  /** The pending retry of each item, by clientId. */
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly failureCounts = new Map<string, number>();

  constructor(
    private readonly store: StoreApi,
    private readonly storage: MemberStorage,
    private readonly features: SyncFeature[],
  ) {}

  async load(): Promise<void> {
    const items = Object.values(await this.storage.load<OutboxItem>('outbox')).sort((a, b) => a.position - b.position);
    this.nextPosition = (items.at(-1)?.position ?? 0) + 1;
    this.store.dispatch(itemsAdded(items));
  }

  /** Going online skips pending retry delays. Going offline cancels uploads, so that time offline costs no retry. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.retryTimers.forEach((timer) => clearTimeout(timer));
    this.retryTimers.clear();
    if (!isOnline) this.attempts.forEach(({ controller }) => controller.abort());
    this.flush();
  }

  async add(newItem: NewItem): Promise<void> {
    const item = {
      ...newItem,
      position: this.nextPosition++,
      createdAt: new Date().toISOString(),
      hasUploaded: false,
      wasAttempted: false,
    };
    await this.storage.put('outbox', item.clientId, item);
    if (!this.findItem(item.clientId)) this.store.dispatch(itemsAdded([item]));
    this.flush();
  }

  async retry(clientId: string): Promise<void> {
    const dependents = this.listDependents(clientId).filter((item) => item.failureCode === DEPENDENCY_FAILED);
    await Promise.all([
      this.updateItem(clientId, { failureCode: undefined, failureFields: undefined }),
      ...dependents.map((item) => this.retry(item.clientId)),
    ]);
    this.flush();
  }

  async discard(clientId: string): Promise<void> {
    const item = this.findItem(clientId);
    if (!item) return;
    this.abortAttempt(item);
    const dependentsFailed = this.listDependents(clientId).map((dependent) =>
      this.updateItem(dependent.clientId, { failureCode: DEPENDENCY_FAILED }),
    );
    await Promise.all([...dependentsFailed, item.wasAttempted ? this.markDiscarded(item) : this.removeItem(item)]);
    this.flush();
  }

  private flush(): void {
    if (!this.isOnline) return;
    const { items, discardedItems } = this.store.getState().outbox;
    const visitedQueueKeys = new Set(this.attempts.keys());
    // A cancellation goes first in its queue, so that the discarded write cannot be stored after a later one.
    for (const item of [...discardedItems, ...items]) {
      if (item.failureCode || visitedQueueKeys.has(item.queueKey)) continue;
      visitedQueueKeys.add(item.queueKey);
      const isWaiting =
        this.retryTimers.has(item.clientId) ||
        this.listDependencies(item).some((dependency) => !dependency.failureCode);
      if (!isWaiting) void this.runAttempt(item);
    }
  }

  private async runAttempt(item: OutboxItem): Promise<void> {
    const attempt = { clientId: item.clientId, controller: new AbortController() };
    const { signal } = attempt.controller;
    this.attempts.set(item.queueKey, attempt);
    try {
      await (item.isDiscarded ? this.cancelWrite(item, signal) : this.sendItem(item, signal));
    } catch (error) {
      if (!signal.aborted) await this.handleFailure(item, toApiError(error));
    } finally {
      if (this.attempts.get(item.queueKey) === attempt) this.attempts.delete(item.queueKey);
      this.flush();
    }
  }

  /** Frees the item's queue without waiting for its request or its retry delay to end. */
  private abortAttempt({ clientId, queueKey }: OutboxItem): void {
    clearTimeout(this.retryTimers.get(clientId));
    this.retryTimers.delete(clientId);
    const attempt = this.attempts.get(queueKey);
    if (attempt?.clientId !== clientId) return;
    attempt.controller.abort();
    this.attempts.delete(queueKey);
  }

  /** Makes the server refuse a request of `item` that arrives late, and reverses a write that it has stored. */
  private async cancelWrite(item: OutboxItem, signal: AbortSignal): Promise<void> {
    const request = { writeCancellationInput: { writeId: item.clientId } };
    const { wasStored } = await this.store.dispatch(callEndpoint(api.endpoints.cancelWrite, request, signal));
    // The reversal is written before the item is removed, so a crash between the two cannot lose it.
    const undo = wasStored && this.getOperation(item).undo?.(item);
    if (undo) await this.store.dispatch(undo);
    await this.removeItem(item);
  }

  private async sendItem(item: OutboxItem, signal: AbortSignal): Promise<void> {
    if (this.listDependencies(item).length > 0) {
      await this.updateItem(item.clientId, { failureCode: DEPENDENCY_FAILED });
      return;
    }
    if (!item.hasUploaded) {
      await this.store.dispatch(uploadAttachments(item, signal));
      if (signal.aborted) return;
      await this.updateItem(item.clientId, { hasUploaded: true, wasAttempted: true });
    }
    if (signal.aborted) return;
    await this.store.dispatch(this.getOperation(item).send(item));
    if (this.findItem(item.clientId)) await this.removeItem(item);
  }

  private async handleFailure(item: OutboxItem, error: ApiError): Promise<void> {
    if (isTransientError(error) || isSessionError(error)) {
      this.scheduleRetry(item.clientId);
    } else if (item.isDiscarded || error.code === STORED_WITHOUT_RECORD.code) {
      await this.removeItem(item);
    } else if (error.code === 'attachment_missing' && item.hasUploaded && item.attachments.length > 0) {
      // An earlier attempt uploaded the files, and the server has since cleaned them up.
      await this.updateItem(item.clientId, { hasUploaded: false });
    } else {
      await this.updateItem(item.clientId, {
        failureCode: error.code,
        failureFields: error.fields,
        hasUploaded: false,
      });
    }
  }

  private scheduleRetry(clientId: string): void {
    const failureCount = this.failureCounts.get(clientId) ?? 0;
    this.failureCounts.set(clientId, failureCount + 1);
    const timer = setTimeout(() => {
      this.retryTimers.delete(clientId);
      this.flush();
    }, getBackoffDelayMs(failureCount));
    this.retryTimers.set(clientId, timer);
  }

  private async updateItem(clientId: string, changes: Partial<OutboxItem>): Promise<void> {
    const item = this.findItem(clientId);
    if (!item) return;
    const updatedItem = { ...item, ...changes };
    this.store.dispatch(itemUpdated(updatedItem));
    await this.storage.put('outbox', clientId, updatedItem);
  }

  private async markDiscarded(item: OutboxItem): Promise<void> {
    const discardedItem = { ...item, isDiscarded: true, failureCode: undefined, dependencyIds: [] };
    this.store.dispatch(itemRemoved(item.clientId));
    this.store.dispatch(itemsAdded([discardedItem]));
    await this.storage.put('outbox', item.clientId, discardedItem);
  }

  private async removeItem(item: OutboxItem): Promise<void> {
    this.failureCounts.delete(item.clientId);
    this.store.dispatch(itemRemoved(item.clientId));
    await this.storage.remove('outbox', item.clientId);
    await this.storage.deleteUnreferencedFiles(item.attachments.flatMap(listFileIds));
  }

  private getOperation(item: OutboxItem): OutboxOperation<unknown> {
    return findOperation(this.features, item);
  }

  private listItems(): OutboxItem[] {
    return this.store.getState().outbox.items;
  }

  private findItem(clientId: string): OutboxItem | undefined {
    return this.listItems().find((item) => item.clientId === clientId);
  }

  private listDependencies(item: OutboxItem): OutboxItem[] {
    return item.dependencyIds.flatMap((clientId) => this.findItem(clientId) ?? []);
  }

  private listDependents(clientId: string): OutboxItem[] {
    return this.listItems().filter((item) => item.dependencyIds.includes(clientId));
  }
}

export function findOperation(features: SyncFeature[], item: OutboxItem): OutboxOperation<unknown> {
  const operation = features
    .flatMap((feature) => feature.outboxOperations ?? [])
    .find(({ name }) => name === item.operation);
  if (!operation) throw new Error(`outbox operation ${item.operation} is not registered`);
  return operation;
}
