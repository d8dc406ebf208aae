import { startOfDay } from 'date-fns/startOfDay';

import type { GalleryItem } from '../../api/api.gen';

export type GridRow = { type: 'day'; key: string; day: number } | { type: 'tiles'; key: string; items: GalleryItem[] };

/** Groups items, newest first, under their day in the phone's time zone, in rows of `columnCount`. */
export function buildGridRows(items: GalleryItem[], columnCount: number): GridRow[] {
  const itemsByDay = new Map<number, GalleryItem[]>();
  for (const item of items) {
    const day = startOfDay(item.createdAt).getTime();
    const dayItems = itemsByDay.get(day) ?? [];
    dayItems.push(item);
    itemsByDay.set(day, dayItems);
  }
  const rows: GridRow[] = [];
  for (const [day, dayItems] of itemsByDay) {
    rows.push({ type: 'day', key: `${day}`, day });
    for (let index = 0; index < dayItems.length; index += columnCount) {
      rows.push({ type: 'tiles', key: `${day}:${index}`, items: dayItems.slice(index, index + columnCount) });
    }
  }
  return rows;
}
