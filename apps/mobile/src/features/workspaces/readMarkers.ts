import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '../../api/api.gen';
import { isAccessError, toApiError } from '../../api/errors';
import { callEndpoint } from '../../sync/callEndpoint';
import type { AppState, AppThunk, CachedSlice } from '../../sync/types';

/** How far the member has read each topic on this phone, and how much of that the server knows. */
type ReadMarkersState = Record<string, { sequence: number; storedSequence: number }>;

declare module '../../sync/types' {
  interface AppState {
    readMarkers: ReadMarkersState;
  }
}

type MarkerAction = PayloadAction<{ topicId: string; sequence: number }>;

const initialState: ReadMarkersState = {};

const readMarkersSlice = createSlice({
  name: 'readMarkers',
  initialState,
  reducers: {
    topicRead(state, { payload }: MarkerAction) {
      const marker = (state[payload.topicId] ??= { sequence: 0, storedSequence: 0 });
      marker.sequence = Math.max(marker.sequence, payload.sequence);
    },
    markerStored(state, { payload }: MarkerAction) {
      const marker = state[payload.topicId];
      if (marker) marker.storedSequence = Math.max(marker.storedSequence, payload.sequence);
    },
  },
});

export const { topicRead } = readMarkersSlice.actions;

export const cachedReadMarkers: CachedSlice = {
  name: readMarkersSlice.name,
  reducer: readMarkersSlice.reducer,
  selectPersistedState: (state) => state.readMarkers,
};

export function selectHasUnsentMarkers(state: AppState): boolean {
  return Object.values(state.readMarkers).some(({ sequence, storedSequence }) => sequence > storedSequence);
}

/** Sends the markers that the server does not have. One that fails stays unsent, unless its topic is inaccessible. */
export function sendReadMarkers(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const [topicId, { sequence, storedSequence }] of Object.entries(getState().readMarkers)) {
      if (sequence <= storedSequence) continue;
      try {
        await dispatch(callEndpoint(api.endpoints.markTopicRead, { id: topicId, readMarkerInput: { sequence } }));
      } catch (error) {
        if (!isAccessError(toApiError(error))) return;
      }
      dispatch(readMarkersSlice.actions.markerStored({ topicId, sequence }));
    }
  };
}
