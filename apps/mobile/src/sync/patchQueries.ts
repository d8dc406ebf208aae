import { createNextState } from '@reduxjs/toolkit';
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
  patchQueryData(name: string, arg: unknown, patches: { op: 'replace'; path: []; value: unknown }[]): AppThunk;
  getRunningQueryThunk(name: string, arg: unknown): AppThunk<Promise<unknown> | undefined>;
};

/**
 * Applies `recipe` to every cached result of `endpoint`. It mutates the data or returns new data, and must be
 * idempotent: it runs again on a response that was in flight, which may predate the change. A result keeps its tags.
 */
export function patchQueries<Arg, Data>(
  endpoint: QueryEndpoint<Arg, Data>,
  recipe: (data: Data, arg: Arg) => Data | void,
): AppThunk {
  return (dispatch, getState) => {
    for (const [key, entry] of Object.entries(getState().api.queries)) {
      if (entry?.endpointName !== endpoint.name) continue;
      const arg = entry.originalArgs as Arg;
      // updateQueryData builds a selector for each result, changed or not, and copies a changed one twice.
      const applyRecipe = () => {
        const data = getState().api.queries[key]?.data;
        if (data === undefined) return;
        const value: unknown = createNextState(data, (draft: Data) => recipe(draft, arg));
        if (value !== data)
          dispatch(untypedUtil.patchQueryData(endpoint.name, arg, [{ op: 'replace', path: [], value }]));
      };
      applyRecipe();
      if (entry.status === QueryStatus.pending) {
        void dispatch(untypedUtil.getRunningQueryThunk(endpoint.name, arg))?.then(applyRecipe);
      }
    }
  };
}
