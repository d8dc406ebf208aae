import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

type Instant = string | number | Date;

const MINUTE_MS = 60_000;

/** An Intl formatter is slow to create and keeps its time zone. So it formats UTC, and gets the local time shifted to that. */
function createFormatter(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (instant) => {
    formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    const date = new Date(instant);
    return formatter.format(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
  };
}

/** "09:12", in the device's locale like every format here. */
export const formatTime = createFormatter({ timeStyle: 'short' });
const formatWeekday = createFormatter({ weekday: 'short' });
const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
const formatDateWithWeekday = createFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
/** "4 Jan 2027". */
export const formatFullDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Yesterday", "Tomorrow", "Fri 15 Jan", or the full date in another year. */
export function formatDay(instant: Instant, now: Instant): string {
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, now)] ??
    (isSameYear(instant, now) ? formatDateWithWeekday(instant) : formatFullDate(instant))
  );
}

/** "Today, 14:00". */
export function formatDayAndTime(instant: Instant, now: Instant): string {
  return `${formatDay(instant, now)}, ${formatTime(instant)}`;
}

/** The time at the right of a row: "09:12", "Yesterday", "Thu", "4 Jan". */
export function formatRowTime(instant: Instant, now: Instant): string {
  const ageInDays = differenceInCalendarDays(now, instant);
  if (ageInDays <= 0) return formatTime(instant);
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays < 7) return formatWeekday(instant);
  return isSameYear(instant, now) ? formatDayAndMonth(instant) : formatFullDate(instant);
}
