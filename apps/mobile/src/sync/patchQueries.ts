import { QueryStatus } from '@reduxjs/toolkit/query';

import { baseApi } from '../api/baseApi';
import type { AppThunk } from './types';

interface QueryEndpoint<Arg, Data> {
  name: string;
  initiate(arg: Arg): unknown;
  select(arg: never): (state: never) => { data?: Data };
}

// baseApi is typed without endpoints, because features inject them.
const untypedUtil = baseApi.util as unknown as {
  updateQueryData(name: string, arg: unknown, recipe: (data: never) => unknown): AppThunk;
  getRunningQueryThunk(name: string, arg: unknown): AppThunk<Promise<unknown> | undefined>;
};

/**
 * Applies `recipe` to every cached result of `endpoint`. It mutates the data or returns new data, and must be
 * idempotent: it runs again on a response that was in flight, which may predate the change.
 */
export function patchQueries<Arg, Data>(
  endpoint: QueryEndpoint<Arg, Data>,
  recipe: (data: Data, arg: Arg) => Data | void,
): AppThunk {
  return (dispatch, getState) => {
    for (const entry of Object.values(getState().api.queries)) {
      if (entry?.endpointName !== endpoint.name) continue;
      const arg = entry.originalArgs as Arg;
      const applyRecipe = () =>
        dispatch(untypedUtil.updateQueryData(endpoint.name, arg, (data: Data) => recipe(data, arg)));
      applyRecipe();
      if (entry.status === QueryStatus.pending) {
        void dispatch(untypedUtil.getRunningQueryThunk(endpoint.name, arg))?.then(applyRecipe);
      }
    }
  };
}
