export class InMemoryFileStore {
  cache: string | undefined;
  files = new Map<string, Uint8Array>();
  /** The content of each source URI. Any other source holds 100 bytes. */
  sources = new Map<string, Uint8Array>();

  readCache = async () => this.cache;
  writeCache = async (content) => void (this.cache = content);
  deleteCaches = async () => void (this.cache = undefined);
  deleteAllCachedMedia = jest.fn(async () => undefined);
  deleteCachedMedia = jest.fn(async () => undefined);
  deleteTemporaryFile = jest.fn(async () => undefined);
  listFileIds = async () => [...this.files.keys()];
  deleteFile = async (fileId) => void this.files.delete(fileId);
  getLocalSource = async (fileId) => ({ uri: `file:///outbox/${fileId}` });
  getRemoteSource = async (uri, headers) => ({ uri, headers });

  async importFile(sourceUri, fileId) {
    const content = this.sources.get(sourceUri) ?? new Uint8Array(100);
    this.files.set(fileId, content);
    return content.length;
  }

  async readChunk(fileId, offset, length) {
    const content = this.files.get(fileId);
    if (!content) throw new Error(`file ${fileId} is missing`);
    return content.slice(offset, offset + length);
  }
}
