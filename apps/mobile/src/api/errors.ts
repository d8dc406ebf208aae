import type { ErrorBody } from './api.gen';

/** A refusal or failure. `status` is 0 when no response arrived. */
export type ApiError = ErrorBody & { status: number };

export function createNetworkError(message: string): ApiError {
  return { status: 0, code: 'network_error', message };
}

/** Returns `error` when it is an ApiError. Anything else, such as an abort, counts as a request without a response. */
export function toApiError(error: unknown): ApiError {
  const isApiError = typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
  return isApiError ? (error as ApiError) : createNetworkError(String(error));
}

/** Converts a request to what a `queryFn` returns. */
export function toQueryResult<Data>(request: Promise<Data>): Promise<{ data: Data } | { error: ApiError }> {
  return request.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: toApiError(error) }),
  );
}

/** Whether the same request can succeed later without a change. */
export function isTransientError({ status }: ApiError): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}

/** Whether the token or the membership has ended. */
export function isSessionError({ code }: ApiError): boolean {
  return code === 'unauthenticated' || code === 'no_membership';
}

/** Stands for the record of a stored write that its author can no longer read, as after a reassignment. */
export const STORED_WITHOUT_RECORD: ApiError = {
  status: 204,
  code: 'stored_without_record',
  message: 'the write is stored, and the response has no record',
};

/** Whether the record is deleted or outside the member's access. */
export function isAccessError({ code }: ApiError): boolean {
  return code === 'not_found' || code === 'forbidden';
}

/** Rethrows any error except `not_found`. Catch the reversal of a write that may never have been stored with it. */
export function ignoreNotFound(error: unknown): void {
  if (toApiError(error).code !== 'not_found') throw error;
}

/** What users read for each error code. */
export type ErrorTexts = Partial<Record<string, string>>;

const COMMON_ERROR_TEXTS: ErrorTexts = {
  network_error: "We couldn't reach Awning. Check your connection and try again.",
  rate_limited: 'Too many tries. Wait a little, then try again.',
  trial_expired: 'The free trial has ended, so nothing new can be sent or changed.',
  forbidden: "You don't have permission to do that.",
  not_found: 'This is no longer available to you.',
  invalid_input: "Some of this couldn't be accepted. Check it and try again.",
  invalid_character: "The text contains a character that can't be saved. Retype it and try again.",
  file_too_large: 'Files can be up to 100 MB.',
  file_missing: 'The file is no longer on this phone.',
  storage_failed: "This couldn't be saved. Check that your phone has free space.",
  upload_failed: "The upload didn't get through.",
  write_cancelled: 'It was discarded earlier. Copy it to send it again.',
  dependency_failed: "It depends on something else that wasn't sent.",
};

/** Returns the wording of `error` for users. `texts` adds the codes of one feature. */
export function getErrorText(error: unknown, texts: ErrorTexts = {}): string {
  const { code } = toApiError(error);
  return texts[code] ?? COMMON_ERROR_TEXTS[code] ?? 'Something went wrong on our side. Try again in a moment.';
}
