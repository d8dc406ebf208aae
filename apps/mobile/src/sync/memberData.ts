import { baseApi, cacheRestored } from '../api/baseApi';
import type { Account } from './accountSlice';
import { memberUnloaded } from './actions';
import { readCache } from './cache';
import { cursorSet } from './connectionSlice';
import { draftsLoaded } from './drafts';
import type { AppThunk } from './types';

function clearMemory(): AppThunk {
  return (dispatch) => {
    dispatch(memberUnloaded());
    dispatch(baseApi.util.resetApiState());
  };
}

/** Loads the outbox, drafts and cache of `me`'s membership, and erases what remains of the user's earlier ones. */
export function loadMemberData({ user, member, eventSequence }: Account['me']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, memberStorage, outbox, cacheWriter }) => {
    await memberStorage.eraseMemberships(user.id, member?.id);
    if (!member) return;
    // A write that reached the disk after the previous member was unloaded is still in the store.
    dispatch(clearMemory());
    memberStorage.setOwner({ userId: user.id, memberId: member.id });
    const [cache, drafts] = await Promise.all([
      readCache(device.files, member.id),
      memberStorage.load('draft'),
      outbox.load(),
    ]);
    dispatch(draftsLoaded(drafts));
    if (cache) dispatch(cacheRestored(cache.slices));
    // eventSequence was read before any list that is fetched from now on, so it is a safe cursor for an empty cache.
    dispatch(cursorSet(cache?.cursor ?? eventSequence));
    cacheWriter.start(member.id);
  };
}

/** Drops the member's data from memory and deletes the caches. The stored outbox and drafts stay. */
export function unloadMemberData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, memberStorage, outbox, cacheWriter }) => {
    outbox.setOnline(false);
    memberStorage.setOwner(undefined);
    const writerStopped = cacheWriter.stop();
    dispatch(clearMemory());
    await writerStopped;
    await device.files.deleteCaches();
  };
}
