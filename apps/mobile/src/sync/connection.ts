import type { FrameAck, ServerEvent } from '../api/api.gen';
import { requestRefused } from '../api/baseApi';
import { toApiError } from '../api/errors';
import type { Unsubscribe } from '../device/connectivity';
import type { Device } from '../device/types';
import { getBackoffDelayMs } from './backoff';
import { catchUpFinished, statusChanged } from './connectionSlice';
import { applyEvents, catchUp } from './events';
import type { Outbox } from './outbox';
import { SerialQueue } from './serialQueue';
import { loadAccount } from './session';
import { Socket } from './socket';
import type { StoreApi } from './types';

const EVENT_BATCH_DELAY_MS = 10;
const ACCOUNT_REFRESH_DELAY_MS = 500;
const POLL_AFTER_WRITE_DELAY_MS = 300;

type Timer = ReturnType<typeof setTimeout>;

/** Keeps the store in step with the server while a user is signed in. Without a socket, it polls. */
export class Connection {
  private subscriptions: Unsubscribe[] = [];
  private attempt = new AbortController();
  private failureCount = 0;
  private socket?: Socket;
  private isCaughtUp = false;
  private bufferedEvents: ServerEvent[] = [];
  private reconnectTimer?: Timer;
  private eventTimer?: Timer;
  private accountTimer?: Timer;
  private readonly accountQueue = new SerialQueue();

  constructor(
    private readonly store: StoreApi,
    private readonly device: Device,
    private readonly outbox: Outbox,
    private readonly apiUrl: string,
  ) {}

  start(): void {
    this.stop();
    let hadNetwork = true;
    this.subscriptions = [
      this.device.connectivity.subscribe((hasNetwork) => {
        if (!hasNetwork) this.goOffline();
        else if (!hadNetwork) this.reconnectNow();
        hadNetwork = hasNetwork;
      }),
      this.device.lifecycle.subscribe((isForeground) => {
        if (isForeground) this.reconnectNow();
        else void this.store.dispatch((_dispatch, _getState, { cacheWriter }) => cacheWriter.flush());
      }),
    ];
    this.reconnectNow();
  }

  stop(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.accountTimer);
    this.accountTimer = undefined;
    this.disconnect();
    this.outbox.setOnline(false);
  }

  reconnectNow(): void {
    this.failureCount = 0;
    void this.connect();
  }

  /** Sends a frame and resolves to its ack, or returns undefined when no socket is open. */
  sendFrame(type: string, data: { clientId: string }): Promise<FrameAck> | undefined {
    if (!this.socket?.isReady) return undefined;
    return this.socket.sendRequest(type, data).catch((error: unknown) => {
      this.store.dispatch(requestRefused(toApiError(error)));
      throw error;
    });
  }

  /** Fetches `me` again, and reconnects when the membership has changed. */
  async refreshAccount(signal?: AbortSignal): Promise<void> {
    const hasMemberChanged = await this.accountQueue.run(() => this.store.dispatch(loadAccount(signal)));
    if (hasMemberChanged && this.isStarted()) this.reconnectNow();
  }

  /** Refreshes the account soon, once for a burst of calls. */
  scheduleAccountRefresh(): void {
    if (!this.isStarted()) return;
    this.accountTimer ??= setTimeout(() => {
      this.accountTimer = undefined;
      this.refreshAccount().catch(() => this.scheduleReconnect());
    }, ACCOUNT_REFRESH_DELAY_MS);
  }

  /** Brings the next poll forward, so that the events of the member's own write arrive without a socket too. */
  pollUnlessLive(): void {
    if (this.reconnectTimer) this.scheduleReconnect(POLL_AFTER_WRITE_DELAY_MS);
  }

  private isStarted(): boolean {
    return this.subscriptions.length > 0;
  }

  private async connect(): Promise<void> {
    this.disconnect();
    const { signal } = (this.attempt = new AbortController());
    try {
      // The signal keeps a request that stalled on the previous network from delaying the next attempt.
      await this.refreshAccount(signal);
      if (signal.aborted) return;
      const { token, me } = this.store.getState().account;
      if (token && me?.member) await this.synchronize(token, signal);
      if (!signal.aborted) this.store.dispatch(statusChanged('online'));
    } catch {
      if (!signal.aborted) this.goOffline();
    }
  }

  /** Subscribes before the catch-up and buffers meanwhile, so that no event falls between the two. */
  private async synchronize(token: string, signal: AbortSignal): Promise<void> {
    const socket = (this.socket = new Socket(`${this.apiUrl.replace(/^http/, 'ws')}/ws?token=${token}`, {
      onEvent: (event) => this.bufferEvent(event),
      onDrop: () => this.scheduleReconnect(),
    }));
    await socket.opened;
    if (signal.aborted) return;
    this.outbox.setOnline(true);
    await this.store.dispatch(catchUp(signal));
    if (signal.aborted) return;

    this.isCaughtUp = true;
    this.applyBufferedEvents();
    this.store.dispatch(catchUpFinished());
    this.store.dispatch((dispatch, _getState, { features }) => {
      for (const { onCatchUp } of features) if (onCatchUp) dispatch(onCatchUp);
    });
    if (socket.isReady) this.failureCount = 0;
    else this.scheduleReconnect();
  }

  private bufferEvent(event: ServerEvent): void {
    this.bufferedEvents.push(event);
    if (this.isCaughtUp) this.eventTimer ??= setTimeout(() => this.applyBufferedEvents(), EVENT_BATCH_DELAY_MS);
  }

  private applyBufferedEvents(): void {
    this.eventTimer = undefined;
    this.store.dispatch(applyEvents(this.bufferedEvents.splice(0)));
  }

  private goOffline(): void {
    this.disconnect();
    this.outbox.setOnline(false);
    this.store.dispatch(statusChanged('offline'));
    this.scheduleReconnect();
  }

  private scheduleReconnect(delayMs = getBackoffDelayMs(this.failureCount++)): void {
    clearTimeout(this.reconnectTimer);
    if (this.isStarted()) this.reconnectTimer = setTimeout(() => void this.connect(), delayMs);
  }

  private disconnect(): void {
    this.attempt.abort();
    this.socket?.close();
    clearTimeout(this.reconnectTimer);
    clearTimeout(this.eventTimer);
    this.socket = this.reconnectTimer = this.eventTimer = undefined;
    this.isCaughtUp = false;
    this.bufferedEvents = [];
  }
}
