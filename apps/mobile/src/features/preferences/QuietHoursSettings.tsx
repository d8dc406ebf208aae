import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

import type { QuietHours } from '../../api/api.gen';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { enqueue } from '../../sync/outboxOperation';
import type { LucideIcon } from '../../ui/Icon';
import { useSheets } from '../../ui/sheets/useSheets';
import { SwitchRow } from '../../ui/SwitchRow';
import { formatTimeOfDay, TimeSheet, type TimeOfDay } from '../../ui/TimeSheet';
import { useToast } from '../../ui/Toast';
import { OutboxStatus } from '../common/OutboxStatus';
import { useAction } from '../common/useAction';
import { SettingsInset, SettingsRow } from '../org/SettingsList';
import { useIsReadOnly } from '../org/trial';
import { quietHoursOperation } from './outboxOperations';
import { selectQuietHours, selectQuietHoursItems } from './selectors';

const DEFAULT_PERIOD = { startMinute: 21 * 60, endMinute: 7 * 60 };

const toTimeOfDay = (minute: number) => ({ hours: Math.floor(minute / 60), minutes: minute % 60 });
const getPhoneTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
const formatTimeZone = (timeZone: string) => timeZone.replace(/_/g, ' ');

function PeriodRows({ hours, onChange }: { hours: QuietHours; onChange: (hours: QuietHours) => void }) {
  const { showSheet } = useSheets();
  const showToast = useToast();
  const isReadOnly = useIsReadOnly();
  const phoneTimeZone = getPhoneTimeZone();

  function renderTimeRow(title: string, icon: LucideIcon, field: 'startMinute' | 'endMinute') {
    const time = toTimeOfDay(hours[field]);
    function changeTime(picked: TimeOfDay = time) {
      const changed = { ...hours, [field]: picked.hours * 60 + picked.minutes };
      if (changed.startMinute === changed.endMinute) showToast('Choose different times for the start and the end.');
      else onChange(changed);
    }
    const openTimeSheet = () =>
      showSheet({ title, renderContent: (close) => <TimeSheet value={time} onPick={changeTime} close={close} /> });
    return (
      <SettingsRow
        icon={icon}
        title={title}
        subtitle={formatTimeOfDay(time)}
        disabled={isReadOnly}
        onPress={openTimeSheet}
      />
    );
  }

  return (
    <>
      {renderTimeRow('Quiet from', Moon, 'startMinute')}
      {renderTimeRow('Until', Sun, 'endMinute')}
      {hours.timeZone === phoneTimeZone ? (
        <SettingsRow kind="action" icon={Globe} title="Time zone" subtitle={formatTimeZone(hours.timeZone)} />
      ) : (
        <SettingsRow
          icon={Globe}
          title="Use this phone's time zone"
          subtitle={`Now set to ${formatTimeZone(hours.timeZone)}`}
          disabled={isReadOnly}
          onPress={() => onChange({ ...hours, timeZone: phoneTimeZone })}
        />
      )}
    </>
  );
}

export function QuietHoursSettings() {
  const dispatch = useAppDispatch();
  const isReadOnly = useIsReadOnly();
  const hours = useAppSelector(selectQuietHours);
  const failedItem = useAppSelector(selectQuietHoursItems).findLast(({ failureCode }) => failureCode);
  const setHours = useAction(
    (quietHours: QuietHours | undefined) => dispatch(enqueue(quietHoursOperation, { payload: { quietHours } })),
    { hasErrorToast: true },
  );
  return (
    <>
      <SettingsInset>
        <SwitchRow
          label="Quiet hours"
          description="No notifications while you're off shift. Afterwards you get one summary, and everything is waiting in the app."
          value={hours !== undefined}
          disabled={isReadOnly}
          onChange={(isOn) => setHours.run(isOn ? { ...DEFAULT_PERIOD, timeZone: getPhoneTimeZone() } : undefined)}
        />
        {failedItem && <OutboxStatus item={failedItem} />}
      </SettingsInset>
      {hours && <PeriodRows hours={hours} onChange={setHours.run} />}
    </>
  );
}
