import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';

import { api, type TopicChanges } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import type { AppThunk } from '../../sync/types';
import { useSheets, type MenuItem } from '../../ui/sheets/useSheets';
import { useToast } from '../../ui/Toast';
import { useCurrentMember, useHasRole } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { useAction } from '../common/useAction';
import { useIsReadOnly } from '../org/trial';
import { useMuteMenuItem } from '../preferences/useMuteMenuItem';
import { storeTopics } from './cacheUpdates';
import type { TopicSummary } from './lookups';

export function updateTopic(topicId: string, topicChanges: TopicChanges): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(storeTopics([await dispatch(callEndpoint(api.endpoints.updateTopic, { id: topicId, topicChanges }))]));
  };
}

/** Muting, and renaming, archiving and restoring, which are open to a topic's creator, managers and admins. */
export function useTopicActions() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { confirm } = useSheets();
  const memberId = useCurrentMember().id;
  const isManager = useHasRole('manager');
  const disabled = useIsReadOnly();
  const getMuteItem = useMuteMenuItem();

  const setArchived = useAction(
    async (topicId: string, archived: boolean) => {
      await dispatch(updateTopic(topicId, { archived }));
      showToast(archived ? 'Topic archived' : 'Topic restored');
    },
    { hasErrorToast: true },
  );

  async function confirmArchive(topicId: string) {
    const text = 'Everyone can still read it, but nobody can post until it is restored.';
    if (await confirm({ title: 'Archive this topic?', text, confirmLabel: 'Archive' })) setArchived.run(topicId, true);
  }

  const canChange = (topic: TopicSummary) => isManager || topic.createdBy === memberId;

  function getMenuItems(topic: TopicSummary): MenuItem[] {
    const { id: topicId, title } = topic;
    const muteItem = getMuteItem('topic', topicId, topic.workspaceId);
    if (!canChange(topic)) return [muteItem];
    return [
      muteItem,
      {
        label: 'Rename topic',
        icon: Pencil,
        disabled,
        onPress: () => navigation.navigate('RenameTopic', { topicId, title }),
      },
      topic.archived
        ? { label: 'Restore topic', icon: ArchiveRestore, disabled, onPress: () => setArchived.run(topicId, false) }
        : { label: 'Archive topic', icon: Archive, disabled, onPress: () => confirmArchive(topicId) },
    ];
  }

  return { canChange, getMenuItems, setArchived };
}
