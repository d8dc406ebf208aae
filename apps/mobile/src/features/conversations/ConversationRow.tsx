import { memo } from 'react';

import type { Topic } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { triggerHaptic } from '../../ui/haptics';
import { useSheets } from '../../ui/sheets/useSheets';
import { useCurrentMember } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { useMemberName } from '../org/directory';
import { useMuteMenuItem } from '../preferences/useMuteMenuItem';
import { ActivityRow } from '../workspaces/ActivityRow';
import { selectUnsentPreview } from '../workspaces/topicDraft';
import { getPeerId } from './people';

export const ConversationRow = memo(function ConversationRow({
  conversation,
  now,
}: {
  conversation: Topic;
  now: number;
}) {
  const { id: topicId, lastMessage } = conversation;
  const navigation = useAppNavigation();
  const { showMenu } = useSheets();
  const getMuteItem = useMuteMenuItem();
  const peerName = useMemberName(getPeerId(conversation, useCurrentMember().id));
  const unsentPreview = useAppSelector((state) => selectUnsentPreview(state, topicId));

  function showConversationMenu() {
    triggerHaptic();
    showMenu({ title: peerName, items: [getMuteItem('conversation', topicId)] });
  }

  return (
    <ActivityRow
      recordId={topicId}
      title={peerName}
      subtitle={unsentPreview}
      lastMessage={lastMessage}
      now={now}
      isConversation
      leading={<Avatar name={peerName} size={44} />}
      onPress={() => navigation.navigate('Chat', { topicId })}
      onLongPress={showConversationMenu}
    />
  );
});
