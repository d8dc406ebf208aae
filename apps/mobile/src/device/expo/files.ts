import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore } from '../files';

// Paths are resolved on each use, because iOS moves the app's container on an update.
function getDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

const getCacheDirectory = () => getDirectory(Paths.document, 'cache');
const getCacheFile = () => new File(getCacheDirectory(), 'state.json');
const getOutboxDirectory = () => getDirectory(Paths.document, 'outbox');
const getOutboxFile = (fileId: string) => new File(getOutboxDirectory(), fileId);

/** Holds downloaded and exported files, which the operating system may purge. */
export const getDownloadDirectory = () => getDirectory(Paths.cache, 'downloads');

/** Whether a picker, the camera or the recorder made this file for the app. Left behind, it would fill an old phone. */
const isTemporaryFile = (uri: string) => uri.startsWith(Paths.cache.uri);

/** A file system allows 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 63;

/** Keeps a name that another user chose inside its directory. A long name loses its start, which keeps the extension. */
export function toSafeFileName(fileName: string): string {
  const safeName = fileName.replace(/[/\\:\p{Cc}]|^\.+$/gu, '-');
  const isTooLong = new TextEncoder().encode(safeName).length > MAX_FILE_NAME_LENGTH * 4;
  return isTooLong ? [...safeName].slice(-MAX_FILE_NAME_LENGTH).join('') : safeName;
}

/** Expo leaves characters such as `[` unescaped, and Android refuses such a URI or cannot read its extension. */
export function getNamedFile(directory: Directory, fileName: string): File {
  const escapedName = encodeURIComponent(toSafeFileName(fileName)).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return new File(Paths.join(directory, '/') + escapedName);
}

async function deleteCachedImage(url: string): Promise<void> {
  const path = await Image.getCachePathAsync(url);
  if (path) new File(`file://${path}`).delete();
}

async function deleteAllCachedMedia(): Promise<void> {
  getDownloadDirectory().delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const expoFileStore: FileStore = {
  async readCache() {
    const file = getCacheFile();
    return file.exists ? file.text() : undefined;
  },

  async writeCache(content) {
    const temporaryFile = new File(getCacheDirectory(), 'state.tmp');
    temporaryFile.write(content);
    await temporaryFile.move(getCacheFile(), { overwrite: true });
  },

  async deleteCaches() {
    getCacheDirectory().delete();
    await deleteAllCachedMedia();
  },

  deleteAllCachedMedia,

  async deleteCachedMedia(cacheKey, imageUrls) {
    const directory = new Directory(getDownloadDirectory(), cacheKey);
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearMemoryCache(), ...imageUrls.map(deleteCachedImage)]);
  },

  async importFile(sourceUri, fileId) {
    const file = getOutboxFile(fileId);
    const source = new File(sourceUri);
    await (isTemporaryFile(sourceUri) ? source.move(file) : source.copy(file));
    return file.size;
  },

  async deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (isTemporaryFile(uri) && file.exists) file.delete();
  },

  async readChunk(fileId, offset, length) {
    const handle = getOutboxFile(fileId).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async listFileIds() {
    return getOutboxDirectory()
      .list()
      .map((file) => file.name);
  },

  async deleteFile(fileId) {
    const file = getOutboxFile(fileId);
    if (file.exists) file.delete();
  },

  getLocalSource: async (fileId) => ({ uri: getOutboxFile(fileId).uri }),
  getRemoteSource: async (uri, headers) => ({ uri, headers }),
};
