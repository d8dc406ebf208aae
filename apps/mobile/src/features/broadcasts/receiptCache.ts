import type { Broadcast, BroadcastReceipt, BroadcastReceiptPage, Member, ReceiptUpdate } from '../../api/api.gen';
import { pickNewer } from '../../api/versions';
import { patchQueries } from '../../sync/patchQueries';
import type { AppThunk } from '../../sync/types';
import { normalizeForSearch } from '../../ui/strings';
import { selectDirectory, type Directory } from '../org/directory';
import { broadcastApi } from './broadcastApi';

const { receiptPages } = broadcastApi.endpoints;

/** The server's rule for the `q` parameter. */
function matchesTerm({ members, locations }: Directory, memberId: string, term: string | undefined): boolean {
  if (term === undefined) return true;
  const member = members[memberId];
  const locationName = locations[member?.locationId ?? '']?.name ?? '';
  return normalizeForSearch(`${member?.displayName ?? ''} ${locationName}`).includes(normalizeForSearch(term));
}

function updatePendingPages(pages: BroadcastReceiptPage[], updates: ReceiptUpdate[]): void {
  const updatesById = new Map(updates.map((update) => [update.receipt.id, update]));
  for (const page of pages) {
    page.items = page.items.flatMap((cached) => {
      const update = updatesById.get(cached.id);
      if (update?.status === 'completed') return [];
      return update ? pickNewer(cached, update.receipt) : cached;
    });
  }
}

function prependCompleted(pages: BroadcastReceiptPage[], receipts: BroadcastReceipt[]): void {
  const cachedIds = new Set(pages.flatMap((page) => page.items.map(({ id }) => id)));
  const distinctReceipts = [...new Map(receipts.map((receipt) => [receipt.id, receipt])).values()];
  pages[0]?.items.unshift(...distinctReceipts.filter(({ id }) => !cachedIds.has(id)).reverse());
}

/** Moves receipts between the sender's cached lists without a request. A completed receipt never changes again. */
export function storeReceiptUpdates(allUpdates: ReceiptUpdate[]): AppThunk {
  return (dispatch, getState) => {
    const directory = selectDirectory(getState());
    dispatch(
      patchQueries(receiptPages, ({ pages }, { broadcastId, status, term }) => {
        const updates = allUpdates.filter(
          ({ receipt }) => receipt.broadcastId === broadcastId && matchesTerm(directory, receipt.memberId, term),
        );
        if (updates.length === 0) return;
        if (status === 'pending') updatePendingPages(pages, updates);
        else
          prependCompleted(
            pages,
            updates.filter((update) => update.status === 'completed').map(({ receipt }) => receipt),
          );
      }),
    );
  };
}

function dropReceipts(isDropped: (receipt: BroadcastReceipt) => boolean): AppThunk {
  return patchQueries(receiptPages, ({ pages }) => {
    for (const page of pages) {
      if (page.items.some(isDropped)) page.items = page.items.filter((receipt) => !isDropped(receipt));
    }
  });
}

export function dropReceiptsOfRemovedMembers(members: Member[]): AppThunk {
  const removedIds = new Set(members.filter((member) => !member.active).map(({ id }) => id));
  return dropReceipts(({ memberId }) => removedIds.has(memberId));
}

export function dropReceiptsOfBroadcasts(broadcasts: Broadcast[]): AppThunk {
  return dropReceipts(({ broadcastId }) => broadcasts.some(({ id }) => id === broadcastId));
}
