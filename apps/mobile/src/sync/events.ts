import { api, type ServerEvent } from '../api/api.gen';
import { baseApi } from '../api/baseApi';
import { toApiError } from '../api/errors';
import { cacheDropped } from './actions';
import { isCacheOversized } from './cache';
import { callEndpoint } from './callEndpoint';
import { cursorSet, eventsApplied } from './connectionSlice';
import { deleteAllMedia } from './deleteAllMedia';
import type { AppThunk, EventHandlers, EventType } from './types';

const CATCH_UP_PAGE_SIZE = 500;

interface EventRun {
  type: EventType;
  payloads: unknown[];
}

function groupConsecutiveEvents(events: ServerEvent[]): EventRun[] {
  const runs: EventRun[] = [];
  for (const { type, data } of events) {
    const lastRun = runs.at(-1);
    if (lastRun?.type === type) lastRun.payloads.push(data);
    else runs.push({ type, payloads: [data] });
  }
  return runs;
}

/** Skips the events without a handler first, so that another feature's events do not split a run. */
function runHandlers(handlers: EventHandlers, events: ServerEvent[]): AppThunk {
  return (dispatch) => {
    for (const { type, payloads } of groupConsecutiveEvents(events.filter((event) => event.type in handlers))) {
      const handleEvents = handlers[type];
      if (handleEvents) dispatch(handleEvents(payloads as never));
    }
  };
}

/** Applies the events past the cursor and advances it. This is synchronous, so a persisted cache matches its cursor. */
export function applyEvents(events: ServerEvent[], lastSequence = events.at(-1)?.sequence ?? 0): AppThunk {
  return (dispatch, getState, { features, connection }) => {
    const { cursor } = getState().connection;
    if (lastSequence <= cursor) return;
    const newEvents = events.filter((event) => event.sequence > cursor);
    const types = [...new Set(newEvents.map((event) => event.type))];
    for (const { eventHandlers = {}, accountEvents = [] } of features) {
      dispatch(runHandlers(eventHandlers, newEvents));
      if (accountEvents.some((type) => types.includes(type))) connection.scheduleAccountRefresh();
    }
    dispatch(eventsApplied({ types, cursor: lastSequence }));
  };
}

function dropCache(): AppThunk {
  return (dispatch) => {
    dispatch(cacheDropped());
    dispatch(baseApi.util.resetApiState());
  };
}

/** Applies every event that the cache has missed. It drops a cache that is oversized, or too old to replay them. */
export function catchUp(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { features }) => {
    try {
      for (let hasMore = true; hasMore;) {
        const after = getState().connection.cursor;
        const page = await dispatch(
          callEndpoint(api.endpoints.listEvents, { after, limit: CATCH_UP_PAGE_SIZE }, signal),
        );
        if (signal.aborted) return;
        dispatch(applyEvents(page.items, page.lastSequence));
        hasMore = page.hasMore;
      }
    } catch (error) {
      if (toApiError(error).code !== 'cursor_expired') throw error;
      const { eventSequence } = await dispatch(callEndpoint(api.endpoints.getMe, undefined));
      if (signal.aborted) return;
      dispatch(cursorSet(eventSequence));
      dispatch(dropCache());
      // The skipped events can include deletions and lost access.
      dispatch(deleteAllMedia());
    }
    if (isCacheOversized(getState(), features)) dispatch(dropCache());
  };
}
