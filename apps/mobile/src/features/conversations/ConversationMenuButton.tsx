import Ellipsis from 'lucide-react-native/icons/ellipsis';
import User from 'lucide-react-native/icons/user';

import type { Member } from '../../api/api.gen';
import { IconButton } from '../../ui/IconButton';
import { useSheets } from '../../ui/sheets/useSheets';
import { useBlockMenuItem } from '../preferences/useBlockMenuItem';
import { useMuteMenuItem } from '../preferences/useMuteMenuItem';
import { useProfileSheet } from './ProfileSheet';

export function ConversationMenuButton({ topicId, peer }: { topicId: string; peer: Member }) {
  const { showMenu } = useSheets();
  const showProfile = useProfileSheet();
  const getMuteItem = useMuteMenuItem();
  const blockItem = useBlockMenuItem(peer);
  const profileItem = { label: 'View profile', icon: User, onPress: () => showProfile(peer.id) };
  const showConversationMenu = () =>
    showMenu({ title: peer.displayName, items: [profileItem, getMuteItem('conversation', topicId), blockItem] });
  return <IconButton icon={Ellipsis} label="Conversation options" onPress={showConversationMenu} />;
}
