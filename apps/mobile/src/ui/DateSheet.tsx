import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { formatCalendarRange, type CalendarDate, type CalendarRange } from './calendarDates';
import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';
import { useSheets } from './sheets/useSheets';
import { spacing } from './tokens';

interface DateSheetOptions<Value> extends Pick<MonthCalendarProps, 'initialDate' | 'minDate' | 'maxDate'> {
  title: string;
  value?: Value;
  onPick: (value: Value) => void;
  /** Adds a "Clear" button while there is a value. */
  onClear?: () => void;
}

type ContentProps<Value> = DateSheetOptions<Value> & { close: () => void };

function ClearButton({ value, onClear, close }: Pick<ContentProps<unknown>, 'value' | 'onClear' | 'close'>) {
  if (!value || !onClear) return null;
  return (
    <Button
      label="Clear"
      variant="secondary"
      onPress={() => {
        close();
        onClear();
      }}
    />
  );
}

function DateContent(props: ContentProps<CalendarDate>) {
  const { value, initialDate, minDate, maxDate, onPick, close } = props;
  return (
    <>
      <MonthCalendar
        selection={value ? { start: value, end: value } : undefined}
        initialDate={value ?? initialDate}
        minDate={minDate}
        maxDate={maxDate}
        onDayPress={(date) => {
          close();
          onPick(date);
        }}
      />
      <View style={styles.actions}>
        <ClearButton {...props} />
      </View>
    </>
  );
}

/** The first press selects one day, and the second extends it to a range in either direction. */
function RangeContent(props: ContentProps<CalendarRange>) {
  const { value, initialDate, minDate, maxDate, onPick, close } = props;
  const [range, setRange] = useState(value);
  const [firstDate, setFirstDate] = useState<CalendarDate>();

  function selectDay(date: CalendarDate) {
    const otherDate = firstDate ?? date;
    setRange(date < otherDate ? { start: date, end: otherDate } : { start: otherDate, end: date });
    setFirstDate(firstDate ? undefined : date);
  }

  return (
    <>
      <MonthCalendar
        selection={range}
        initialDate={value?.start ?? initialDate}
        minDate={minDate}
        maxDate={maxDate}
        onDayPress={selectDay}
      />
      <View style={styles.actions}>
        <Button
          label={range ? `Use ${formatCalendarRange(range)}` : 'Choose the first and last day'}
          disabled={!range}
          onPress={() => {
            close();
            if (range) onPick(range);
          }}
        />
        <ClearButton {...props} />
      </View>
    </>
  );
}

/** Returns functions that open a calendar sheet for one day or for a range of days. */
export function useDateSheet() {
  const { showSheet } = useSheets();
  return {
    pickDate: (options: DateSheetOptions<CalendarDate>) =>
      showSheet({ title: options.title, renderContent: (close) => <DateContent {...options} close={close} /> }),
    pickDateRange: (options: DateSheetOptions<CalendarRange>) =>
      showSheet({ title: options.title, renderContent: (close) => <RangeContent {...options} close={close} /> }),
  };
}

const styles = StyleSheet.create({ actions: { gap: 10, paddingHorizontal: spacing.lg } });
