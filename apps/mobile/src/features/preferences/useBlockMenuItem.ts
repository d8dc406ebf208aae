import Ban from 'lucide-react-native/icons/ban';

import type { Member } from '../../api/api.gen';
import { useAppDispatch } from '../../sync/hooks';
import { enqueue } from '../../sync/outboxOperation';
import { useSheets, type MenuItem } from '../../ui/sheets/useSheets';
import { useAction } from '../common/useAction';
import { blockOperation } from './outboxOperations';
import { useIsBlocked } from './selectors';

const BLOCK_EXPLANATION =
  "You won't be able to message each other directly. You'll still see their topic messages, directives and tasks.";

/** Returns the item that blocks `member` after a confirmation, or unblocks them. Both work on an expired trial. */
export function useBlockMenuItem({ id: memberId, displayName }: Member): MenuItem {
  const dispatch = useAppDispatch();
  const { confirm } = useSheets();
  const isBlocked = useIsBlocked(memberId);
  const toggleBlock = useAction(
    async () => {
      const confirmation = {
        title: `Block ${displayName}?`,
        text: BLOCK_EXPLANATION,
        confirmLabel: 'Block',
        isDestructive: true,
      };
      if (!isBlocked && !(await confirm(confirmation))) return;
      await dispatch(enqueue(blockOperation, { payload: { memberId, isBlocked: !isBlocked } }));
    },
    { hasErrorToast: true },
  );
  const label = isBlocked ? 'Unblock direct messages' : 'Block direct messages';
  return { label, icon: Ban, isDestructive: !isBlocked, onPress: toggleBlock.run };
}
