import { isSameDay } from 'date-fns/isSameDay';

import type { PhotoResponseEntry } from '../../api/api.gen';
import { formatDayAndTime, formatTime } from '../../ui/dates';
import { Text } from '../../ui/Text';
import { getSeparateTakenAt } from './status';

/** When an entry arrived, and when its photo was taken if that differs. */
export function EntryTimes({ entry, now }: { entry: PhotoResponseEntry; now: number }) {
  const takenAt = getSeparateTakenAt(entry);
  const formatBriefly = (instant: string) =>
    isSameDay(instant, now) ? formatTime(instant) : formatDayAndTime(instant, now);
  return (
    <Text variant="caption" color="textMuted">
      {takenAt
        ? `Taken ${formatBriefly(takenAt)} (phone's clock)\nArrived ${formatBriefly(entry.createdAt)}`
        : formatDayAndTime(entry.createdAt, now)}
    </Text>
  );
}
