import type { Broadcast, PhotoRequest } from '../../api/api.gen';
import type { AppState } from '../../sync/types';
import { createBadgeSelector, selectCurrentMember } from '../common/account';
import { selectOpenRequests, selectStoredOpenRequests } from '../photoRequests/openRequests';
import { selectFeedBroadcasts } from './broadcastApi';
import { selectQueuedAcknowledgements, selectQueuedReads } from './outboxOperations';

/** What a broadcast is to the current member. */
export type BroadcastStatus = 'retracted' | 'sent' | 'unread' | 'read' | 'acknowledged';

function getStoredStatus({ retractedAt, senderId, receipt }: Broadcast, memberId: string): BroadcastStatus {
  if (retractedAt) return 'retracted';
  if (senderId === memberId) return 'sent';
  if (receipt?.acknowledgedAt) return 'acknowledged';
  return receipt?.readAt ? 'read' : 'unread';
}

/** The status with the outbox applied. A failed acknowledgement does not count. */
export function selectStatus(state: AppState, broadcast: Broadcast): BroadcastStatus {
  const storedStatus = getStoredStatus(broadcast, selectCurrentMember(state).id);
  if (storedStatus !== 'unread' && storedStatus !== 'read') return storedStatus;
  if (
    selectQueuedAcknowledgements(state).some((item) => item.payload.broadcastId === broadcast.id && !item.failureCode)
  )
    return 'acknowledged';
  return selectQueuedReads(state).some((item) => item.payload.broadcastId === broadcast.id) ? 'read' : storedStatus;
}

/** Whether the member still has to read an announcement or acknowledge a directive. */
export function isPending({ isDirective }: Pick<Broadcast, 'isDirective'>, status: BroadcastStatus): boolean {
  return status === 'unread' || (isDirective && status === 'read');
}

const selectPendingCount = createBadgeSelector('broadcasts');
/** The open photo requests whose directive is acknowledged, so that each directive counts once. */
const selectOpenRequestCount = createBadgeSelector('photoRequests');

/** The server's count, without the broadcasts that the outbox completes. */
export function selectBadgeCount(state: AppState): number {
  const memberId = selectCurrentMember(state).id;
  const needsAction = (broadcast: Broadcast, status: BroadcastStatus, openRequests: PhotoRequest[]) =>
    isPending(broadcast, status) || openRequests.some(({ broadcastId }) => broadcastId === broadcast.id);
  const completedInOutbox = selectFeedBroadcasts(state).filter(
    (broadcast) =>
      needsAction(broadcast, getStoredStatus(broadcast, memberId), selectStoredOpenRequests(state)) &&
      !needsAction(broadcast, selectStatus(state, broadcast), selectOpenRequests(state)),
  );
  return Math.max(selectPendingCount(state) + selectOpenRequestCount(state) - completedInOutbox.length, 0);
}
