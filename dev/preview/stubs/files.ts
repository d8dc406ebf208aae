import type { FileStore, MediaSource } from '@awning/mobile/src/device/files';
import { clear, createStore, del, delMany, get, keys, set } from 'idb-keyval';

const CACHE_KEY = 'state';
const cacheStore = createStore('awning-cache', 'entries');
const outboxStore = createStore('awning-outbox', 'files');
const sourcesByKey = new Map<string, MediaSource>();

async function getOutboxFile(fileId: string): Promise<Blob> {
  const file = await get<Blob>(fileId, outboxStore);
  if (!file) throw new Error(`file ${fileId} is missing`);
  return file;
}

async function downloadFile(url: string, headers: Record<string, string>): Promise<Blob> {
  const cachedFile = await get<Blob>(url, cacheStore);
  if (cachedFile) return cachedFile;
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  const file = await response.blob();
  await set(url, file, cacheStore);
  return file;
}

/** A browser's media elements send no headers, so they get object URLs. */
async function getSource(key: string, loadFile: () => Promise<Blob>): Promise<MediaSource> {
  const source = sourcesByKey.get(key) ?? { uri: URL.createObjectURL(await loadFile()) };
  sourcesByKey.set(key, source);
  return source;
}

/** Keeps files in IndexedDB, so that a reload behaves like a restart of the app. */
export const stubFileStore: FileStore = {
  readCache: () => get<string>(CACHE_KEY, cacheStore),
  writeCache: (content) => set(CACHE_KEY, content, cacheStore),
  deleteCaches() {
    sourcesByKey.clear();
    return clear(cacheStore);
  },
  async deleteAllCachedMedia() {
    sourcesByKey.clear();
    const mediaKeys = (await keys(cacheStore)).filter((key) => key !== CACHE_KEY);
    await delMany(mediaKeys, cacheStore);
  },
  async deleteCachedMedia(_cacheKey, imageUrls) {
    imageUrls.forEach((url) => sourcesByKey.delete(url));
    await delMany(imageUrls, cacheStore);
  },
  async importFile(sourceUri, fileId) {
    const file = await (await fetch(sourceUri)).blob();
    await set(fileId, file, outboxStore);
    return file.size;
  },
  // The browser frees picked files with the page.
  deleteTemporaryFile: () => Promise.resolve(),
  readChunk: async (fileId, offset, length) =>
    new Uint8Array(await (await getOutboxFile(fileId)).slice(offset, offset + length).arrayBuffer()),
  listFileIds: () => keys<string>(outboxStore),
  deleteFile: (fileId) => del(fileId, outboxStore),
  getLocalSource: (fileId) => getSource(fileId, () => getOutboxFile(fileId)),
  getRemoteSource: (url, headers) => getSource(url, () => downloadFile(url, headers)),
};
