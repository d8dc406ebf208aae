import { buildMember, buildMessage } from '../../test/builders';
import { ErrorResponse } from '../../test/fakes/server';
import { settleTimers, startSync } from '../../test/startSync';
import { directoryApi, selectDirectory } from '../features/org/directory';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startWithDirectory() {
  const app = await startSync();
  await app.store.dispatch(directoryApi.endpoints.getDirectory.initiate());
  return app;
}

function listNames(store) {
  return Object.values(selectDirectory(store.getState()).members).map((member) => member.displayName);
}

test('catch-up applies a backlog of several pages', async () => {
  const { server, store, setOnline } = await startWithDirectory();
  setOnline(false);
  for (let index = 0; index < 1200; index++) server.emitEvent('member.updated', buildMember());

  setOnline(true);
  await settleTimers();

  expect(listNames(store)).toHaveLength(1201);
});

test("another feature's events do not split a run of events", async () => {
  const { server, store, setOnline } = await startWithDirectory();
  const directories = new Set();
  const initialDirectory = selectDirectory(store.getState());
  store.subscribe(() => directories.add(selectDirectory(store.getState())));
  setOnline(false);
  for (let sequence = 1; sequence <= 10; sequence++) {
    server.emitEvent('member.updated', buildMember());
    server.emitEvent('message.new', buildMessage({ sequence }));
  }

  setOnline(true);
  await settleTimers();

  directories.delete(initialDirectory);
  expect(directories.size).toBe(1);
});

test('a catch-up applies the update of a message that arrives in the same page', async () => {
  const { server, store, setOnline } = await startSync();
  const message = buildMessage();
  setOnline(false);
  server.emitEvent('message.new', message);
  server.emitEvent('message.updated', { ...message, version: 2 });

  setOnline(true);
  await settleTimers();

  expect(store.getState().messages[message.topicId]).toEqual([{ ...message, version: 2 }]);
});

test('the event of a known message leaves the cached list unchanged', async () => {
  const { server, store } = await startSync();
  const message = buildMessage();
  server.emitEvent('message.new', message);
  await settleTimers();
  const initialMessages = store.getState().messages;

  server.emitEvent('message.new', message);
  await settleTimers();

  expect(store.getState().messages).toBe(initialMessages);
});

test('an event that arrives during catch-up is applied after it', async () => {
  const { server, store, setOnline } = await startWithDirectory();
  setOnline(false);
  server.on('GET /events', () => {
    server.emitEvent('member.updated', buildMember({ displayName: 'Late Joiner' }));
    return { items: [], lastSequence: 0, hasMore: false };
  });

  setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(listNames(store)).toContain('Late Joiner');
});

test('an event wins over an older response that was in flight', async () => {
  const { server, store } = await startSync();
  const colleague = buildMember({ displayName: 'Old Name' });
  server.on('GET /members', () => new Promise((resolve) => setTimeout(() => resolve({ items: [colleague] }), 1000)));
  store.dispatch(directoryApi.endpoints.getDirectory.initiate());

  server.emitEvent('member.updated', { ...colleague, displayName: 'New Name', version: 2 });
  await settleTimers();

  expect(listNames(store)).toEqual(['New Name']);
});

test('a half-open socket is replaced', async () => {
  const { server, store } = await startWithDirectory();
  const halfOpenSocket = WebSocket.mock.results[0].value;
  halfOpenSocket.receive = () => undefined;

  server.emitEvent('member.updated', buildMember({ displayName: 'Missed' }));
  await settleTimers();

  expect(listNames(store)).toContain('Missed');
});

test('a request that stalled on the previous network does not delay the reconnection', async () => {
  const { server, device, store, setOnline } = await startSync();
  server.on('GET /me', () => new Promise(() => undefined));
  device.lifecycle.emit(true);
  await jest.advanceTimersByTimeAsync(100);
  setOnline(false);
  server.on('GET /me', () => server.getMe());

  setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(store.getState().connection.status).toBe('online');
});

test('a phone with a full disk still connects', async () => {
  const { device, store, setOnline } = await startSync();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  device.storage.setItem = () => Promise.reject(new Error('disk full'));
  setOnline(false);

  setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(store.getState().connection.status).toBe('online');
});

test('events arrive by polling when no socket opens', async () => {
  const { server, store } = await startWithDirectory();
  server.acceptsSockets = false;
  server.dropSockets();
  await settleTimers();

  server.emitEvent('member.updated', buildMember({ displayName: 'Polled' }));
  await settleTimers();

  expect(listNames(store)).toContain('Polled');
});

test('an expired cursor drops the cache and keeps the outbox', async () => {
  const { server, store, sendText, setOnline } = await startWithDirectory();
  setOnline(false);
  await sendText('Queued');
  server.emitEvent('message.new', buildMessage({ topicId: 'topic-2' }));
  server.on('GET /events', ({ query }) =>
    query.after === '0' ? new ErrorResponse(410, 'cursor_expired') : { items: [], lastSequence: Number(query.after) },
  );

  setOnline(true);
  await settleTimers();

  expect(listNames(store)).toEqual([]);
  expect(server.listBodies()).toEqual(['Queued']);
});
