import type { Broadcast } from '../../api/api.gen';
import { useCurrentMember } from '../common/account';
import { useMemberName } from '../org/directory';
import { getKindLabel } from './labels';

/** "Maya Okafor withdrew this directive." */
export function useRetractionText(broadcast: Broadcast): string {
  const senderName = useMemberName(broadcast.senderId);
  const isSender = useCurrentMember().id === broadcast.senderId;
  return `${isSender ? 'You' : senderName} withdrew this ${getKindLabel(broadcast).toLowerCase()}.`;
}
