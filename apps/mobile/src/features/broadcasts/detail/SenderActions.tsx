import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useAppDispatch } from '../../../sync/hooks';
import { enqueue } from '../../../sync/outboxOperation';
import { IconButton } from '../../../ui/IconButton';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useAppNavigation } from '../../common/feature';
import { useAction } from '../../common/useAction';
import { useIsReadOnly } from '../../org/trial';
import { retractOperation } from '../outboxOperations';

/** The header buttons of the sender's view. */
export function SenderActions({ broadcastId }: { broadcastId: string }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showMenu, confirm } = useSheets();
  const isReadOnly = useIsReadOnly();

  const retract = useAction(
    async () => {
      const isConfirmed = await confirm({
        title: 'Withdraw this broadcast?',
        text: "Its text, its attachments and any photos sent for it are removed for everyone, and they see that you withdrew it. This can't be undone.",
        confirmLabel: 'Withdraw',
        isDestructive: true,
      });
      if (isConfirmed) await dispatch(enqueue(retractOperation, { payload: { broadcastId } }));
    },
    { hasErrorToast: true },
  );
  const items = [
    { label: 'Withdraw broadcast', icon: Undo2, isDestructive: true, disabled: isReadOnly, onPress: retract.run },
  ];

  return (
    <>
      <IconButton
        icon={Search}
        label="Search recipients"
        onPress={() => navigation.navigate('RecipientSearch', { broadcastId })}
      />
      <IconButton icon={Ellipsis} label="More options" onPress={() => showMenu({ items })} />
    </>
  );
}
