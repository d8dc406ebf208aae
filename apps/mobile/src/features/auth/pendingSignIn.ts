import { api } from '../../api/api.gen';
import type { KeyValueStorage } from '../../device/storage';
import { callEndpoint } from '../../sync/callEndpoint';
import type { AppThunk } from '../../sync/types';

const STORAGE_KEY = 'pendingSignIn';
const CODE_LIFETIME_MS = 10 * 60 * 1000;

/** A code that was sent and not yet entered. It is stored, because a phone can end the app while its user reads the e-mail. */
export interface PendingSignIn {
  email: string;
  /** Milliseconds, by the device's clock. */
  sentAt: number;
}

export function requestCode(email: string): AppThunk<Promise<PendingSignIn>> {
  return async (dispatch, _getState, { device }) => {
    await dispatch(callEndpoint(api.endpoints.requestSignInCode, { body: { email } }));
    const pending = { email, sentAt: Date.now() };
    // The code is on its way, so a full disk must not make the request look failed.
    await Promise.allSettled([device.storage.setItem(STORAGE_KEY, JSON.stringify(pending))]);
    return pending;
  };
}

/** Returns the pending sign-in while its code is still valid. */
export async function loadPendingSignIn(storage: KeyValueStorage): Promise<PendingSignIn | undefined> {
  const pending = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') as PendingSignIn | null;
  return pending && Date.now() - pending.sentAt < CODE_LIFETIME_MS ? pending : undefined;
}

export function deletePendingSignIn(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
