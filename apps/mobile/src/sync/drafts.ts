import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';

import { memberUnloaded } from './actions';
import { useAppDispatch, useAppSelector } from './hooks';
import type { AppThunk } from './types';

/** Unsent input, and small per-member choices such as recent searches, by key. */
export type DraftsState = Record<string, unknown>;

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded: (_state, { payload }: PayloadAction<DraftsState>) => payload,
    draftChanged(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      if (payload.value === undefined) delete state[payload.key];
      else state[payload.key] = payload.value;
    },
  },
  extraReducers: (builder) => builder.addCase(memberUnloaded, () => initialState),
});

export const { draftsLoaded } = draftsSlice.actions;

/** Stores a draft, or deletes it when `value` is undefined. A local attachment stays on the phone while a draft names it. */
export function saveDraft(key: string, value: unknown): AppThunk<Promise<void>> {
  return (dispatch, _getState, { memberStorage }) => {
    dispatch(draftsSlice.actions.draftChanged({ key, value }));
    return value === undefined ? memberStorage.remove('draft', key) : memberStorage.put('draft', key, value);
  };
}

/** Like useState, but persisted for the member. `emptyDraft` must be a constant. */
export function useDraft<Draft extends object>(key: string, emptyDraft: Draft) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => (state.drafts[key] as Draft | undefined) ?? emptyDraft);

  const updateDraft = useCallback(
    (changes: Partial<Draft> | ((current: Draft) => Partial<Draft>)) =>
      dispatch((_dispatch, getState) => {
        const current = (getState().drafts[key] as Draft | undefined) ?? emptyDraft;
        void dispatch(saveDraft(key, { ...current, ...(typeof changes === 'function' ? changes(current) : changes) }));
      }),
    [dispatch, key, emptyDraft],
  );
  const clearDraft = useCallback(() => void dispatch(saveDraft(key, undefined)), [dispatch, key]);
  return { draft, updateDraft, clearDraft };
}
