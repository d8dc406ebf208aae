import { useAppSelector } from '../../sync/hooks';
import { selectOrg, useOrg, useServerNow } from '../common/account';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Whether the trial has ended. Every control that sends, creates or submits is then disabled. */
export function useIsReadOnly(): boolean {
  return useAppSelector((state) => selectOrg(state).status === 'expired');
}

/** The days left, rounded up, or undefined when the organization is not on trial. */
export function useTrialDaysLeft(): number | undefined {
  const org = useOrg();
  const now = useServerNow();
  return org.status === 'trial' ? Math.max(Math.ceil((Date.parse(org.trialEndsAt) - now) / DAY_MS), 0) : undefined;
}
