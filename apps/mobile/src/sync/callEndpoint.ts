import { createNetworkError, toApiError } from '../api/errors';
import type { AppThunk } from './types';

interface PendingRequest<Result> {
  unwrap(): Promise<Result>;
  abort(): void;
}

interface MutationEndpoint<Arg, Result> {
  initiate(arg: Arg, options: { track: boolean }): (...args: never[]) => PendingRequest<Result>;
}

/**
 * Sends one request outside the query cache, and rejects with an ApiError. It takes any write, and the reads that
 * openapi-codegen.json lists. `signal` cancels it.
 */
export function callEndpoint<Arg, Result>(
  endpoint: MutationEndpoint<Arg, Result>,
  arg: NoInfer<Arg>,
  signal?: AbortSignal,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    if (signal?.aborted) throw createNetworkError('the request was canceled');
    const request = dispatch(endpoint.initiate(arg, { track: false }) as AppThunk<PendingRequest<Result>>);
    const abortRequest = () => request.abort();
    signal?.addEventListener('abort', abortRequest);
    try {
      return await request.unwrap();
    } catch (error) {
      throw toApiError(error);
    } finally {
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}
