import { buildMessage, buildWorkspace } from '../../../test/builders';
import { API_URL, ErrorResponse } from '../../../test/fakes/server';
import { FakeChatServer, settleTimers, startSync } from '../../../test/startSync';
import { workspaceApi } from '../workspaces/workspaceApi';

const DELETED_AT = '2027-01-10T10:00:00Z';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("a deleted message's attachment leaves the phone, also when the message is not cached", async () => {
  const { server, device } = await startSync();

  server.emitEvent('message.deleted', buildMessage({ deletedAt: DELETED_AT, deletedAttachmentId: 'photo-1' }));
  await settleTimers();

  expect(device.files.deleteCachedMedia.mock.calls).toEqual([
    ['photo-1', [`${API_URL}/attachments/photo-1/thumbnail`, `${API_URL}/attachments/photo-1`]],
  ]);
});

test.each([
  ['access.changed', { id: buildWorkspace().id }],
  ['broadcast.retracted', { id: 'broadcast-1', retractedAt: DELETED_AT, attachments: [] }],
  ['photo_request.deleted', { id: 'request-1' }],
])('%s deletes all cached media', async (eventType, data) => {
  const server = new FakeChatServer().on('GET /workspaces', { items: [buildWorkspace()] });
  const { store, device } = await startSync({ server });
  await store.dispatch(workspaceApi.endpoints.getAllWorkspaces.initiate());

  server.emitEvent(eventType, data);
  await settleTimers();

  expect(device.files.deleteAllCachedMedia).toHaveBeenCalledTimes(1);
});

test('a cursor that is too old to catch up deletes all cached media', async () => {
  const { server, device } = await startSync();
  server.on('GET /events', new ErrorResponse(410, 'cursor_expired'));

  server.dropSockets();
  await settleTimers();

  expect(device.files.deleteAllCachedMedia).toHaveBeenCalled();
});

test('a restart right after a retraction still has the cached messages', async () => {
  const app = await startSync();
  await app.sendText('Hello');
  await settleTimers();
  app.server.emitEvent('broadcast.retracted', { id: 'broadcast-1', retractedAt: DELETED_AT, attachments: [] });
  await jest.advanceTimersByTimeAsync(100);
  app.setOnline(false);

  const { store } = await app.restart();

  expect(store.getState().messages['topic-1']).toMatchObject([{ body: 'Hello' }]);
});
