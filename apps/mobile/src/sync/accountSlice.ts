import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Me } from '../api/api.gen';

/** The last answer of GET /me. */
export interface Account {
  me: Omit<Me, 'renewedToken'>;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

/** Why the member's access ended without a sign-out. */
export type AccessNotice = { reason: 'sessionExpired' } | { reason: 'membershipEnded'; orgName?: string };

export interface AccountState extends Partial<Account> {
  isRestored: boolean;
  token?: string;
  notice?: AccessNotice;
}

const initialState: AccountState = { isRestored: false };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<{ token: string; account?: Account; notice?: AccessNotice }>,
    ) => ({
      isRestored: true,
      token: payload.token,
      notice: payload.notice,
      ...payload.account,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<AccessNotice | undefined>) => ({
      isRestored: true,
      notice: payload,
    }),
    tokenRenewed(state, { payload }: PayloadAction<string>) {
      state.token = payload;
    },
    accountLoaded(state, { payload }: PayloadAction<Account>) {
      if (payload.me.member) state.notice = undefined;
      else if (state.me?.org) state.notice = { reason: 'membershipEnded', orgName: state.me.org.name };
      Object.assign(state, payload);
    },
    noticeDismissed(state) {
      state.notice = undefined;
    },
  },
});

export const { sessionStarted, sessionEnded, tokenRenewed, accountLoaded, noticeDismissed } = accountSlice.actions;
