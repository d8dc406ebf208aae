import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { expoDownloads } from './downloads';
import { expoFileStore, toSafeFileName } from './files';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

beforeEach(() => {
  jest.clearAllMocks();
  downloadFileAsync.mockImplementation(async (_url, file) => file.write('whole'));
});

function buildRequest(overrides = {}) {
  return { cacheKey: randomUUID(), fileName: 'plan.pdf', source: { uri: 'https://awning.test/1' }, ...overrides };
}

test('a download keeps its file name', async () => {
  const uri = await expoDownloads.downloadFile(buildRequest({ fileName: 'Витрина 春 50%.pdf' }));

  expect(new File(uri).name).toBe('Витрина 春 50%.pdf');
});

test("a download's URI escapes the characters that Android refuses", async () => {
  const uri = await expoDownloads.downloadFile(buildRequest({ fileName: "Ann's [v2]|^.pdf" }));

  expect(uri.split('/').at(-1)).toBe('Ann%27s%20%5Bv2%5D%7C%5E.pdf');
});

test('deleting cached media removes its download and its images, and no others', async () => {
  const [deletedRequest, keptRequest] = [buildRequest(), buildRequest()];
  const uris = [await expoDownloads.downloadFile(deletedRequest), await expoDownloads.downloadFile(keptRequest)];
  const image = new File(Paths.cache, randomUUID());
  image.write('thumbnail');
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest
    .spyOn(Image, 'getCachePathAsync')
    .mockImplementation(async (url) => (url === 'cached' ? new URL(image.uri).pathname : null));

  await expoFileStore.deleteCachedMedia(deletedRequest.cacheKey, ['cached', 'never-loaded']);

  expect([image.uri, ...uris].map((uri) => new File(uri).exists)).toEqual([false, false, true]);
});

test('a cached file is not downloaded again', async () => {
  const request = buildRequest();
  await expoDownloads.downloadFile(request);

  await expoDownloads.downloadFile(request);

  expect(downloadFileAsync).toHaveBeenCalledTimes(1);
});

test('an interrupted download is not cached', async () => {
  const request = buildRequest();
  downloadFileAsync.mockImplementationOnce(async (_url, file) => {
    file.write('part');
    throw new Error('connection lost');
  });
  await expect(expoDownloads.downloadFile(request)).rejects.toThrow('connection lost');

  expect(await new File(await expoDownloads.downloadFile(request)).text()).toBe('whole');
});

describe('the idle timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Starts a download that never finishes, and returns the options that Expo received. */
  function startEndlessDownload(overrides) {
    downloadFileAsync.mockImplementationOnce(() => new Promise(() => undefined));
    void expoDownloads.downloadFile(buildRequest(overrides));
    return downloadFileAsync.mock.lastCall[2];
  }

  test('cancels a download that receives nothing for 30 seconds', () => {
    const { signal } = startEndlessDownload();

    jest.advanceTimersByTime(30_000);

    expect(signal.aborted).toBe(true);
  });

  test('restarts with each received byte', () => {
    const { signal, onProgress } = startEndlessDownload();

    jest.advanceTimersByTime(20_000);
    onProgress({ bytesWritten: 1 });
    jest.advanceTimersByTime(20_000);

    expect(signal.aborted).toBe(false);
  });

  test('leaves the caller able to cancel', () => {
    const controller = new AbortController();
    const { signal } = startEndlessDownload({ signal: controller.signal });

    controller.abort();

    expect(signal.aborted).toBe(true);
  });
});

test('a local file is copied and stays in place', async () => {
  const localFile = new File(Paths.document, randomUUID());
  localFile.write('local');

  const uri = await expoDownloads.downloadFile(buildRequest({ source: { uri: localFile.uri } }));

  expect([await new File(uri).text(), localFile.exists]).toEqual(['local', true]);
});

test.each([
  ['moves a temporary file', Paths.cache, false],
  ['copies any other file', Paths.document, true],
])('importing %s', async (_name, directory, expectedToExist) => {
  const fileName = randomUUID();
  new File(directory, fileName).write('photo');

  await expoFileStore.importFile(new File(directory, fileName).uri, randomUUID());

  expect(new File(directory, fileName).exists).toBe(expectedToExist);
});

test.each([
  ["deletes the app's own copy", Paths.cache, false],
  ['keeps any other file', Paths.document, true],
])('deleting a temporary file %s', async (_name, directory, expectedToExist) => {
  const file = new File(directory, randomUUID());
  file.write('video');

  await expoFileStore.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(expectedToExist);
});

test.each([
  ['../plans/a.pdf', '..-plans-a.pdf'],
  ['..', '-'],
  [`${'春'.repeat(200)}.pdf`, `${'春'.repeat(59)}.pdf`],
])('the file name %s is stored as %s', (fileName, expectedName) => {
  expect(toSafeFileName(fileName)).toBe(expectedName);
});

test('a file that no app opens goes to the share sheet', async () => {
  startActivityAsync.mockRejectedValue(new Error('no activity'));

  await expoDownloads.openFile('file:///plan.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///plan.pdf', { mimeType: 'application/pdf' });
});

test.each([true, false])('saving to the library follows the permission (granted: %s)', async (granted) => {
  requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await expoDownloads.saveToLibrary('file:///photo.jpg')).toBe(granted);
  expect(Asset.create).toHaveBeenCalledTimes(granted ? 1 : 0);
});
