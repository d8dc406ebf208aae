import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Downloads } from '../downloads';
import { getDownloadDirectory, toSafeFileName } from './files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const shareFile = (uri: string, mimeType: string) => shareAsync(uri, { mimeType });

export const expoDownloads: Downloads = {
  async downloadFile({ cacheKey, fileName, source, signal, onProgress }) {
    const directory = new Directory(getDownloadDirectory(), cacheKey);
    directory.create({ idempotent: true });
    const file = new File(directory, toSafeFileName(fileName));
    if (file.exists) return file.uri;

    // The file gets its name only when it is whole, so an interrupted download is never taken for a cached one.
    const partialFile = new File(directory, randomUUID());
    try {
      if (source.uri.startsWith('file:')) {
        await new File(source.uri).copy(partialFile);
      } else {
        const reportProgress = ({ bytesWritten }: { bytesWritten: number }) => onProgress?.(bytesWritten);
        await File.downloadFileAsync(source.uri, partialFile, {
          headers: source.headers,
          signal,
          onProgress: reportProgress,
        });
      }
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
