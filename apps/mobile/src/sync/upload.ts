import { api } from '../api/api.gen';
import { isTransientError, toApiError, type ApiError } from '../api/errors';
import type { FileStore } from '../device/files';
import { getBackoffDelayMs } from './backoff';
import { callEndpoint } from './callEndpoint';
import { uploadProgressed, type LocalAttachment, type OutboxItem } from './outboxSlice';
import type { AppDispatch, AppThunk } from './types';
import { uploadEndpoints } from './uploadEndpoints';

const MAX_CHUNK_BYTES = 1024 * 1024;
const MIN_CHUNK_BYTES = 32 * 1024;
/** A chunk that takes less than this doubles the next one. */
const FAST_CHUNK_MS = 5_000;
const MAX_POSTER_BYTES = 2 * 1024 * 1024;
const MAX_RETRY_COUNT = 3;

const UPLOAD_FAILED: ApiError = {
  status: 400,
  code: 'upload_failed',
  message: `no progress after ${MAX_RETRY_COUNT} retries`,
};
const FILE_MISSING: ApiError = { status: 400, code: 'file_missing', message: 'the local file cannot be read' };

/** After these refusals, the server's offset differs from the app's, and starting the upload again reads it. */
const STALE_OFFSET_CODES = ['offset_mismatch', 'upload_incomplete', 'not_found'];

/** Uploads an item's attachments, resuming each at the server's offset. It returns early once `signal` is aborted. */
export function uploadAttachments({ clientId, attachments }: OutboxItem, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const totalBytes = attachments.reduce((sum, attachment) => sum + attachment.bytes, 0);
    let finishedBytes = 0;
    for (const attachment of attachments) {
      const reportOffset = (offset: number) =>
        dispatch(uploadProgressed({ clientId, fraction: (finishedBytes + offset) / totalBytes }));
      await new Upload(dispatch, device.files, attachment, signal, reportOffset).sendWithRetries();
      finishedBytes += attachment.bytes;
    }
  };
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => resolve(clearTimeout(timer)), { once: true });
  });
}

class Upload {
  private chunkBytes = MAX_CHUNK_BYTES;
  private highestOffset = 0;
  /** The retries since the upload last made progress. */
  private retryCount = 0;

  constructor(
    private readonly dispatch: AppDispatch,
    private readonly files: FileStore,
    private readonly attachment: LocalAttachment,
    private readonly signal: AbortSignal,
    private readonly reportOffset: (offset: number) => void,
  ) {}

  async sendWithRetries(): Promise<void> {
    while (!this.signal.aborted) {
      try {
        return await this.sendRemainder();
      } catch (thrown) {
        if (this.signal.aborted) return;
        const error = toApiError(thrown);
        if (!isTransientError(error) && !STALE_OFFSET_CODES.includes(error.code)) throw error;
        if (this.retryCount === MAX_RETRY_COUNT) throw UPLOAD_FAILED;
        // A smaller chunk can finish within the timeout on a weak signal.
        this.chunkBytes = Math.max(this.chunkBytes / 4, MIN_CHUNK_BYTES);
        await waitUnlessAborted(getBackoffDelayMs(++this.retryCount), this.signal);
      }
    }
  }

  private async sendRemainder(): Promise<void> {
    const { id, kind, fileName, mime, bytes, waveform } = this.attachment;
    const uploadInput = { id, fileName, mime, bytes, waveform, asFile: kind === 'file' };
    const upload = await this.dispatch(callEndpoint(api.endpoints.startUpload, { uploadInput }, this.signal));
    let { offset } = upload;
    while (offset < bytes) {
      this.recordOffset(offset);
      offset += await this.sendChunk(upload.target, offset);
    }
    this.recordOffset(bytes);
    await this.sendPoster();
    await this.dispatch(callEndpoint(api.endpoints.completeUpload, { id }, this.signal));
  }

  /** Resolves to the number of bytes sent. */
  private async sendChunk(target: string, offset: number): Promise<number> {
    const chunk = await this.readFile(this.attachment.id, offset, this.chunkBytes);
    if (chunk.length === 0) throw FILE_MISSING;
    const startedAtMs = Date.now();
    await this.dispatch(
      callEndpoint(
        uploadEndpoints.uploadChunkBytes,
        { target, chunk, offset, totalBytes: this.attachment.bytes },
        this.signal,
      ),
    );
    if (Date.now() - startedAtMs < FAST_CHUNK_MS) this.chunkBytes = Math.min(this.chunkBytes * 2, MAX_CHUNK_BYTES);
    return chunk.length;
  }

  /** A poster that is missing or refused does not hold back its video. */
  private async sendPoster(): Promise<void> {
    const { id, posterId } = this.attachment;
    const poster = posterId && (await this.readFile(posterId, 0, MAX_POSTER_BYTES));
    if (!poster || poster.length === 0) return;
    try {
      await this.dispatch(callEndpoint(uploadEndpoints.uploadPosterBytes, { id, poster }, this.signal));
    } catch (error) {
      if (isTransientError(toApiError(error))) throw error;
    }
  }

  /** Resolves to no bytes when the file cannot be read. */
  private readFile(fileId: string, offset: number, length: number): Promise<Uint8Array> {
    return this.files.readChunk(fileId, offset, length).catch(() => new Uint8Array());
  }

  private recordOffset(offset: number): void {
    if (offset > this.highestOffset) {
      this.highestOffset = offset;
      this.retryCount = 0;
    }
    this.reportOffset(offset);
  }
}
