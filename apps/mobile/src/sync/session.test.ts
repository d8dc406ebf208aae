import { buildMember } from '../../test/builders';
import { ErrorResponse } from '../../test/fakes/server';
import { settleTimers, startSync } from '../../test/startSync';
import { directoryApi, selectDirectory } from '../features/org/directory';
import { endMembership } from '../features/org/membership';
import { saveDraft } from './drafts';
import { refreshAccount, signIn, signOut } from './session';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Returns an offline app with a persisted cache, a queued message and a draft that holds a file. */
async function startWithLocalData() {
  const app = await startSync();
  await app.store.dispatch(directoryApi.endpoints.getDirectory.initiate());
  await settleTimers();
  app.setOnline(false);
  await app.sendText('Queued');
  await app.device.files.importFile('file:///camera/photo.jpg', 'photo-1');
  await app.store.dispatch(saveDraft('note', { body: 'Draft', attachments: [{ id: 'photo-1' }] }));
  return app;
}

function resolveAfter(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

function listStoredData({ storage, files }) {
  return [
    ...[...storage.entries.keys()].filter((key) => key.startsWith('member/')),
    ...files.files.keys(),
    ...(files.cache ? ['cache'] : []),
  ];
}

async function expireToken({ server, setOnline }) {
  server.on('GET /me', ({ headers }) =>
    headers.get('Authorization') === 'Bearer test-token' ? new ErrorResponse(401, 'unauthenticated') : server.getMe(),
  );
  setOnline(true);
  await settleTimers();
}

test('a cold start without a connection restores the cache', async () => {
  const app = await startWithLocalData();

  const { store } = await app.restart();

  expect(selectDirectory(store.getState()).members).toHaveProperty(app.server.member.id);
});

test('a corrupt cache is dropped and the outbox and drafts stay', async () => {
  const app = await startWithLocalData();
  app.device.files.cache = app.device.files.cache.slice(0, 100);

  const { store } = await app.restart();

  expect(store.getState()).toMatchObject({
    outbox: { items: [{ payload: { body: 'Queued' } }] },
    drafts: { note: { body: 'Draft' } },
  });
});

test('a start deletes the files that no draft or outbox item names', async () => {
  const app = await startWithLocalData();
  await app.device.files.importFile('file:///camera/photo.jpg', 'abandoned-photo');

  await app.restart();

  expect([...app.device.files.files.keys()]).toEqual(['photo-1']);
});

test('sign-out erases the member from the phone, even offline', async () => {
  const { store, device } = await startWithLocalData();

  await store.dispatch(signOut());
  await settleTimers();

  expect(listStoredData(device)).toEqual([]);
  expect(await device.secureStorage.getItem('token')).toBeNull();
});

test('removal erases the member from the phone and says why', async () => {
  const { server, store, device, setOnline } = await startWithLocalData();
  server.member = undefined;

  setOnline(true);
  await settleTimers();

  expect(listStoredData(device)).toEqual([]);
  expect(store.getState().account.notice).toEqual({ reason: 'membershipEnded', orgName: 'Test org' });
});

test('the notice of a removal survives a restart, without the name of the organization', async () => {
  const app = await startSync();
  app.server.member = undefined;
  await app.store.dispatch(refreshAccount());

  const { store } = await app.restart();

  expect(store.getState().account.notice).toEqual({ reason: 'membershipEnded' });
});

test.each([
  ['leaving the organization', endMembership(() => Promise.resolve())],
  ['a removal and a sign-out', (dispatch) => dispatch(refreshAccount()).then(() => dispatch(signOut()))],
])('a restart after %s shows no notice', async (_name, endAccess) => {
  const app = await startSync();
  app.server.member = undefined;
  await app.store.dispatch(endAccess);

  const { store } = await app.restart();

  expect(store.getState().account.notice).toBeUndefined();
});

test('the outbox is sent when the same member signs in after their token expired', async () => {
  const app = await startWithLocalData();
  await expireToken(app);

  await app.store.dispatch(signIn('new-token'));
  await settleTimers();

  expect(app.server.listBodies()).toEqual(['Queued']);
});

test('the outbox is never sent as another member', async () => {
  const app = await startWithLocalData();
  await expireToken(app);
  app.server.member = buildMember();

  await app.store.dispatch(signIn('new-token'));
  await settleTimers();

  expect(app.server.messages).toEqual([]);
});

test('a write that is stored during sign-out is never sent as the next member', async () => {
  const { server, device, store, sendText } = await startSync();
  jest.spyOn(device.storage, 'setItem').mockImplementationOnce(() => resolveAfter(1000));
  void sendText('Private');
  void store.dispatch(signOut());
  await settleTimers();
  server.member = buildMember();

  await store.dispatch(signIn('new-token'));
  await settleTimers();

  expect(server.messages).toEqual([]);
});

test("a sign-out that timed out does not revoke the next user's session", async () => {
  const { server, store } = await startSync();
  server.on('DELETE /push-token', () => resolveAfter(20_000));
  void store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(10_000);

  await store.dispatch(signIn('new-token'));
  await settleTimers();

  expect(server.listRequests('POST /auth/sign-out')).toEqual([]);
});

test('a renewed token replaces the stored one', async () => {
  const app = await startSync();
  app.server.on('GET /me', () => ({ ...app.server.getMe(), renewedToken: 'renewed-token' }));

  await app.restart();

  expect(await app.device.secureStorage.getItem('token')).toBe('renewed-token');
});
