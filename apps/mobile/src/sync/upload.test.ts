import { createFakeDevice } from '../../test/fakes/device';
import { API_URL, ErrorResponse, FakeServer } from '../../test/fakes/server';
import { createStore } from './store';
import { uploadAttachments } from './upload';

const MEBIBYTE = 1024 * 1024;
const KIBIBYTE = 1024;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** `isStalled` gets the offset and length of each chunk, and decides whether the server never answers it. */
function setUpUpload({ attachment = {}, isStalled = (_offset, _length) => false } = {}) {
  const device = createFakeDevice();
  const file = {
    isLocal: true,
    id: 'file-1',
    kind: 'file',
    fileName: 'a.bin',
    mime: '',
    bytes: 3 * MEBIBYTE,
    ...attachment,
  };
  device.files.files.set(file.id, new Uint8Array(file.bytes));

  const stored = { offset: 0 };
  const server = new FakeServer().install();
  server.on('POST /attachments', () => ({
    id: file.id,
    target: `/attachments/${file.id}/content`,
    offset: stored.offset,
  }));
  server.on('PUT /attachments/:id/content', ({ body, headers }) => {
    const offset = Number(/\d+/.exec(headers.get('Content-Range')));
    if (isStalled(offset, body.length)) return new Promise(() => undefined);
    if (offset !== stored.offset) return new ErrorResponse(409, 'offset_mismatch');
    stored.offset += body.length;
  });

  const store = createStore({ apiUrl: API_URL, device, features: [] });
  const controller = new AbortController();
  /** Resolves to `finished` or the error code, or to `pending` when `durationMs` was not enough. */
  function startUpload() {
    let result = 'pending';
    store.dispatch(uploadAttachments({ clientId: 'item-1', attachments: [file] }, controller.signal)).then(
      () => (result = 'finished'),
      (error) => (result = error.code),
    );
    return async (durationMs = 600_000) => {
      await jest.advanceTimersByTimeAsync(durationMs);
      return result;
    };
  }
  const listChunkOffsets = () =>
    server
      .listRequests('PUT /attachments/:id/content')
      .map(({ headers }) => Number(/\d+/.exec(headers.get('Content-Range'))));
  return { device, server, store, stored, controller, startUpload, listChunkOffsets };
}

test('an upload continues at the offset that the server has stored', async () => {
  const { stored, startUpload, listChunkOffsets } = setUpUpload();
  stored.offset = MEBIBYTE;

  await startUpload()();

  expect(listChunkOffsets()).toEqual([MEBIBYTE, 2 * MEBIBYTE]);
});

test('a connection that stalls once at 1 of 3 MiB times out and resumes there', async () => {
  const isStalled = jest.fn().mockReturnValueOnce(false).mockReturnValueOnce(true);
  const { startUpload, listChunkOffsets } = setUpUpload({ isStalled });

  expect(await startUpload()()).toBe('finished');
  expect(listChunkOffsets().slice(0, 3)).toEqual([0, MEBIBYTE, MEBIBYTE]);
});

test('an upload fails after 3 retries without progress', async () => {
  const { startUpload, listChunkOffsets } = setUpUpload({ isStalled: (offset) => offset > 0 });

  expect(await startUpload()()).toBe('upload_failed');
  expect(listChunkOffsets()).toEqual([0, MEBIBYTE, MEBIBYTE, MEBIBYTE, MEBIBYTE]);
});

test('a signal too weak for large chunks still finishes the upload', async () => {
  const { startUpload } = setUpUpload({
    attachment: { bytes: 512 * KIBIBYTE },
    isStalled: (_offset, length) => length > 64 * KIBIBYTE,
  });

  expect(await startUpload()(1_800_000)).toBe('finished');
});

test('progress is the fraction that the server has stored', async () => {
  const { store, startUpload } = setUpUpload({ isStalled: (offset) => offset > 0 });

  await startUpload()(1000);

  expect(store.getState().outbox.uploadProgress['item-1']).toBeCloseTo(1 / 3);
});

test('canceling ends a stalled upload without waiting for its timeout', async () => {
  const { controller, startUpload, listChunkOffsets } = setUpUpload({ isStalled: () => true });
  const advanceTime = startUpload();
  await advanceTime(1000);

  controller.abort();

  expect(await advanceTime(1)).toBe('finished');
  expect(listChunkOffsets()).toEqual([0]);
});

test('a refusal by the server is not retried', async () => {
  const { server, startUpload } = setUpUpload();
  server.on('POST /attachments/:id/complete', () => new ErrorResponse(413, 'video_too_long'));

  expect(await startUpload()()).toBe('video_too_long');
});

test('a missing local file fails the upload', async () => {
  const { device, startUpload } = setUpUpload();
  device.files.files.clear();

  expect(await startUpload()()).toBe('file_missing');
});

test('the poster of a video is sent before completion', async () => {
  const { device, server, startUpload } = setUpUpload({
    attachment: { kind: 'video', bytes: 10, posterId: 'poster-1' },
  });
  device.files.files.set('poster-1', Uint8Array.of(7));

  await startUpload()();

  expect(server.requests.slice(-2).map(({ route }) => route)).toEqual([
    'PUT /attachments/:id/thumbnail',
    'POST /attachments/:id/complete',
  ]);
});

test('a refused poster does not hold back its video', async () => {
  const { device, server, startUpload } = setUpUpload({
    attachment: { kind: 'video', bytes: 10, posterId: 'poster-1' },
  });
  device.files.files.set('poster-1', Uint8Array.of(7));
  server.on('PUT /attachments/:id/thumbnail', () => new ErrorResponse(400, 'invalid_input'));

  expect(await startUpload()()).toBe('finished');
});
