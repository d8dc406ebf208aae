import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { memberUnloaded } from './actions';
import type { EventType } from './types';

export interface ConnectionState {
  /** `offline` means that the last attempt to reach the server failed. */
  status: 'connecting' | 'online' | 'offline';
  /** The event sequence that the cache reflects. */
  cursor: number;
  catchUpCount: number;
  eventCounts: Partial<Record<EventType, number>>;
}

const initialState: ConnectionState = { status: 'connecting', cursor: 0, catchUpCount: 0, eventCounts: {} };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    statusChanged(state, { payload }: PayloadAction<ConnectionState['status']>) {
      state.status = payload;
    },
    cursorSet(state, { payload }: PayloadAction<number>) {
      state.cursor = payload;
    },
    eventsApplied(state, { payload }: PayloadAction<{ types: EventType[]; cursor: number }>) {
      state.cursor = payload.cursor;
      for (const type of payload.types) state.eventCounts[type] = (state.eventCounts[type] ?? 0) + 1;
    },
    catchUpFinished(state) {
      state.catchUpCount += 1;
    },
  },
  extraReducers: (builder) => builder.addCase(memberUnloaded, () => initialState),
  selectors: {
    selectIsOnline: (state) => state.status === 'online',
    selectIsOffline: (state) => state.status === 'offline',
    selectCatchUpCount: (state) => state.catchUpCount,
  },
});

export const { statusChanged, cursorSet, eventsApplied, catchUpFinished } = connectionSlice.actions;
export const { selectIsOnline, selectIsOffline, selectCatchUpCount } = connectionSlice.selectors;
