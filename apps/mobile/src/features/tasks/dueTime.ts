import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameSecond } from 'date-fns/isSameSecond';
import { set } from 'date-fns/set';

import { formatDay, formatDayAndTime, formatTime } from '../../ui/dates';
import type { TimeOfDay } from '../../ui/TimeSheet';

/** Returns the instant of `time` on the local calendar day of `day`, or the end of that day without a time. */
export function buildDueAt(day: Date | string | number, time: TimeOfDay | undefined): string {
  return (time ? set(day, { ...time, seconds: 0, milliseconds: 0 }) : endOfDay(day)).toISOString();
}

/** Returns undefined for the end of a local day. A viewer in another time zone therefore sees the exact deadline. */
export function getTimeOfDay(dueAt: string): TimeOfDay | undefined {
  const date = new Date(dueAt);
  return isSameSecond(date, endOfDay(date)) ? undefined : { hours: date.getHours(), minutes: date.getMinutes() };
}

/** "Today, 14:00", or "Fri 15 Jan" for a whole day. */
export function formatDueAt(dueAt: string, now: number): string {
  return getTimeOfDay(dueAt) ? formatDayAndTime(dueAt, now) : formatDay(dueAt, now);
}

/** Turns a leading "Today" into "today", and leaves the name of a weekday or a month as it is. */
export function lowercaseRelativeDay(text: string): string {
  return text.replace(/^(Today|Tomorrow|Yesterday)/, (dayName) => dayName.toLowerCase());
}

/** An instant inside a row's sentence: "14:00" today, and otherwise "yesterday" or "Fri 15 Jan". */
export function formatInSentence(instant: string, now: number): string {
  if (isSameDay(instant, now) && getTimeOfDay(instant)) return formatTime(instant);
  return lowercaseRelativeDay(formatDay(instant, now));
}
