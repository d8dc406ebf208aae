import { api } from '../api/api.gen';
import { isSessionError, isTransientError, toApiError, type ApiError } from '../api/errors';
import { getBackoffDelayMs } from './backoff';
import { callEndpoint } from './callEndpoint';
import { uploadProgressed, type LocalAttachment, type OutboxItem } from './outboxSlice';
import type { AppThunk } from './types';

const MAX_CHUNK_BYTES = 1024 * 1024;
const MIN_CHUNK_BYTES = 32 * 1024;
const CHUNK_TIMEOUT_MS = 60_000;
const MAX_RETRY_COUNT = 3;

const UPLOAD_FAILED: ApiError = {
  status: 400,
  code: 'upload_failed',
  message: `no progress after ${MAX_RETRY_COUNT} retries`,
};
const FILE_MISSING: ApiError = { status: 400, code: 'file_missing', message: 'the local file cannot be read' };

// The generated uploadChunk takes a Blob, which React Native cannot build from bytes.
const uploadApi = api.injectEndpoints({
  endpoints: (build) => ({
    uploadBytes: build.mutation<unknown, { target: string; chunk: Uint8Array; offset: number; totalBytes: number }>({
      query: ({ target, chunk, offset, totalBytes }) => ({
        url: target,
        method: 'PUT',
        body: chunk,
        timeout: CHUNK_TIMEOUT_MS,
        headers: {
          'Content-Type': 'application/octet-stream',
          'Content-Range': `bytes ${offset}-${offset + chunk.length - 1}/${totalBytes}`,
        },
      }),
    }),
  }),
});

/** Uploads an item's attachments, resuming each at the server's offset. It returns early once `signal` is aborted. */
export function uploadAttachments({ clientId, attachments }: OutboxItem, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const totalBytes = attachments.reduce((sum, attachment) => sum + attachment.bytes, 0);
    let finishedBytes = 0;
    for (const attachment of attachments) {
      const reportOffset = (offset: number) =>
        dispatch(uploadProgressed({ clientId, fraction: (finishedBytes + offset) / totalBytes }));
      await dispatch(uploadWithRetries(attachment, signal, reportOffset));
      finishedBytes += attachment.bytes;
    }
  };
}

function uploadWithRetries(
  attachment: LocalAttachment,
  signal: AbortSignal,
  reportOffset: (offset: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    let chunkBytes = MAX_CHUNK_BYTES;
    let retryCount = 0;
    let highestOffset = 0;
    const handleOffset = (offset: number) => {
      if (offset > highestOffset) [highestOffset, retryCount] = [offset, 0];
      reportOffset(offset);
    };
    while (!signal.aborted) {
      try {
        return await dispatch(uploadRemainder(attachment, chunkBytes, signal, handleOffset));
      } catch (thrown) {
        const error = toApiError(thrown);
        if (isSessionError(error) || !(isTransientError(error) || error.code === 'offset_mismatch')) throw error;
        if (retryCount === MAX_RETRY_COUNT) throw UPLOAD_FAILED;
        // A smaller chunk can finish within the timeout on a weak signal.
        chunkBytes = Math.max(chunkBytes / 4, MIN_CHUNK_BYTES);
        await new Promise((resolve) => setTimeout(resolve, getBackoffDelayMs(++retryCount)));
      }
    }
  };
}

function uploadRemainder(
  { id, fileName, mime, bytes }: LocalAttachment,
  chunkBytes: number,
  signal: AbortSignal,
  reportOffset: (offset: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const upload = await dispatch(
      callEndpoint(api.endpoints.startUpload, { uploadInput: { id, fileName, mime, bytes } }),
    );
    let { offset } = upload;
    while (offset < bytes && !signal.aborted) {
      reportOffset(offset);
      const chunk = await device.files.readChunk(id, offset, chunkBytes).catch(() => new Uint8Array());
      if (chunk.length === 0) throw FILE_MISSING;
      await dispatch(
        callEndpoint(uploadApi.endpoints.uploadBytes, { target: upload.target, chunk, offset, totalBytes: bytes }),
      );
      offset += chunk.length;
    }
    if (signal.aborted) return;
    reportOffset(bytes);
    await dispatch(callEndpoint(api.endpoints.completeUpload, { id }));
  };
}
