import type { Member, Org } from '../../api/api.gen';
import type { ErrorTexts } from '../../api/errors';
import { pickNewer } from '../../api/versions';
import { accountLoaded, noticeDismissed } from '../../sync/accountSlice';
import { refreshAccount } from '../../sync/session';
import type { AppThunk } from '../../sync/types';
import { updateDirectory } from './directory';

export const MEMBERSHIP_ERROR_TEXTS: ErrorTexts = {
  last_admin: 'An organization needs an admin. Make someone else an admin first.',
  members_remain: 'Someone else is still a member. Remove them first.',
};

/** Stores a member from a response, and applies it at once when it is the signed-in one. */
export function storeMember(member: Member): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateDirectory('members', [member]));
    const { me, clockOffsetMs = 0 } = getState().account;
    if (me?.member?.id !== member.id) return;
    dispatch(accountLoaded({ me: { ...me, member: pickNewer(me.member, member) }, clockOffsetMs }));
  };
}

/** Applies a change of the organization ahead of the next answer of GET /me. */
export function storeOrg(org: Org): AppThunk {
  return (dispatch, getState) => {
    const { me, clockOffsetMs = 0 } = getState().account;
    if (me?.org?.id === org.id) dispatch(accountLoaded({ me: { ...me, org: pickNewer(me.org, org) }, clockOffsetMs }));
  };
}

/** Sends a request that ends the caller's own membership, then erases its data without the notice of a removal. */
export function endMembership(request: AppThunk<Promise<unknown>>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(request);
    await dispatch(refreshAccount());
    dispatch(noticeDismissed());
  };
}
