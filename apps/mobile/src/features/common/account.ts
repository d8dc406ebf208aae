import { useEffect, useState } from 'react';

import type { Member, Org, Role } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import type { AppState } from '../../sync/types';

const ROLE_RANKS: Record<Role, number> = { member: 1, manager: 2, admin: 3 };

export const ROLE_LABELS: Record<Role, string> = { member: 'Member', manager: 'Manager', admin: 'Admin' };

/** Only for the screens and thunks of the `member` stage. */
export function selectCurrentMember(state: AppState): Member {
  if (!state.account.me?.member) throw new Error('no member is signed in');
  return state.account.me.member;
}

/** Only for the screens and thunks of the `member` stage. */
export function selectOrg(state: AppState): Org {
  if (!state.account.me?.org) throw new Error('no member is signed in');
  return state.account.me.org;
}

// Each refresh of the account makes new objects. Comparing versions keeps that from re-rendering their readers.
export function useCurrentMember(): Member {
  return useAppSelector(selectCurrentMember, (a, b) => a.version === b.version);
}

export function useOrg(): Org {
  return useAppSelector(selectOrg, (a, b) => a.version === b.version && a.status === b.status);
}

/** Whether the member holds `role` or a higher one. */
export function useHasRole(role: Role): boolean {
  return useAppSelector((state) => ROLE_RANKS[selectCurrentMember(state).role] >= ROLE_RANKS[role]);
}

/** Returns the `selectBadgeCount` of a tab that the server counts. */
export function createBadgeSelector(tabName: string): (state: AppState) => number {
  return (state) => state.account.me?.badges[tabName] ?? 0;
}

/** The server's time in milliseconds, updated every `intervalMs`. A phone's own clock may be wrong. */
export function useServerNow(intervalMs = 30_000): number {
  // Whole seconds, rounded up, keep the jitter of each refresh from re-rendering the caller.
  const clockOffsetSec = useAppSelector((state) => Math.ceil((state.account.clockOffsetMs ?? 0) / 1000));
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return deviceNow + clockOffsetSec * 1000;
}
