import { toApiError, type ErrorTexts } from '../../api/errors';
import { refreshAccount } from '../../sync/session';
import type { AppThunk } from '../../sync/types';

export const INVITE_ERROR_TEXTS: ErrorTexts = {
  invite_unknown: "We don't know that code. Check it, or ask your admin for a new one.",
  invite_expired: 'That code has expired. Ask your admin for a new one.',
  invite_used: 'That code has already been used. Ask your admin for a new one.',
  invite_outdated: 'That code is from before your membership ended. Ask your admin for a new one.',
  trial_expired: "This organization's free trial has ended. You can join once its admin upgrades.",
  rate_limited: 'Too many wrong codes. Try again in an hour.',
};

/**
 * Sends a request of a user without a membership. `already_member` means that the response to an earlier attempt was
 * lost, or that they joined on another phone: it loads the account, which opens Home, and resolves to undefined.
 */
export function sendUnlessMember<Result>(request: AppThunk<Promise<Result>>): AppThunk<Promise<Result | undefined>> {
  return async (dispatch) => {
    try {
      return await dispatch(request);
    } catch (error) {
      if (toApiError(error).code !== 'already_member') throw error;
      await dispatch(refreshAccount());
      return undefined;
    }
  };
}

/** Sends the request that creates or joins an organization, then opens Home. */
export function startMembership(request: AppThunk<Promise<unknown>>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (await dispatch(sendUnlessMember(request))) await dispatch(refreshAccount());
  };
}
