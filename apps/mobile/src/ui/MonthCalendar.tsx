import { getCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, use } from 'react';
import { View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { createCalendarFormatter, toCalendarDate, type CalendarDate, type CalendarRange } from './calendarDates';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStyles } from './theme';
import { lightColors, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

const formatMonth = createCalendarFormatter({ month: 'long', year: 'numeric' });
const formatWeekday = createCalendarFormatter({ weekday: 'short' });
const formatSpokenDate = createCalendarFormatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });

/** 1 January 2023 was a Sunday. */
const getWeekdayName = (daysAfterSunday: number) => formatWeekday(`2023-01-0${(daysAfterSunday % 7) + 1}`);

const CALENDAR_THEME: CalendarProps['theme'] = { calendarBackground: lightColors.transparent, weekVerticalMargin: 0 };

interface MonthHeaderProps {
  month: { toString(format: string): string };
  firstDay: number;
  addMonth: (count: number) => void;
}

function MonthHeader({ month, firstDay, addMonth }: MonthHeaderProps) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => addMonth(-1)} />
        <Text weight="semibold" align="center" style={styles.column}>
          {formatMonth(month.toString('yyyy-MM-dd'))}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {getWeekdayName(firstDay + index)}
          </Text>
        ))}
      </View>
    </>
  );
}

// The calendar passes only its own props to a day, and memoizes it.
const DayContext = createContext<MonthCalendarProps>({ onDayPress: () => undefined });

function Day({ date }: { date?: DateData }) {
  const styles = useStyles();
  const { selection, minDate, maxDate, onDayPress } = use(DayContext);
  if (!date) return null;
  const day = date.dateString;
  const isSelected = !!selection && day >= selection.start && day <= selection.end;
  const isEndpoint = day === selection?.start || day === selection?.end;
  const isToday = day === toCalendarDate(new Date());
  return (
    <Touchable
      label={formatSpokenDate(day)}
      aria-selected={isSelected}
      disabled={day < (minDate ?? day) || day > (maxDate ?? day)}
      onPress={() => onDayPress(day)}
      style={styles.day}
    >
      {isSelected && day > selection.start && <View style={[styles.band, styles.bandBefore]} />}
      {isSelected && day < selection.end && <View style={[styles.band, styles.bandAfter]} />}
      <View style={[styles.circle, isToday && styles.today, isEndpoint && styles.endpoint]}>
        <Text
          weight={isEndpoint || isToday ? 'semibold' : 'regular'}
          color={isEndpoint ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

export interface MonthCalendarProps {
  selection?: CalendarRange;
  /** A day of the month that shows first. Today when absent. */
  initialDate?: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onDayPress: (date: CalendarDate) => void;
}

/** One month at a time, with the names and the first weekday of the device's locale. */
export function MonthCalendar(props: MonthCalendarProps) {
  const styles = useStyles();
  // expo-localization counts weekdays from 1, and the calendar from 0.
  const firstDay = (getCalendars()[0].firstWeekday ?? 2) - 1;
  return (
    <DayContext value={props}>
      <Calendar
        current={props.initialDate}
        firstDay={firstDay}
        hideExtraDays
        theme={CALENDAR_THEME}
        style={styles.calendar}
        customHeader={MonthHeader}
        dayComponent={Day}
      />
    </DayContext>
  );
}

const CIRCLE_SIZE = 38;

const useStyles = createStyles((colors) => ({
  // The height of six weeks keeps the month buttons in position between months.
  calendar: { minHeight: 7 * sizes.touchTarget + spacing.xl, paddingLeft: spacing.xs, paddingRight: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  weekdays: { paddingVertical: spacing.xs },
  day: { alignSelf: 'stretch', height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  band: { position: 'absolute', width: '50%', height: CIRCLE_SIZE, backgroundColor: colors.primarySurface },
  bandBefore: { left: 0 },
  bandAfter: { right: 0 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  endpoint: { backgroundColor: colors.primary },
}));
