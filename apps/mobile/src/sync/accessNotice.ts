import type { Middleware } from '@reduxjs/toolkit';

import type { Device } from '../device/types';
import type { AccessNotice } from './accountSlice';
import type { AppState } from './types';

const NOTICE_KEY = 'accessNotice';

export async function readAccessNotice({ storage }: Device): Promise<AccessNotice | undefined> {
  const json = await storage.getItem(NOTICE_KEY);
  return json ? (JSON.parse(json) as AccessNotice) : undefined;
}

/**
 * Stores each change of the account's notice, because access can end while the app is in the background. It stores only
 * the reason: nothing of an organization may stay on the phone after a removal.
 */
export function createAccessNoticeMiddleware({ storage }: Device): Middleware<object, AppState> {
  return (store) => (next) => (action) => {
    const previousNotice = store.getState().account.notice;
    const result = next(action);
    const { notice } = store.getState().account;
    if (notice !== previousNotice) {
      const write = notice
        ? storage.setItem(NOTICE_KEY, JSON.stringify({ reason: notice.reason }))
        : storage.removeItem(NOTICE_KEY);
      write.catch((error: unknown) => console.warn('cannot store the access notice', error));
    }
    return result;
  };
}
