import type { Broadcast, BroadcastStats } from '../../api/api.gen';
import { getCompletionLabel } from './labels';

/** How many recipients have acknowledged a directive or read an announcement. `label` is "18 of 24 acknowledged". */
export function getProgress(broadcast: Broadcast, { recipientCount, pendingCount }: BroadcastStats) {
  const completedCount = recipientCount - pendingCount;
  return {
    completedCount,
    fraction: recipientCount === 0 ? 0 : completedCount / recipientCount,
    label: `${completedCount.toLocaleString()} of ${recipientCount.toLocaleString()} ${getCompletionLabel(broadcast).toLowerCase()}`,
  };
}
