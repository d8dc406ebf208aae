import { createSlice, original, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';

import type { AttachmentKind } from '../api/api.gen';
import { memberUnloaded } from './actions';

/** A file on the phone that is not uploaded yet. `id` names the local file, and becomes the attachment's ID. */
export interface LocalAttachment {
  isLocal: true;
  id: string;
  kind: AttachmentKind;
  fileName: string;
  mime: string;
  bytes: number;
  width?: number;
  height?: number;
  durationSec?: number;
  waveform?: number[];
  /** Names the local file that holds the poster of a video. */
  posterId?: string;
}

export function listFileIds({ id, posterId }: LocalAttachment): string[] {
  return posterId ? [id, posterId] : [id];
}

/** A write that the server has not acknowledged. This is a stored format. */
export interface OutboxItem<Payload = unknown> {
  clientId: string;
  operation: string;
  /** Items with the same key are sent one at a time, in order. */
  queueKey: string;
  payload: Payload;
  attachments: LocalAttachment[];
  /** The clientIds of items that must be stored first. IDs that are not in the outbox are ignored. */
  dependencyIds: string[];
  position: number;
  /** By the device's clock, for display only. */
  createdAt: string;
  hasUploaded: boolean;
  /** Whether a request was sent, which the server may have stored or may still receive. */
  wasAttempted: boolean;
  /** Set when the item has failed and waits for the user. */
  failureCode?: string;
  /** The `fields` of the error that failed the item. */
  failureFields?: Record<string, string>;
  /** Set when the user has discarded an attempted item. It stays until the server has cancelled the write. */
  isDiscarded?: boolean;
}

export interface OutboxState {
  /** In ascending position. */
  items: OutboxItem[];
  /** The items with `isDiscarded`, which no screen shows. */
  discardedItems: OutboxItem[];
  /** The uploaded fraction of each item whose upload has begun, by clientId. */
  uploadProgress: Record<string, number>;
}

const initialState: OutboxState = { items: [], discardedItems: [], uploadProgress: {} };

/** Iterating over the draft's items would create a proxy for each of them. */
function getOriginalItems(draft: OutboxState): OutboxItem[] {
  return (original(draft) ?? draft).items;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsAdded(state, { payload }: PayloadAction<OutboxItem[]>) {
      for (const item of payload) (item.isDiscarded ? state.discardedItems : state.items).push(item);
    },
    // A flush dispatches these two for each item. Batching lets the screens render once a frame.
    itemUpdated: {
      prepare: prepareAutoBatched<OutboxItem>(),
      reducer(state, { payload }: PayloadAction<OutboxItem>) {
        state.items = getOriginalItems(state).map((item) => (item.clientId === payload.clientId ? payload : item));
      },
    },
    itemRemoved: {
      prepare: prepareAutoBatched<string>(),
      reducer(state, { payload: clientId }: PayloadAction<string>) {
        state.items = getOriginalItems(state).filter((item) => item.clientId !== clientId);
        const discardedIndex = state.discardedItems.findIndex((item) => item.clientId === clientId);
        if (discardedIndex >= 0) state.discardedItems.splice(discardedIndex, 1);
        delete state.uploadProgress[clientId];
      },
    },
    uploadProgressed(state, { payload }: PayloadAction<{ clientId: string; fraction: number }>) {
      state.uploadProgress[payload.clientId] = payload.fraction;
    },
  },
  extraReducers: (builder) => builder.addCase(memberUnloaded, () => initialState),
  selectors: { selectOutboxItems: (state) => state.items },
});

export const { itemsAdded, itemUpdated, itemRemoved, uploadProgressed } = outboxSlice.actions;
export const { selectOutboxItems } = outboxSlice.selectors;
