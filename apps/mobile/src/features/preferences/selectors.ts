import { createSelector } from '@reduxjs/toolkit';

import { api, type QuietHours } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { createItemSelector } from '../../sync/outboxOperation';
import type { OutboxItem } from '../../sync/outboxSlice';
import type { AppState } from '../../sync/types';
import { blockOperation, muteOperation, quietHoursOperation } from './outboxOperations';

// Each selector returns the server's value with the queued changes applied. A failed change does not count.

const selectPreferencesQuery = api.endpoints.getPreferences.select();
const selectStored = (state: AppState) => selectPreferencesQuery(state).data;

function applyChanges(storedIds: string[] | undefined, changes: [id: string, isIncluded: boolean][]): string[] {
  const ids = new Set(storedIds);
  for (const [id, isIncluded] of changes) {
    if (isIncluded) ids.add(id);
    else ids.delete(id);
  }
  return [...ids];
}

const isQueued = (item: OutboxItem) => !item.failureCode;

export const selectMutedIds = createSelector([selectStored, createItemSelector(muteOperation)], (stored, items) =>
  applyChanges(
    stored?.mutedIds,
    items.filter(isQueued).map(({ payload }) => [payload.recordId, payload.isMuted]),
  ),
);

export const selectBlockedIds = createSelector([selectStored, createItemSelector(blockOperation)], (stored, items) =>
  applyChanges(
    stored?.blockedMemberIds,
    items.filter(isQueued).map(({ payload }) => [payload.memberId, payload.isBlocked]),
  ),
);

export const selectQuietHoursItems = createItemSelector(quietHoursOperation);

export function selectQuietHours(state: AppState): QuietHours | undefined {
  return (selectQuietHoursItems(state).findLast(isQueued)?.payload ?? selectStored(state))?.quietHours;
}

export function useIsMuted(recordId: string): boolean {
  return useAppSelector((state) => selectMutedIds(state).includes(recordId));
}

export function useIsBlocked(memberId: string | undefined): boolean {
  return useAppSelector((state) => memberId !== undefined && selectBlockedIds(state).includes(memberId));
}
