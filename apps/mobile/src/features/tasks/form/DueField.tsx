import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { toCalendarDate } from '../../../ui/calendarDates';
import { Chip } from '../../../ui/Chip';
import { formatDay, formatTime } from '../../../ui/dates';
import { useDateSheet } from '../../../ui/DateSheet';
import { ErrorText } from '../../../ui/Field';
import { SelectField } from '../../../ui/SelectField';
import { useSheets } from '../../../ui/sheets/useSheets';
import { TimeSheet } from '../../../ui/TimeSheet';
import { spacing } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { buildDueAt, getTimeOfDay } from '../dueTime';

const SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
];

interface DueFieldProps {
  dueAt: string | null;
  now: number;
  error?: string;
  /** Offers no way to clear the date. */
  isRequired?: boolean;
  onChange: (dueAt: string | null) => void;
}

export function DueField({ dueAt, now, error, isRequired, onChange }: DueFieldProps) {
  const { pickDate } = useDateSheet();
  const { showSheet } = useSheets();
  const fieldStyle = useHasLargeText() ? styles.wideField : styles.column;
  const time = dueAt ? getTimeOfDay(dueAt) : undefined;

  function openCalendar() {
    pickDate({
      title: 'Due date',
      value: dueAt ? toCalendarDate(Date.parse(dueAt)) : undefined,
      initialDate: toCalendarDate(now),
      minDate: toCalendarDate(now),
      onPick: (date) => onChange(buildDueAt(parseISO(date), time)),
      onClear: isRequired ? undefined : () => onChange(null),
    });
  }

  function openTimeSheet(day: string) {
    showSheet({
      title: 'Due time',
      renderContent: (close) => (
        <TimeSheet
          value={time}
          noneLabel="End of day"
          onPick={(pickedTime) => onChange(buildDueAt(day, pickedTime))}
          close={close}
        />
      ),
    });
  }

  return (
    <View style={styles.due}>
      <View style={styles.row}>
        <View style={fieldStyle}>
          <SelectField
            label="Due"
            isOptional={!isRequired}
            icon={Calendar}
            placeholder="No date"
            value={dueAt ? formatDay(dueAt, now) : undefined}
            onPress={openCalendar}
          />
        </View>
        {dueAt !== null && (
          <View style={fieldStyle}>
            <SelectField
              label="Time"
              icon={Clock}
              placeholder="End of day"
              value={time && formatTime(dueAt)}
              onPress={() => openTimeSheet(dueAt)}
            />
          </View>
        )}
      </View>
      <ErrorText text={error} />
      <View style={styles.row}>
        {SHORTCUTS.map(({ label, dayCount }) => {
          const day = addDays(now, dayCount);
          const isSelected = dueAt !== null && isSameDay(dueAt, day);
          const toggleDay = () => onChange(isSelected && !isRequired ? null : buildDueAt(day, time));
          return <Chip key={label} label={label} isSelected={isSelected} onPress={toggleDay} />;
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  due: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  column: { flex: 1 },
  wideField: { width: '100%', marginBottom: spacing.sm },
});
