import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { formatCalendarRange, type CalendarRange } from '../../ui/calendarDates';
import type { GalleryQuery } from './galleryApi';

/** `firstDay` and `lastDay` are offsets from today. A preset without `lastDay` has no end. */
export const DATE_PRESETS = {
  today: { label: 'Today', firstDay: 0, lastDay: undefined },
  yesterday: { label: 'Yesterday', firstDay: -1, lastDay: -1 },
  week: { label: 'Last 7 days', firstDay: -6, lastDay: undefined },
  month: { label: 'Last 30 days', firstDay: -29, lastDay: undefined },
};

export type DatePreset = keyof typeof DATE_PRESETS;

type DateFilter = DatePreset | CalendarRange;

export interface GalleryFilters extends Pick<GalleryQuery, 'locationId' | 'channel' | 'workspaceId'> {
  dates?: DateFilter;
}

function getDayRange(dates: DateFilter, now: number): [first: Date, last: Date | undefined] {
  if (typeof dates !== 'string') return [parseISO(dates.start), parseISO(dates.end)];
  const { firstDay, lastDay } = DATE_PRESETS[dates];
  const today = startOfDay(now);
  return [addDays(today, firstDay), lastDay === undefined ? undefined : addDays(today, lastDay)];
}

/** Converts the days of the filter, in the phone's time zone, to instants. */
export function buildQuery({ dates, ...filters }: GalleryFilters, now: number): GalleryQuery {
  if (!dates) return filters;
  const [firstDay, lastDay] = getDayRange(dates, now);
  return { ...filters, from: firstDay.toISOString(), to: lastDay && addDays(lastDay, 1).toISOString() };
}

export function formatDateFilter(dates: DateFilter): string {
  return typeof dates === 'string' ? DATE_PRESETS[dates].label : formatCalendarRange(dates);
}

export function hasFilters(filters: GalleryFilters): boolean {
  return Object.values(filters).some(Boolean);
}
