import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** A day as `yyyy-MM-dd`, the same in every time zone. Two of them compare as strings. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface CalendarRange {
  start: CalendarDate;
  end: CalendarDate;
}

/** Returns the day of `instant` in the device's time zone. */
export function toCalendarDate(instant: number | Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function isCalendarDate(text: string): boolean {
  const time = Date.parse(text);
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(time) && new Date(time).toISOString().startsWith(text);
}

/** `Date` reads a calendar date as midnight UTC, so the formatter uses UTC too. */
export function createCalendarFormatter(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  const formatter = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  return (date) => formatter.format(new Date(date));
}

/** "1 Mar 2027". */
export const formatCalendarDate = createCalendarFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
const formatWithoutYear = createCalendarFormatter({ day: 'numeric', month: 'short' });

/** "1 Mar – 5 Mar 2027", or one date for a range of one day. */
export function formatCalendarRange({ start, end }: CalendarRange): string {
  if (start === end) return formatCalendarDate(start);
  const isSameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${isSameYear ? formatWithoutYear(start) : formatCalendarDate(start)} – ${formatCalendarDate(end)}`;
}

export function countDays({ start, end }: CalendarRange): number {
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay + 1;
}
