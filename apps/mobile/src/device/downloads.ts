import type { MediaSource } from './files';

export interface DownloadRequest {
  /** Identifies the content, which never changes. */
  cacheKey: string;
  fileName: string;
  source: MediaSource;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

export interface Downloads {
  /** Resolves to the URI of a whole copy named `fileName`. A cached copy needs no connection. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Shows the file in another app, or offers the share sheet when no app opens its type. */
  openFile(uri: string, mime: string): Promise<void>;
  shareFile(uri: string, mime: string): Promise<void>;
  /** Adds a photo or video to the phone's library. Resolves to false when the user refused the permission. */
  saveToLibrary(uri: string): Promise<boolean>;
}
