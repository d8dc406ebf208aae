import { api, type Invite, type InviteInput } from '../../api/api.gen';
import { toQueryResult } from '../../api/errors';
import { fetchAllPages } from '../../api/paging';
import { callEndpoint } from '../../sync/callEndpoint';
import { patchQueries } from '../../sync/patchQueries';
import type { AppDispatch, AppThunk } from '../../sync/types';
import { useRefetchOnEvents } from '../../sync/useRefetchOnEvents';

const inviteApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAllInvites: build.query<Invite[], void>({
      queryFn: (_arg, { dispatch }) =>
        toQueryResult(
          fetchAllPages((params) => (dispatch as AppDispatch)(callEndpoint(api.endpoints.listInvites, params))),
        ),
    }),
  }),
});

/** The invites, newest first. Each use of one also changes a member, which refreshes the list. */
export function useInvitesQuery() {
  const query = inviteApi.useGetAllInvitesQuery();
  useRefetchOnEvents(query, ['member.updated']);
  return query;
}

export function createInvite(inviteInput: InviteInput): AppThunk<Promise<Invite>> {
  return async (dispatch, getState) => {
    const invite = await dispatch(callEndpoint(api.endpoints.createInvite, { inviteInput }));
    // The next screen shows the code even when the list has never loaded.
    if (!inviteApi.endpoints.getAllInvites.select()(getState()).data) {
      dispatch(inviteApi.util.upsertQueryEntries([{ endpointName: 'getAllInvites', arg: undefined, value: [] }]));
    }
    dispatch(patchQueries(inviteApi.endpoints.getAllInvites, (invites) => [invite, ...omitInvite(invites, invite.id)]));
    return invite;
  };
}

export function revokeInvite(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callEndpoint(api.endpoints.revokeInvite, { id }));
    dispatch(patchQueries(inviteApi.endpoints.getAllInvites, (invites) => omitInvite(invites, id)));
  };
}

function omitInvite(invites: Invite[], inviteId: string): Invite[] {
  return invites.filter(({ id }) => id !== inviteId);
}
