import Ban from 'lucide-react-native/icons/ban';

import type { Member } from '../../api/api.gen';
import { Button } from '../../ui/Button';
import { ComposerNotice } from '../../ui/ComposerNotice';
import { useIsBlocked } from '../preferences/selectors';
import { useBlockMenuItem } from '../preferences/useBlockMenuItem';

function explainClosure({ displayName, active }: Member, isBlocked: boolean): string {
  if (!active) return `${displayName} is no longer on the team. You can still read this conversation.`;
  return isBlocked
    ? `You blocked ${displayName}. Neither of you can send messages here.`
    : "You can read this conversation, but it isn't taking new messages.";
}

/** Takes the position of the composer in a conversation with a block or a former member. */
export function ClosedNotice({ peer }: { peer: Member }) {
  const isBlocked = useIsBlocked(peer.id);
  const blockItem = useBlockMenuItem(peer);
  return (
    <ComposerNotice icon={Ban} text={explainClosure(peer, isBlocked)}>
      {isBlocked && peer.active && <Button label="Unblock" onPress={blockItem.onPress} />}
    </ComposerNotice>
  );
}
