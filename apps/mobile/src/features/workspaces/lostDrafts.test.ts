import { buildTopic, buildWorkspace } from '../../../test/builders';
import { ErrorResponse } from '../../../test/fakes/server';
import { FakeChatServer, settleTimers, startSync } from '../../../test/startSync';
import { saveDraft } from '../../sync/drafts';
import { getTopicKey, getVoiceDraftKey } from './topicDraft';
import { workspaceApi } from './workspaceApi';

const workspace = buildWorkspace();
const topic = buildTopic({ workspaceId: workspace.id });
const DRAFT_KEYS = [getTopicKey(topic.id), getVoiceDraftKey(topic.id)];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Starts an app whose topic has a draft with a photo, and an unsent voice note. */
async function startWithDrafts() {
  const server = new FakeChatServer().on('GET /workspaces', { items: [workspace] }).on('GET /topics/:id', topic);
  const app = await startSync({ server });
  await app.store.dispatch(workspaceApi.endpoints.getAllWorkspaces.initiate());
  await app.store.dispatch(workspaceApi.endpoints.getTopic.initiate({ id: topic.id }, { subscribe: false }));
  await app.device.files.importFile('file:///photo.jpg', 'photo-1');
  await app.device.files.importFile('file:///note.m4a', 'note-1');
  await app.store.dispatch(saveDraft(getTopicKey(topic.id), { body: 'Draft', attachments: [{ id: 'photo-1' }] }));
  await app.store.dispatch(saveDraft(getVoiceDraftKey(topic.id), { note: { id: 'note-1' } }));
  return app;
}

async function changeAccess({ server }, topicResponse) {
  server.on('GET /topics/:id', topicResponse).emitEvent('access.changed', { id: workspace.id });
  await settleTimers();
}

async function reconnect({ server }) {
  server.dropSockets();
  await settleTimers();
}

async function listStoredDraftKeys(app) {
  return Object.keys((await app.restart()).store.getState().drafts);
}

test('losing a workspace deletes the drafts of its topics', async () => {
  const app = await startWithDrafts();

  await changeAccess(app, new ErrorResponse(404, 'not_found'));

  expect(await listStoredDraftKeys(app)).toEqual([]);
});

test('losing a workspace deletes the files of its drafts', async () => {
  const app = await startWithDrafts();

  await changeAccess(app, new ErrorResponse(404, 'not_found'));

  expect(await app.device.files.listFileIds()).toEqual([]);
});

test.each([
  ['the member was added again', topic],
  ['the server fails', new ErrorResponse(503, 'unavailable')],
  ['the network fails', () => Promise.reject(new TypeError('Network request failed'))],
])('the drafts stay when %s', async (_name, topicResponse) => {
  const app = await startWithDrafts();

  await changeAccess(app, topicResponse);

  expect(await listStoredDraftKeys(app)).toEqual(DRAFT_KEYS);
});

test('the next catch-up repeats a check that failed', async () => {
  const app = await startWithDrafts();
  await changeAccess(app, new ErrorResponse(503, 'unavailable'));
  app.server.on('GET /topics/:id', new ErrorResponse(404, 'not_found'));

  await reconnect(app);

  expect(app.store.getState().drafts).toEqual({});
});

test('a catch-up sends no request for the drafts of a readable topic', async () => {
  const app = await startWithDrafts();
  app.server.requests = [];

  await reconnect(app);

  expect(app.server.listRequests('GET /topics/:id')).toEqual([]);
});
