import type { Member, Message, Topic } from '../../api/api.gen';
import { ROLE_LABELS } from '../common/account';
import { useLocation } from '../org/directory';

/** Returns the other member of a direct conversation, and undefined for any other topic. */
export function getPeerId(topic: Pick<Topic, 'participantIds'> | undefined, memberId: string): string | undefined {
  return topic?.participantIds?.find((id) => id !== memberId);
}

/** A direct conversation is its own workspace. */
export function isDirectMessage({ topicId, workspaceId }: Message): boolean {
  return topicId === workspaceId;
}

/** "Manager · Downtown". */
export function useMemberSummary(member: Member | undefined): string | undefined {
  const location = useLocation(member?.locationId);
  if (!member) return undefined;
  return member.active
    ? [ROLE_LABELS[member.role], location?.name].filter(Boolean).join(' · ')
    : 'No longer on the team';
}
