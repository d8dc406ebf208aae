import { combineReducers, configureStore, type Middleware, type Reducer, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi, cacheRestored, requestRefused, writeAccepted } from '../api/baseApi';
import { isSessionError } from '../api/errors';
import { createAccessNoticeMiddleware } from './accessNotice';
import { accountSlice } from './accountSlice';
import { cacheDropped, memberUnloaded } from './actions';
import { CacheWriter } from './cache';
import { Connection } from './connection';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './drafts';
import { MemberStorage } from './memberStorage';
import { Outbox } from './outbox';
import { outboxSlice } from './outboxSlice';
import type { AppDispatch, AppState, CachedSlice, Services, StoreApi, SyncFeature } from './types';

function withCacheLifecycle({ name, reducer }: CachedSlice): Reducer {
  return (state: unknown, action): unknown => {
    if (cacheRestored.match(action)) return action.payload[name] ?? state;
    return reducer(cacheDropped.match(action) || memberUnloaded.match(action) ? undefined : state, action);
  };
}

function createRootReducer(features: SyncFeature[]): Reducer<AppState> {
  const cachedSlices = features.flatMap((feature) => feature.cachedSlices ?? []);
  return combineReducers({
    api: baseApi.reducer,
    account: accountSlice.reducer,
    connection: connectionSlice.reducer,
    outbox: outboxSlice.reducer,
    drafts: draftsSlice.reducer,
    ...Object.fromEntries(cachedSlices.map((slice) => [slice.name, withCacheLifecycle(slice)])),
  }) as unknown as Reducer<AppState>;
}

/** Tells the connection what any request found out. */
function createRequestMiddleware(connection: Connection): Middleware {
  return () => (next) => (action) => {
    if (requestRefused.match(action) && (isSessionError(action.payload) || action.payload.code === 'trial_expired')) {
      connection.scheduleAccountRefresh();
    }
    if (writeAccepted.match(action)) connection.pollUnlessLive();
    return next(action);
  };
}

export function createStore({ apiUrl, device, features }: Pick<Services, 'apiUrl' | 'device' | 'features'>) {
  // The services and the store refer to each other, so the services get these forwarding functions.
  const storeApi: StoreApi = {
    dispatch: ((action: UnknownAction) => store.dispatch(action)) as AppDispatch,
    getState: (): AppState => store.getState(),
  };
  const memberStorage = new MemberStorage(device);
  const cacheWriter = new CacheWriter(storeApi, device.files, features);
  const outbox = new Outbox(storeApi, memberStorage, features);
  const connection = new Connection(storeApi, device, outbox, apiUrl);
  const services: Services = { apiUrl, device, features, memberStorage, cacheWriter, outbox, connection };

  const store = configureStore({
    reducer: createRootReducer(features),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole cache on every action, and upload actions carry bytes.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, createRequestMiddleware(connection), createAccessNoticeMiddleware(device)),
  });
  store.subscribe(() => cacheWriter.scheduleWrite());
  return store;
}
