import Archive from 'lucide-react-native/icons/archive';
import Hash from 'lucide-react-native/icons/hash';

import type { Topic } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { triggerHaptic } from '../../ui/haptics';
import { IconTile } from '../../ui/IconTile';
import { useSheets } from '../../ui/sheets/useSheets';
import { useAppNavigation } from '../common/feature';
import { ActivityRow } from './ActivityRow';
import { selectUnsentPreview } from './topicDraft';
import { useTopicActions } from './useTopicActions';

export function TopicRow({ topic, now }: { topic: Topic; now: number }) {
  const navigation = useAppNavigation();
  const { showMenu } = useSheets();
  const { getMenuItems } = useTopicActions();
  const unsentPreview = useAppSelector((state) => selectUnsentPreview(state, topic.id));

  function showTopicMenu() {
    triggerHaptic();
    showMenu({ title: topic.title, items: getMenuItems(topic) });
  }

  return (
    <ActivityRow
      recordId={topic.id}
      title={topic.title}
      subtitle={unsentPreview}
      lastMessage={topic.lastMessage}
      now={now}
      leading={topic.archived ? <IconTile icon={Archive} tone="neutral" /> : <IconTile icon={Hash} />}
      onPress={() => navigation.navigate('Chat', { topicId: topic.id })}
      onLongPress={showTopicMenu}
    />
  );
}
