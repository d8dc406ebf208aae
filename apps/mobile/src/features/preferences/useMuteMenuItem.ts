import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { enqueue } from '../../sync/outboxOperation';
import type { MenuItem } from '../../ui/sheets/useSheets';
import { useToast } from '../../ui/Toast';
import { useAction } from '../common/useAction';
import { useIsReadOnly } from '../org/trial';
import { muteOperation } from './outboxOperations';
import { selectMutedIds } from './selectors';

type MuteTarget = 'workspace' | 'topic' | 'conversation';

/** Returns a function that builds the item that mutes or unmutes a record. A topic also passes its workspace. */
export function useMuteMenuItem(): (target: MuteTarget, recordId: string, workspaceId?: string) => MenuItem {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const disabled = useIsReadOnly();
  const mutedIds = useAppSelector(selectMutedIds, shallowEqual);
  const setMuted = useAction(
    async (recordId: string, isMuted: boolean, confirmationText: string) => {
      await dispatch(enqueue(muteOperation, { payload: { recordId, isMuted } }));
      showToast(confirmationText);
    },
    { hasErrorToast: true },
  );

  function getMuteItem(target: MuteTarget, recordId: string, workspaceId?: string): MenuItem {
    if (workspaceId && mutedIds.includes(workspaceId)) return getMuteItem('workspace', workspaceId);
    if (mutedIds.includes(recordId)) {
      return {
        label: `Unmute ${target}`,
        icon: Bell,
        disabled,
        onPress: () => setMuted.run(recordId, false, 'Unmuted'),
      };
    }
    const confirmationText = target === 'conversation' ? 'Muted' : 'Muted. Mentions still notify you.';
    return {
      label: `Mute ${target}`,
      icon: BellOff,
      disabled,
      onPress: () => setMuted.run(recordId, true, confirmationText),
    };
  }

  return getMuteItem;
}
