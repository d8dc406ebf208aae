import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { useToast } from '../../ui/Toast';
import { useOrg } from '../common/account';
import { parseInviteLink } from '../org/inviteCode';

/** Calls `onInvite` for each invite link, including one that opened the app before sign-in. */
export function useInviteLinks(onInvite: (code: string) => void): void {
  const { links } = useDevice();
  const handleLink = useEffectEvent((url: string) => {
    const code = parseInviteLink(url);
    if (code) onInvite(code);
  });
  useEffect(() => links.subscribe((url) => handleLink(url)), [links]);
}

export function MemberInviteLinkHandler() {
  const showToast = useToast();
  const { name } = useOrg();
  useInviteLinks(() => showToast(`You're already in ${name}. To join another organization, leave it in Settings.`));
  return null;
}
