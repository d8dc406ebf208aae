import { buildPhoto } from '../../test/builders';
import { ErrorResponse } from '../../test/fakes/server';
import { settleTimers, startSync } from '../../test/startSync';
import { enqueueTaskWrite } from '../features/tasks/outboxOperations';
import { discardOutboxItem, retryOutboxItem } from './outboxOperation';

const SEND_ROUTE = 'POST /topics/:id/messages';
const CANCEL_ROUTE = 'POST /write-cancellations';
const TASK = { id: 'task-1', title: 'Restock' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Answers the first send with `handleFirstSend`, and stores the others. */
function interceptFirstSend(server, handleFirstSend) {
  server.on(SEND_ROUTE, (request) =>
    server.listRequests(SEND_ROUTE).length === 1 ? handleFirstSend(request) : server.storeMessage(request),
  );
}

function storeWithoutAnswering(server) {
  return (request) => {
    server.storeMessage(request);
    return new Promise(() => undefined);
  };
}

async function importPhoto(device) {
  const photo = buildPhoto({ isLocal: true });
  await device.files.importFile('file:///camera/photo.jpg', photo.id);
  return photo;
}

test('a message whose ack is lost is stored once', async () => {
  const { server, sendText, listOutboxItems } = await startSync();
  interceptFirstSend(server, storeWithoutAnswering(server));

  await sendText('A');
  await settleTimers();

  expect(server.listBodies()).toEqual(['A']);
  expect(listOutboxItems()).toEqual([]);
});

test('later messages wait for one that timed out', async () => {
  const { server, sendText } = await startSync();
  interceptFirstSend(server, () => new Promise(() => undefined));

  for (const body of ['A', 'B', 'C']) await sendText(body);
  await settleTimers();

  expect(server.listBodies()).toEqual(['A', 'B', 'C']);
});

test('messages queued in the same millisecond keep their order across a restart', async () => {
  const app = await startSync();
  app.setOnline(false);
  await Promise.all(['A', 'B', 'C'].map((body) => app.sendText(body)));

  (await app.restart()).setOnline(true);
  await settleTimers();

  expect(app.server.listBodies()).toEqual(['A', 'B', 'C']);
});

test('a stalled topic does not hold up another', async () => {
  const { server, sendText } = await startSync();
  interceptFirstSend(server, () => new Promise(() => undefined));

  await sendText('Stalled');
  await sendText('Other', { topicId: 'topic-2' });
  await jest.advanceTimersByTimeAsync(100);

  expect(server.listBodies('topic-2')).toEqual(['Other']);
});

test('messages go by POST when no socket opens', async () => {
  const app = await startSync();
  app.server.acceptsSockets = false;
  app.server.dropSockets();

  await app.sendText('A');
  await settleTimers();

  expect(app.server.listBodies()).toEqual(['A']);
});

test.each([429, 500, 503])('status %i is retried', async (status) => {
  const { server, sendText } = await startSync();
  interceptFirstSend(server, () => new ErrorResponse(status, 'unavailable'));

  await sendText('A');
  await settleTimers();

  expect(server.listBodies()).toEqual(['A']);
});

test('a refused message stays as failed and stops blocking later ones', async () => {
  const { server, sendText, listOutboxItems } = await startSync();
  interceptFirstSend(server, () => new ErrorResponse(409, 'topic_archived'));

  await sendText('A');
  await sendText('B');
  await settleTimers();

  expect(server.listBodies()).toEqual(['B']);
  expect(listOutboxItems()).toMatchObject([{ payload: { body: 'A' }, failureCode: 'topic_archived' }]);
});

test('an item fails with the item that it depends on', async () => {
  const { server, sendText, listOutboxItems } = await startSync();
  interceptFirstSend(server, () => new ErrorResponse(409, 'topic_archived'));

  await sendText('Reply', { topicId: 'topic-2', dependencyIds: [await sendText('Question')] });
  await settleTimers();

  expect(listOutboxItems().map((item) => item.failureCode)).toEqual(['topic_archived', 'dependency_failed']);
});

test('retrying a failed item also sends those that failed with it', async () => {
  const { server, store, sendText } = await startSync();
  interceptFirstSend(server, () => new ErrorResponse(409, 'topic_archived'));
  const questionId = await sendText('Question');
  await sendText('Reply', { dependencyIds: [questionId] });
  await settleTimers();

  await store.dispatch(retryOutboxItem(questionId));
  await settleTimers();

  expect(server.listBodies()).toEqual(['Question', 'Reply']);
});

test('a message discarded while offline reaches nobody', async () => {
  const { server, store, sendText, setOnline } = await startSync();
  setOnline(false);

  await store.dispatch(discardOutboxItem(await sendText('A')));
  setOnline(true);
  await settleTimers();

  expect(server.messages).toEqual([]);
});

test('discarding a message that the server stored deletes it there', async () => {
  const { server, store, sendText } = await startSync();
  interceptFirstSend(server, storeWithoutAnswering(server));
  const clientId = await sendText('A');
  await jest.advanceTimersByTimeAsync(100);

  await store.dispatch(discardOutboxItem(clientId));
  await settleTimers();

  expect(server.messages).toMatchObject([{ id: clientId, deletedAt: expect.any(String) }]);
});

/** Returns an app whose first message has been sent and has got no answer. */
async function startWithStalledSend() {
  const app = await startSync();
  interceptFirstSend(app.server, () => new Promise(() => undefined));
  const clientId = await app.sendText('A');
  await jest.advanceTimersByTimeAsync(100);
  return { ...app, clientId };
}

test('discarding a write that got no answer cancels it, although its operation has no reversal', async () => {
  const { server, store } = await startSync();
  server.on('POST /tasks/:id/comments', () => new Promise(() => undefined));
  const clientId = await store.dispatch(enqueueTaskWrite(TASK, { kind: 'comment', body: 'On it' }));
  await jest.advanceTimersByTimeAsync(100);

  await store.dispatch(discardOutboxItem(clientId));
  await jest.advanceTimersByTimeAsync(100);

  expect(server.listRequests(CANCEL_ROUTE)).toMatchObject([{ body: { writeId: clientId } }]);
});

test('a discarded message that the server did not store is not reversed', async () => {
  const { server, store, clientId } = await startWithStalledSend();

  await store.dispatch(discardOutboxItem(clientId));
  await settleTimers();

  expect(server.listRequests('DELETE /messages/:id')).toEqual([]);
});

test('a discarded message is not listed after a restart, while its cancellation waits', async () => {
  const app = await startWithStalledSend();
  app.setOnline(false);
  await app.store.dispatch(discardOutboxItem(app.clientId));

  const { listOutboxItems } = await app.restart();

  expect(listOutboxItems()).toEqual([]);
});

test('a cancellation is sent after a restart', async () => {
  const app = await startWithStalledSend();
  app.setOnline(false);
  await app.store.dispatch(discardOutboxItem(app.clientId));

  (await app.restart()).setOnline(true);
  await settleTimers();

  expect(app.server.listRequests(CANCEL_ROUTE)).toMatchObject([{ body: { writeId: app.clientId } }]);
});

test('later messages wait until the server has cancelled a discarded one', async () => {
  const { server, store, sendText, clientId } = await startWithStalledSend();
  server.on(CANCEL_ROUTE, new ErrorResponse(503, 'unavailable'));
  await sendText('B');

  await store.dispatch(discardOutboxItem(clientId));
  await settleTimers();

  expect(server.listBodies()).toEqual([]);
});

test('a refused cancellation stops blocking later messages', async () => {
  const { server, store, sendText, clientId } = await startWithStalledSend();
  server.on(CANCEL_ROUTE, new ErrorResponse(400, 'invalid_input'));
  await sendText('B');

  await store.dispatch(discardOutboxItem(clientId));
  await settleTimers();

  expect(server.listBodies()).toEqual(['B']);
});

test('a stored write whose record is no longer readable leaves the outbox', async () => {
  const { server, store, listOutboxItems } = await startSync();
  server.on('POST /tasks/:id/status', () => new Response(null, { status: 204 }));

  await store.dispatch(enqueueTaskWrite(TASK, { kind: 'status', status: 'done' }));
  await settleTimers();

  expect(listOutboxItems()).toEqual([]);
});

test('a refused write keeps its field errors across a restart', async () => {
  const app = await startSync();
  app.server.on('POST /tasks/:id/comments', new ErrorResponse(400, 'invalid_input', { body: 'too_long' }));
  await app.store.dispatch(enqueueTaskWrite(TASK, { kind: 'comment', body: 'On it' }));
  await settleTimers();

  const { listOutboxItems } = await app.restart();

  expect(listOutboxItems()).toMatchObject([{ failureFields: { body: 'too_long' } }]);
});

test('discarding a refused message queues nothing', async () => {
  const { server, store, sendText, setOnline, listOutboxItems } = await startSync();
  interceptFirstSend(server, () => new ErrorResponse(403, 'trial_expired'));
  const clientId = await sendText('A');
  await settleTimers();
  setOnline(false);

  await store.dispatch(discardOutboxItem(clientId));

  expect(listOutboxItems()).toEqual([]);
});

test('four photos queued before a restart and a cache purge are each uploaded once', async () => {
  const app = await startSync();
  app.setOnline(false);
  for (const caption of ['A', 'B', 'C', 'D'])
    await app.sendText(caption, { attachments: [await importPhoto(app.device)] });
  await app.device.files.deleteCaches();

  (await app.restart()).setOnline(true);
  await settleTimers();

  expect(app.server.listRequests('PUT /attachments/:id/content')).toHaveLength(4);
  expect(app.server.listBodies()).toEqual(['A', 'B', 'C', 'D']);
});

test('an attachment that the server cleaned up before the send is uploaded again', async () => {
  const { server, device, sendText } = await startSync();
  const refusals = [new ErrorResponse(503, 'unavailable'), new ErrorResponse(409, 'attachment_missing')];
  server.on(SEND_ROUTE, (request) => refusals.shift() ?? server.storeMessage(request));

  await sendText('A', { attachments: [await importPhoto(device)] });
  await settleTimers();

  expect(server.listRequests('PUT /attachments/:id/content')).toHaveLength(2);
  expect(server.listBodies()).toEqual(['A']);
});

test('a write is refused to its caller when the phone cannot store it', async () => {
  const { device, sendText, listOutboxItems } = await startSync();
  device.storage.setItem = () => Promise.reject(new Error('disk full'));

  await expect(sendText('A')).rejects.toThrow('disk full');
  expect(listOutboxItems()).toEqual([]);
});
