import { addDays } from 'date-fns/addDays';

import type { PhotoRequestInput } from '../../../api/api.gen';
import { buildDueAt } from '../../tasks/dueTime';

/** Asks all locations, by the end of tomorrow. */
export function buildDefaultRequest(now: number): PhotoRequestInput {
  return { scope: 'all', channels: [], locationIds: [], dueAt: buildDueAt(addDays(now, 1), undefined) };
}
