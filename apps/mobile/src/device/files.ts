/** What an image, audio or video component loads. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface FileStore {
  readCache(): Promise<string | undefined>;
  /** Replaces the cache. An interrupted write leaves the previous cache or none. */
  writeCache(content: string): Promise<void>;
  /** Deletes the cache and all downloaded media. */
  deleteCaches(): Promise<void>;
  /** Deletes all downloaded media, and keeps the cache. */
  deleteAllCachedMedia(): Promise<void>;
  /** Deletes the download with `cacheKey` and the cached images of `imageUrls`. */
  deleteCachedMedia(cacheKey: string, imageUrls: string[]): Promise<void>;

  /** Copies a captured or picked file to where the operating system does not purge it, and returns its size in bytes. */
  importFile(sourceUri: string, fileId: string): Promise<number>;
  /** Deletes a captured or picked file that was not imported, if it is the app's own copy. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Returns up to `length` bytes from `offset`, without loading the rest. Rejects when the file is missing. */
  readChunk(fileId: string, offset: number, length: number): Promise<Uint8Array>;
  listFileIds(): Promise<string[]>;
  deleteFile(fileId: string): Promise<void>;

  getLocalSource(fileId: string): Promise<MediaSource>;
  getRemoteSource(url: string, headers: Record<string, string>): Promise<MediaSource>;
}
