import { features } from '../src/app/features';
import { sendMessageOperation } from '../src/features/chat/outboxOperations';
import { enqueue } from '../src/sync/outboxOperation';
import { restoreSession, suspendSession } from '../src/sync/session';
import { createStore } from '../src/sync/store';
import { buildMessage } from './builders';
import { createFakeDevice } from './fakes/device';
import { API_URL, ErrorResponse, FakeServer } from './fakes/server';

/** Longer than every retry delay and timeout of the sync layer. */
const SETTLE_TIME_MS = 120_000;

/** Runs pending work and timers. The test must use fake timers. */
export function settleTimers() {
  return jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
}

/** A FakeServer that stores each message once by its clientId, as the real one does. */
export class FakeChatServer extends FakeServer {
  messages = [];
  private readonly cancelledIds = new Set();

  constructor() {
    super();
    this.on('POST /topics/:id/messages', (request) => this.storeMessage(request));
    this.on('POST /write-cancellations', ({ body: { writeId } }) => {
      this.cancelledIds.add(writeId);
      return { wasStored: this.messages.some(({ id }) => id === writeId) };
    });
    this.on('DELETE /messages/:id', ({ params }) => {
      const message = this.messages.find(({ id }) => id === params.id);
      if (!message) return new ErrorResponse(404, 'not_found');
      return Object.assign(message, { body: undefined, deletedAt: new Date().toISOString(), version: 2 });
    });
  }

  storeMessage({ params, body }) {
    const stored = this.messages.find(({ id }) => id === body.clientId);
    if (stored) return stored;
    if (this.cancelledIds.has(body.clientId)) return new ErrorResponse(409, 'write_cancelled');
    const sequence = this.messages.filter(({ topicId }) => topicId === params.id).length + 1;
    const message = buildMessage({ ...body, topicId: params.id, sequence, senderId: this.member.id });
    this.messages.push(message);
    this.emitEvent('message.new', message);
    return message;
  }

  listBodies(topicId = 'topic-1') {
    return this.messages.filter((message) => message.topicId === topicId && !message.deletedAt).map(({ body }) => body);
  }
}

/** Starts the real store and sync layer without screens. The test must use fake timers. */
export async function startSync({ server = new FakeChatServer(), device = createFakeDevice() } = {}) {
  server.install();
  if (device.secureStorage.entries.size === 0) await device.secureStorage.setItem('token', 'test-token');
  const store = createStore({ apiUrl: API_URL, device, features });
  await store.dispatch(restoreSession());
  await jest.advanceTimersByTimeAsync(0);

  return {
    server,
    device,
    store,
    listOutboxItems: () => store.getState().outbox.items,
    sendText: (body, { topicId = 'topic-1', ...request } = {}) =>
      store.dispatch(enqueue(sendMessageOperation, { payload: { topicId, kind: 'text', body }, ...request })),
    setOnline(isOnline) {
      server.isReachable = isOnline;
      device.connectivity.emit(isOnline);
    },
    /** Stops without writing the cache, and starts again on the same storage. */
    async restart() {
      await store.dispatch(suspendSession());
      return startSync({ server, device });
    },
  };
}
