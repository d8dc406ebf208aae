import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { GalleryItem, Location } from '../../api/api.gen';
import { compareNames, pluralize } from '../../ui/strings';

const STALE_AGE_MS = 7 * millisecondsInDay;

export const SORT_LABELS = { newest: 'Newest photo', oldest: 'Longest without a photo', name: 'Name' };

export type OverviewSort = keyof typeof SORT_LABELS;

export interface OverviewRow {
  location: Location;
  image: GalleryItem | undefined;
}

function getPostTime({ image }: OverviewRow): number {
  return image ? Date.parse(image.createdAt) : 0;
}

/** Returns one row for each of `locations`. Rows that tie in `sort` are in name order. */
export function buildOverviewRows(
  locations: Location[],
  latestImages: GalleryItem[],
  sort: OverviewSort,
): OverviewRow[] {
  const imagesByLocation = new Map(latestImages.map((image) => [image.locationId, image]));
  const timeDirection = { newest: -1, oldest: 1, name: 0 }[sort];
  return locations
    .map((location) => ({ location, image: imagesByLocation.get(location.id) }))
    .sort(
      (a, b) => timeDirection * (getPostTime(a) - getPostTime(b)) || compareNames(a.location.name, b.location.name),
    );
}

/** `stale` is a location without a photo for 7 days, or without any. */
export function getFreshness(row: OverviewRow, now: number): 'today' | 'recent' | 'stale' {
  if (now - getPostTime(row) >= STALE_AGE_MS) return 'stale';
  return differenceInCalendarDays(now, getPostTime(row)) <= 0 ? 'today' : 'recent';
}

/** "Just now", "4 min ago", "1 hour ago", "Yesterday", "9 days ago". */
export function formatAge(createdAt: string, now: number): string {
  const minuteCount = Math.floor((now - Date.parse(createdAt)) / millisecondsInMinute);
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (dayCount === 0) return `${pluralize(Math.floor(minuteCount / 60), 'hour')} ago`;
  return dayCount === 1 ? 'Yesterday' : `${pluralize(dayCount, 'day')} ago`;
}
