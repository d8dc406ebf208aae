import { api } from '../api/api.gen';

const TRANSFER_TIMEOUT_MS = 60_000;
const BYTES_HEADER = { 'Content-Type': 'application/octet-stream' };

/** The generated uploadChunk and uploadPoster take a Blob, which React Native cannot build from bytes. */
export const uploadEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    uploadChunkBytes: build.mutation<
      unknown,
      { target: string; chunk: Uint8Array; offset: number; totalBytes: number }
    >({
      query: ({ target, chunk, offset, totalBytes }) => ({
        url: target,
        method: 'PUT',
        body: chunk,
        timeout: TRANSFER_TIMEOUT_MS,
        headers: { ...BYTES_HEADER, 'Content-Range': `bytes ${offset}-${offset + chunk.length - 1}/${totalBytes}` },
      }),
    }),
    uploadPosterBytes: build.mutation<unknown, { id: string; poster: Uint8Array }>({
      query: ({ id, poster }) => ({
        url: `/attachments/${id}/thumbnail`,
        method: 'PUT',
        body: poster,
        timeout: TRANSFER_TIMEOUT_MS,
        headers: BYTES_HEADER,
      }),
    }),
  }),
}).endpoints;
