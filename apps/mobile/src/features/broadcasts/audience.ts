import type { Broadcast, Member } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { compareNames, pluralize } from '../../ui/strings';
import { selectDirectory } from '../org/directory';

export type Audience = Pick<Broadcast, 'audience' | 'teamIds'>;

const MAX_NAMED_TEAM_COUNT = 3;

/** The members whom the server would make recipients now. */
export function listRecipients(
  members: Record<string, Member>,
  { audience, teamIds }: Audience,
  senderId: string,
): Member[] {
  return Object.values(members).filter(
    (member) =>
      member.active &&
      member.id !== senderId &&
      (audience === 'all' || member.teamIds.some((teamId) => teamIds.includes(teamId))),
  );
}

/** "everyone", "East, West" or "5 teams". */
export function useAudienceName({ audience, teamIds }: Audience): string {
  const teams = useAppSelector((state) => selectDirectory(state).teams);
  if (audience === 'all') return 'everyone';
  const names = teamIds.flatMap((teamId) => teams[teamId]?.name ?? []);
  const canNameTeams = names.length === teamIds.length && names.length <= MAX_NAMED_TEAM_COUNT;
  return canNameTeams ? names.sort(compareNames).join(', ') : pluralize(teamIds.length, 'team');
}
