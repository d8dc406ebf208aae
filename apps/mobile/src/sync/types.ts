import type { Reducer, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ServerEvent } from '../api/api.gen';
import type { baseApi } from '../api/baseApi';
import type { ErrorTexts } from '../api/errors';
import type { Device } from '../device/types';
import type { AccountState } from './accountSlice';
import type { CacheWriter } from './cache';
import type { Connection } from './connection';
import type { ConnectionState } from './connectionSlice';
import type { DraftsState } from './drafts';
import type { MemberStorage } from './memberStorage';
import type { Outbox } from './outbox';
import type { OutboxOperation } from './outboxOperation';
import type { OutboxState } from './outboxSlice';

/** The Redux state. A feature adds its slice by declaration merging. */
export interface AppState {
  api: ReturnType<typeof baseApi.reducer>;
  account: AccountState;
  connection: ConnectionState;
  outbox: OutboxState;
  drafts: DraftsState;
}

/** The extra argument of every thunk. */
export interface Services {
  apiUrl: string;
  device: Device;
  features: SyncFeature[];
  memberStorage: MemberStorage;
  cacheWriter: CacheWriter;
  outbox: Outbox;
  connection: Connection;
}

export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;

export interface StoreApi {
  dispatch: AppDispatch;
  getState: () => AppState;
}

export type EventType = ServerEvent['type'];
export type EventData<Type extends EventType> = Extract<ServerEvent, { type: Type }>['data'];

/**
 * Each handler gets the payloads of consecutive events of its type, and must update the store synchronously. A feature
 * gets its events in order, but a whole batch at a time, so its handlers must not write another feature's state.
 */
export type EventHandlers = { [Type in EventType]?: (payloads: EventData<Type>[]) => AppThunk };

/** What a feature registers with the sync layer. */
export interface SyncFeature {
  eventHandlers?: EventHandlers;
  /** Events after which `me`, with its badge counts, is fetched again. */
  accountEvents?: EventType[];
  /** Runs after each catch-up. */
  onCatchUp?: AppThunk;
  /** Runs before sign-out, while the token still works. A failure does not stop the sign-out. */
  onSignOut?: AppThunk<Promise<unknown>>;
  outboxOperations?: OutboxOperation<never>[];
  /** The wording of this feature's error codes, for failed outbox items. */
  errorTexts?: ErrorTexts;
  /** Slices of server data. They are persisted with the cache and dropped with it. */
  cachedSlices?: CachedSlice[];
  /** Endpoints whose results are not persisted. */
  transientEndpoints?: string[];
  /** Endpoints whose results are persisted however old they are. */
  pinnedEndpoints?: string[];
}

export interface CachedSlice {
  name: string;
  reducer: Reducer;
  /** Returns the bounded part of the slice to persist. */
  selectPersistedState: (state: AppState) => unknown;
  /** Whether a slice that cannot trim itself has outgrown its limit. The next catch-up then drops the cache. */
  isOversized?: (state: AppState) => boolean;
}
