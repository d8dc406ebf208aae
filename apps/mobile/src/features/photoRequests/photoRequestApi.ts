import { createSelector } from '@reduxjs/toolkit';

import { api, type ExportPhotoBoardApiArg, type PhotoRequest, type PhotoRequestPage } from '../../api/api.gen';
import { isAccessError, toApiError } from '../../api/errors';
import { CURSOR_PAGING, flattenPages } from '../../api/paging';
import { useAppSelector } from '../../sync/hooks';

export const OPEN_REQUESTS_ARG = { isOpen: true, limit: 100 };

const injectedApi = api.injectEndpoints({
  endpoints: (build) => ({
    photoRequestPages: build.infiniteQuery<PhotoRequestPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/photo-requests', params: { cursor: pageParam ?? undefined } }),
    }),
    // The generated exportPhotoBoard would parse the CSV as JSON, and cache it.
    downloadPhotoBoard: build.mutation<string, ExportPhotoBoardApiArg>({
      query: ({ id, ...params }) => ({ url: `/photo-requests/${id}/export`, params, responseHandler: 'content-type' }),
    }),
  }),
});

export const photoRequestApi = injectedApi.enhanceEndpoints({
  addTagTypes: ['PhotoRequest', 'OpenPhotoRequests'],
  endpoints: {
    listPhotoRequests: { providesTags: ['PhotoRequest', 'OpenPhotoRequests'] },
    photoRequestPages: { providesTags: ['PhotoRequest'] },
    getPhotoRequest: { providesTags: (_request, _error, { id }) => [{ type: 'PhotoRequest', id }] },
    getPhotoBoard: { providesTags: (_board, _error, { id }) => [{ type: 'PhotoRequest', id }] },
  },
});

// AppState is typed without tags, so the selectors come from the API before it has any.
const { listPhotoRequests, photoRequestPages } = injectedApi.endpoints;

/** The requests that were open at the last fetch. Events keep their responses current, so some may be answered. */
export const selectPrefetchedRequests = createSelector(
  [listPhotoRequests.select(OPEN_REQUESTS_ARG)],
  ({ data }) => data?.items ?? [],
);

const selectListedRequests = createSelector([selectPrefetchedRequests, photoRequestPages.select()], (items, { data }) =>
  flattenPages<PhotoRequest>([...(data?.pages ?? []), { items }]),
);

/** Reads one request. Until the response arrives, and offline, the data is the copy in a list. */
export function usePhotoRequestQuery(photoRequestId: string) {
  const { currentData, isError, isFetching, error, refetch } = photoRequestApi.useGetPhotoRequestQuery({
    id: photoRequestId,
  });
  const listCopy = useAppSelector((state) => selectListedRequests(state).find(({ id }) => id === photoRequestId));
  return { currentData: currentData ?? listCopy, isError, isFetching, error, refetch };
}

/** Whether the request is deleted, or outside the member's access. */
export function isUnavailable({ isError, error }: { isError: boolean; error?: unknown }): boolean {
  return isError && isAccessError(toApiError(error));
}
