import type { Invite } from '../../api/api.gen';
import { pluralize } from '../../ui/strings';
import type { Tone } from '../../ui/tokens';
import { countDaysLeft } from '../org/trial';

const INVITE_LIFETIME_DAYS = 7;

export function getInviteStatus(invite: Invite, now: number): { isOpen: boolean; label: string; tone: Tone } {
  // `now` can precede the creation of a new invite by one tick.
  const daysLeft = Math.min(countDaysLeft(invite.expiresAt, now), INVITE_LIFETIME_DAYS);
  if (invite.useCount >= invite.maxUses) return { isOpen: false, label: 'Used', tone: 'neutral' };
  if (daysLeft === 0) return { isOpen: false, label: 'Expired', tone: 'neutral' };
  return { isOpen: true, label: `${pluralize(daysLeft, 'day')} left`, tone: daysLeft === 1 ? 'warning' : 'primary' };
}

/** "Used by Sam Adler", "Single use" or "3 of 20 used". */
export function formatInviteUses({ useCount, maxUses }: Invite, lastUserName: string): string {
  if (maxUses > 1) return `${useCount.toLocaleString()} of ${maxUses.toLocaleString()} used`;
  return useCount > 0 ? `Used by ${lastUserName}` : 'Single use';
}
