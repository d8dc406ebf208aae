import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';

import { createNetworkError, STORED_WITHOUT_RECORD, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;

/** The server answered a request with an error. */
export const requestRefused = createAction<ApiError>('request/refused');

/** The server accepted a request that changes data. */
export const writeAccepted = createAction('request/writeAccepted');

/** The persisted cache was read. The payload holds the state of each cached slice by name. */
export const cacheRestored = createAction<Record<string, unknown>>('cache/restored');

export function getAuthorizationHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function convertFetchError(error: FetchBaseQueryError): ApiError {
  const body = error.data;
  if (typeof error.status === 'number' && typeof body === 'object' && body !== null && 'code' in body) {
    return { ...(body as ApiError), status: error.status };
  }
  // An answer without an error body comes from a proxy or a Wi-Fi login page, so the request never reached Awning.
  return createNetworkError('error' in error ? error.error : `status ${error.status} without an error body`);
}

const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = async (request, context, extraOptions) => {
  const { apiUrl } = context.extra as { apiUrl: string };
  const { account } = context.getState() as { account: { token?: string } };
  const sendRequest = fetchBaseQuery({ baseUrl: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const headers = { ...(request.headers as Record<string, string>), ...getAuthorizationHeaders(account.token) };

  const result = await sendRequest({ ...request, headers }, context, extraOptions);
  if (result.error) {
    const error = convertFetchError(result.error);
    context.dispatch(requestRefused(error));
    return { error };
  }
  if (request.method !== undefined) context.dispatch(writeAccepted());
  // The generated type of a write with a clientId promises a record, so its absence is reported as an error.
  const hasClientId = (request.body as { clientId?: string } | undefined)?.clientId !== undefined;
  if (hasClientId && result.meta?.response?.status === STORED_WITHOUT_RECORD.status)
    return { error: STORED_WITHOUT_RECORD };
  return { data: result.data };
};

/** A screen shows its cached query at once and revalidates it on mount. */
export const baseApi = createApi({
  baseQuery,
  // A result that is not on screen is what the member reads offline. An endpoint with many arguments sets its own limit.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: (action) => (cacheRestored.match(action) ? (action.payload.api as never) : undefined),
  endpoints: () => ({}),
});
