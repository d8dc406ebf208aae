import Bell from 'lucide-react-native/icons/bell';

import { api, type BroadcastStats } from '../../../api/api.gen';
import { callEndpoint } from '../../../sync/callEndpoint';
import { useAppDispatch } from '../../../sync/hooks';
import { formatTime } from '../../../ui/dates';
import { triggerHaptic } from '../../../ui/haptics';
import { formatPeopleCount } from '../../../ui/strings';
import { useServerNow } from '../../common/account';
import { useAction } from '../../common/useAction';
import { SubmitBar } from '../../org/SubmitBar';
import { storeStats } from '../broadcastCache';
import { ERROR_TEXTS } from '../labels';
import { OutcomeBar } from './OutcomeBar';

export function RemindBar({ stats: { id, pendingCount, nextReminderAt } }: { stats: BroadcastStats }) {
  const dispatch = useAppDispatch();
  const now = useServerNow();
  const remind = useAction(
    async () => {
      dispatch(storeStats([await dispatch(callEndpoint(api.endpoints.remindBroadcastRecipients, { id }))]));
      triggerHaptic();
    },
    { errorTexts: ERROR_TEXTS },
  );

  if (nextReminderAt && now < Date.parse(nextReminderAt)) {
    return (
      <OutcomeBar icon={Bell} title="Reminder sent" detail={`You can send another at ${formatTime(nextReminderAt)}.`} />
    );
  }
  return (
    <SubmitBar
      icon={Bell}
      label={`Remind ${formatPeopleCount(pendingCount)}`}
      isBusy={remind.isBusy}
      errorText={remind.errorText}
      onPress={remind.run}
    />
  );
}
