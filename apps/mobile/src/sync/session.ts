import { api } from '../api/api.gen';
import { toApiError } from '../api/errors';
import { readAccessNotice } from './accessNotice';
import {
  accountLoaded,
  sessionEnded,
  sessionStarted,
  tokenRenewed,
  type AccessNotice,
  type Account,
} from './accountSlice';
import { callEndpoint } from './callEndpoint';
import { loadMemberData, unloadMemberData } from './memberData';
import type { AppThunk } from './types';

const TOKEN_KEY = 'token';
const ACCOUNT_KEY = 'account';
/** How long sign-out waits for the server before it proceeds on the phone alone. */
const SIGN_OUT_TIMEOUT_MS = 4_000;

/** Restores the stored session without a request, then connects. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, connection }) => {
    const [token, accountJson, notice] = await Promise.all([
      device.secureStorage.getItem(TOKEN_KEY),
      device.storage.getItem(ACCOUNT_KEY),
      readAccessNotice(device),
    ]);
    if (!token) {
      dispatch(sessionEnded(notice));
      return;
    }
    const account = accountJson ? (JSON.parse(accountJson) as Account) : undefined;
    if (account) await dispatch(loadMemberData(account.me));
    dispatch(sessionStarted({ token, account, notice }));
    connection.start();
  };
}

/** Stops all network and storage activity, as the end of the process does. */
export function suspendSession(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { connection, cacheWriter }) => {
    connection.stop();
    return cacheWriter.stop();
  };
}

export function signIn(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, connection }) => {
    await device.storage.removeItem(ACCOUNT_KEY);
    await device.secureStorage.setItem(TOKEN_KEY, token);
    dispatch(sessionStarted({ token }));
    connection.start();
  };
}

/** Revokes the session when the server answers, and erases the member's data from the phone either way. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { features, connection, memberStorage }) => {
    const { token, me } = getState().account;
    connection.stop();
    const revocation = Promise.allSettled(
      features.flatMap(({ onSignOut }) => (onSignOut ? [dispatch(onSignOut)] : [])),
    ).then(async () => {
      // After the timeout, the current token may be that of the next user.
      if (getState().account.token === token) await dispatch(callEndpoint(api.endpoints.signOut, undefined));
    });
    let timer: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([
      Promise.allSettled([revocation]),
      new Promise((resolve) => (timer = setTimeout(resolve, SIGN_OUT_TIMEOUT_MS))),
    ]);
    clearTimeout(timer);
    await dispatch(endSession());
    if (me) await memberStorage.eraseMemberships(me.user.id);
  };
}

function endSession(notice?: AccessNotice): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, connection }) => {
    connection.stop();
    dispatch(sessionEnded(notice));
    await Promise.all([
      dispatch(unloadMemberData()),
      device.secureStorage.removeItem(TOKEN_KEY),
      device.storage.removeItem(ACCOUNT_KEY),
    ]);
  };
}

export function reconnect(): AppThunk {
  return (_dispatch, _getState, { connection }) => connection.reconnectNow();
}

/** Fetches `me` again. Call it after a write that changes the membership, such as joining or leaving. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { connection }) => connection.refreshAccount();
}

/** Fetches and stores `me`, and resolves to whether the membership changed. Only Connection calls it, one at a time. */
export function loadAccount(signal?: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device }) => {
    const { token, me: previous } = getState().account;
    if (!token) return false;
    const [result] = await Promise.allSettled([dispatch(callEndpoint(api.endpoints.getMe, undefined, signal))]);
    if (getState().account.token !== token) return false;
    if (result.status === 'rejected') {
      if (toApiError(result.reason).code !== 'unauthenticated') throw result.reason;
      await dispatch(endSession({ reason: 'sessionExpired' }));
      return false;
    }

    const { renewedToken, ...me } = result.value;
    const account: Account = { me, clockOffsetMs: Date.parse(me.serverTime) - Date.now() };
    const hasMemberChanged = previous?.member?.id !== me.member?.id;
    if (hasMemberChanged && previous?.member) {
      // Unmount the member's screens first, so that none of them refetches into the emptied cache.
      dispatch(accountLoaded({ ...account, me: { ...me, member: undefined, org: undefined } }));
      await dispatch(unloadMemberData());
    }
    if (hasMemberChanged || !previous) await dispatch(loadMemberData(me));
    dispatch(accountLoaded(account));
    // A full disk must not keep the app offline. The next start corrects an outdated account.
    await device.storage
      .setItem(ACCOUNT_KEY, JSON.stringify(account))
      .catch((error: unknown) => console.warn('cannot store the account', error));
    if (renewedToken) {
      await device.secureStorage.setItem(TOKEN_KEY, renewedToken);
      dispatch(tokenRenewed(renewedToken));
    }
    return hasMemberChanged;
  };
}
