import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import type { Broadcast } from '../../../api/api.gen';
import { useAppDispatch, useAppSelector } from '../../../sync/hooks';
import { enqueue } from '../../../sync/outboxOperation';
import { formatDayAndTime } from '../../../ui/dates';
import { triggerHaptic } from '../../../ui/haptics';
import { useServerNow } from '../../common/account';
import { OutboxStatus } from '../../common/OutboxStatus';
import { useAction } from '../../common/useAction';
import { SubmitBar } from '../../org/SubmitBar';
import { acknowledgeOperation, selectQueuedAcknowledgements } from '../outboxOperations';
import { OutcomeBar } from './OutcomeBar';

export function AcknowledgeBar({ broadcast: { id, title, receipt } }: { broadcast: Broadcast }) {
  const dispatch = useAppDispatch();
  const now = useServerNow();
  const queuedItem = useAppSelector(selectQueuedAcknowledgements).find((item) => item.payload.broadcastId === id);
  const acknowledge = useAction(async () => {
    await dispatch(enqueue(acknowledgeOperation, { payload: { broadcastId: id, title } }));
    triggerHaptic();
  });

  if (receipt?.acknowledgedAt) {
    return (
      <OutcomeBar icon={Check} title="You acknowledged this" detail={formatDayAndTime(receipt.acknowledgedAt, now)} />
    );
  }
  if (queuedItem?.failureCode) {
    return (
      <OutcomeBar icon={CircleAlert} tone="danger" title="Not acknowledged yet">
        <OutboxStatus item={queuedItem} />
      </OutcomeBar>
    );
  }
  if (queuedItem) {
    return (
      <OutcomeBar icon={Check} tone="neutral" title="You acknowledged this">
        <OutboxStatus item={queuedItem} />
      </OutcomeBar>
    );
  }
  return (
    <SubmitBar
      icon={Check}
      label="Acknowledge"
      isBusy={acknowledge.isBusy}
      errorText={acknowledge.errorText}
      onPress={acknowledge.run}
    />
  );
}
