import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { selectOrg, useOrg, useServerNow } from '../common/account';
import { storeOrg } from './membership';

/** Whether the trial has ended. Every control that sends, creates or submits is then disabled. */
export function useIsReadOnly(): boolean {
  return useAppSelector((state) => selectOrg(state).status === 'expired');
}

/** The days from `now` to `endsAt`, rounded up. */
export function countDaysLeft(endsAt: string, now: number): number {
  return Math.max(Math.ceil((Date.parse(endsAt) - now) / millisecondsInDay), 0);
}

/** The days left by the server's clock, or undefined when the organization is not on trial. */
export function useTrialDaysLeft(): number | undefined {
  const org = useOrg();
  const lastTick = useServerNow();
  // The answer that extended the trial can be later than the last tick, which would then count one day too many.
  return useAppSelector(({ account }) =>
    org.status === 'trial' && account.me
      ? countDaysLeft(org.trialEndsAt, Math.max(lastTick, Date.parse(account.me.serverTime)))
      : undefined,
  );
}

/** Turns the app read-only at the end of the trial, also offline. The next answer of the server overrides it. */
export function useTrialExpiryTimer(): void {
  const dispatch = useAppDispatch();
  const org = useOrg();
  const clockOffsetMs = useAppSelector((state) => state.account.clockOffsetMs ?? 0);
  const daysLeft = useTrialDaysLeft();

  useEffect(() => {
    // setTimeout overflows above 24 days, so the timer starts on the last day.
    if (daysLeft === undefined || daysLeft > 1) return;
    const delayMs = Date.parse(org.trialEndsAt) - Date.now() - clockOffsetMs;
    const timer = setTimeout(() => dispatch(storeOrg({ ...org, status: 'expired' })), delayMs);
    return () => clearTimeout(timer);
  }, [clockOffsetMs, daysLeft, dispatch, org]);
}
