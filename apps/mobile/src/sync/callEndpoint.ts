import { toApiError } from '../api/errors';
import type { AppThunk } from './types';

interface MutationEndpoint<Arg, Result> {
  initiate(arg: Arg, options: { track: boolean }): (...args: never[]) => { unwrap(): Promise<Result> };
}

/**
 * Sends one request outside the query cache, and rejects with an ApiError. It takes any write, and the reads that
 * openapi-codegen.json lists.
 */
export function callEndpoint<Arg, Result>(
  endpoint: MutationEndpoint<Arg, Result>,
  arg: NoInfer<Arg>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    const request = endpoint.initiate(arg, { track: false }) as AppThunk<{ unwrap(): Promise<Result> }>;
    try {
      return await dispatch(request).unwrap();
    } catch (error) {
      throw toApiError(error);
    }
  };
}
