import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../sync/hooks';
import type { AppThunk } from '../../sync/types';
import { useServerNow } from '../common/account';

const TICK_INTERVAL_MS = 60_000;

const getServerTime: AppThunk<number> = (_dispatch, getState) => Date.now() + (getState().account.clockOffsetMs ?? 0);

/** Returns the server's time, and renders again at the moment when one of `tasks` passes its due time. */
export function useDueClock(tasks: { dueAt?: string }[]): number {
  const dispatch = useAppDispatch();
  const [passedTime, setPassedTime] = useState(0);
  const now = Math.max(useServerNow(TICK_INTERVAL_MS), passedTime);
  const nextDueTime = Math.min(...tasks.map(({ dueAt }) => Date.parse(dueAt ?? '')).filter((time) => time >= now));
  const isDueSoon = nextDueTime - now <= 2 * TICK_INTERVAL_MS;

  useEffect(() => {
    if (!isDueSoon) return;
    const timer = setTimeout(() => setPassedTime(nextDueTime + 1), nextDueTime - dispatch(getServerTime));
    return () => clearTimeout(timer);
  }, [dispatch, isDueSoon, nextDueTime]);

  return now;
}
