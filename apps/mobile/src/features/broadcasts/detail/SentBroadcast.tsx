import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Broadcast, BroadcastStats, ReceiptStatus } from '../../../api/api.gen';
import { useAppSelector } from '../../../sync/hooks';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/tokens';
import { useHasRole } from '../../common/account';
import { OutboxStatus } from '../../common/OutboxStatus';
import { getCompletionLabel } from '../labels';
import { selectQueuedRetractions } from '../outboxOperations';
import { getProgress } from '../progress';
import { BroadcastContent } from './BroadcastContent';
import { OutcomeBar } from './OutcomeBar';
import { ReceiptList } from './ReceiptList';
import { ReceiptSummary } from './ReceiptSummary';
import { RemindBar } from './RemindBar';

/** The sender's view: the content, the totals, and who is pending. */
export function SentBroadcast({ broadcast, stats }: { broadcast: Broadcast; stats: BroadcastStats }) {
  const [status, setStatus] = useState<ReceiptStatus>(stats.pendingCount > 0 ? 'pending' : 'completed');
  const canRemind = useHasRole('manager') && stats.pendingCount > 0;
  const queuedRetraction = useAppSelector(selectQueuedRetractions).find(
    (item) => item.payload.broadcastId === broadcast.id,
  );
  const options = [
    { value: 'pending', label: `Pending ${stats.pendingCount.toLocaleString()}` },
    {
      value: 'completed',
      label: `${getCompletionLabel(broadcast)} ${getProgress(broadcast, stats).completedCount.toLocaleString()}`,
    },
  ] as const;

  const header = (
    <View style={styles.header}>
      <BroadcastContent broadcast={broadcast} isCompact />
      <ReceiptSummary broadcast={broadcast} stats={stats} />
      <SegmentedControl options={options} value={status} onChange={setStatus} />
    </View>
  );
  return (
    <>
      <ReceiptList broadcast={broadcast} status={status} header={header} />
      {queuedRetraction ? (
        <OutcomeBar icon={Undo2} tone="warning" title="Not withdrawn yet">
          <OutboxStatus item={queuedRetraction} />
        </OutcomeBar>
      ) : (
        canRemind && <RemindBar stats={stats} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm } });
