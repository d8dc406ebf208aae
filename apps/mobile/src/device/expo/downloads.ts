import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DownloadRequest, Downloads } from '../downloads';
import { getDownloadDirectory, getNamedFile } from './files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const IDLE_TIMEOUT_MS = 30_000;

const shareFile = (uri: string, mimeType: string) => shareAsync(uri, { mimeType });

/** Rejects once no bytes have arrived for IDLE_TIMEOUT_MS. */
async function downloadWithTimeout({ source, signal, onProgress }: DownloadRequest, destination: File): Promise<void> {
  const idleController = new AbortController();
  const startIdleTimer = () => setTimeout(() => idleController.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    await File.downloadFileAsync(source.uri, destination, {
      headers: source.headers,
      // Expo adds AbortSignal.any to React Native.
      signal: signal ? AbortSignal.any([signal, idleController.signal]) : idleController.signal,
      onProgress({ bytesWritten }) {
        clearTimeout(idleTimer);
        idleTimer = startIdleTimer();
        onProgress?.(bytesWritten);
      },
    });
  } finally {
    clearTimeout(idleTimer);
  }
}

export const expoDownloads: Downloads = {
  async downloadFile(request) {
    const { cacheKey, fileName, source } = request;
    const directory = new Directory(getDownloadDirectory(), cacheKey);
    directory.create({ idempotent: true });
    const file = getNamedFile(directory, fileName);
    if (file.exists) return file.uri;

    // The file gets its name only when it is whole, so an interrupted download is never taken for a cached one.
    const partialFile = new File(directory, randomUUID());
    try {
      if (source.uri.startsWith('file:')) await new File(source.uri).copy(partialFile);
      else await downloadWithTimeout(request, partialFile);
    } catch (error) {
      if (partialFile.exists) partialFile.delete();
      throw error;
    }
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  },

  async openFile(uri, mime) {
    // The share sheet of iOS lists the apps that open a file, and that of Android does not.
    if (Platform.OS === 'ios') return shareFile(uri, mime);
    const intent = { data: new File(uri).contentUri, type: mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(uri, mime));
  },

  shareFile,

  async saveToLibrary(uri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (granted) await Asset.create(uri);
    return granted;
  },
};
