import { api, type Topic, type TopicPage, type Workspace } from '../../api/api.gen';
import { toQueryResult } from '../../api/errors';
import { CURSOR_PAGING, fetchAllPages } from '../../api/paging';
import { callEndpoint } from '../../sync/callEndpoint';
import type { AppDispatch } from '../../sync/types';

function fetchWorkspaces(dispatch: AppDispatch, endpoint: typeof api.endpoints.listWorkspaces) {
  return toQueryResult(fetchAllPages((params) => dispatch(callEndpoint(endpoint, params))));
}

function fetchConversations(dispatch: AppDispatch) {
  return toQueryResult(fetchAllPages((params) => dispatch(callEndpoint(api.endpoints.listConversations, params))));
}

export const workspaceApi = api
  .enhanceEndpoints({
    addTagTypes: ['Workspace'],
    endpoints: {
      getWorkspace: { providesTags: (_workspace, _error, { id }) => [{ type: 'Workspace', id }] },
      getTopic: { providesTags: (topic?: Topic) => [{ type: 'Workspace', id: topic?.workspaceId }] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAllWorkspaces: build.query<Workspace[], void>({
        queryFn: (_arg, { dispatch }) => fetchWorkspaces(dispatch, api.endpoints.listWorkspaces),
      }),
      getAllOrgWorkspaces: build.query<Workspace[], void>({
        queryFn: (_arg, { dispatch }) => fetchWorkspaces(dispatch, api.endpoints.listOrgWorkspaces),
      }),
      getAllConversations: build.query<Topic[], void>({
        queryFn: (_arg, { dispatch }) => fetchConversations(dispatch),
      }),
      topicPages: build.infiniteQuery<TopicPage, { workspaceId: string; archived: boolean }, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: { workspaceId, archived }, pageParam }) => ({
          url: `/workspaces/${workspaceId}/topics`,
          params: { archived, cursor: pageParam ?? undefined },
        }),
        providesTags: (_pages, _error, { workspaceId }) => [{ type: 'Workspace', id: workspaceId }],
      }),
    }),
  });
