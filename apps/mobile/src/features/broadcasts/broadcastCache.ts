import type { Broadcast, BroadcastFilter, BroadcastReceipt, BroadcastStats } from '../../api/api.gen';
import { pickNewer } from '../../api/versions';
import { patchQueries } from '../../sync/patchQueries';
import type { AppThunk } from '../../sync/types';
import { selectCurrentMember } from '../common/account';
import { broadcastApi } from './broadcastApi';

const { broadcastPages, getBroadcast } = broadcastApi.endpoints;

function matchesFilter(broadcast: Broadcast, filter: BroadcastFilter, memberId: string): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'sent':
      return broadcast.senderId === memberId;
    case 'to_acknowledge':
      return (
        broadcast.isDirective &&
        broadcast.senderId !== memberId &&
        !broadcast.retractedAt &&
        !broadcast.receipt?.acknowledgedAt
      );
  }
}

/** The content, the receipt and the stats each have their own version, and an event carries only one of them. */
function mergeBroadcast(cached: Broadcast, incoming: Broadcast): Broadcast {
  return {
    ...pickNewer(cached, incoming),
    receipt: incoming.receipt ? pickNewer(cached.receipt, incoming.receipt) : cached.receipt,
    stats: incoming.stats ? pickNewer(cached.stats, incoming.stats) : cached.stats,
  };
}

/** Replaces each cached copy of a broadcast, and drops it from a feed whose filter it no longer matches. */
function updateBroadcast(broadcastId: string, update: (cached: Broadcast) => Broadcast): AppThunk {
  return (dispatch, getState) => {
    const memberId = selectCurrentMember(getState()).id;
    dispatch(patchQueries(getBroadcast, (cached, { id }) => (id === broadcastId ? update(cached) : undefined)));
    dispatch(
      patchQueries(broadcastPages, ({ pages }, filter) => {
        for (const { items } of pages) {
          const index = items.findIndex(({ id }) => id === broadcastId);
          const cached = items[index];
          if (!cached) continue;
          const updated = update(cached);
          if (matchesFilter(updated, filter, memberId)) items[index] = updated;
          else items.splice(index, 1);
        }
      }),
    );
  };
}

/** Updates the cached copies of `broadcasts`. */
export function storeBroadcasts(broadcasts: Broadcast[]): AppThunk {
  return (dispatch) => {
    for (const broadcast of broadcasts)
      dispatch(updateBroadcast(broadcast.id, (cached) => mergeBroadcast(cached, broadcast)));
  };
}

/** Adds `broadcasts` to the feeds that they belong in. */
export function storeNewBroadcasts(broadcasts: Broadcast[]): AppThunk {
  return (dispatch, getState) => {
    const memberId = selectCurrentMember(getState()).id;
    dispatch(
      patchQueries(broadcastPages, ({ pages }, filter) => {
        const cachedIds = new Set(pages.flatMap((page) => page.items.map(({ id }) => id)));
        for (const broadcast of broadcasts) {
          if (!cachedIds.has(broadcast.id) && matchesFilter(broadcast, filter, memberId))
            pages[0]?.items.unshift(broadcast);
        }
        pages[0]?.items.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
      }),
    );
    dispatch(storeBroadcasts(broadcasts));
  };
}

/** Stores the current member's own receipts. */
export function storeOwnReceipts(receipts: BroadcastReceipt[]): AppThunk {
  return (dispatch) => {
    for (const receipt of receipts) {
      dispatch(
        updateBroadcast(receipt.broadcastId, (cached) => ({ ...cached, receipt: pickNewer(cached.receipt, receipt) })),
      );
    }
  };
}

/** Stores only the newest stats of each broadcast, so a burst of acknowledgements costs one update. */
export function storeStats(statsList: BroadcastStats[]): AppThunk {
  return (dispatch) => {
    const newestById = new Map<string, BroadcastStats>();
    for (const stats of statsList) newestById.set(stats.id, pickNewer(newestById.get(stats.id), stats));
    for (const stats of newestById.values()) {
      dispatch(updateBroadcast(stats.id, (cached) => ({ ...cached, stats: pickNewer(cached.stats, stats) })));
    }
  };
}
