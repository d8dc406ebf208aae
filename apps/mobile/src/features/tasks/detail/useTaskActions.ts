import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { TaskStatus } from '../../../api/api.gen';
import { useAppDispatch, useAppSelector } from '../../../sync/hooks';
import { triggerHaptic } from '../../../ui/haptics';
import { useSheets, type MenuItem } from '../../../ui/sheets/useSheets';
import { useAppNavigation } from '../../common/feature';
import { useAction } from '../../common/useAction';
import { useCopyText } from '../../common/useCopyText';
import { useMemberPicker } from '../../org/pickers';
import { useIsReadOnly } from '../../org/trial';
import { enqueueTaskWrite, joinTaskText, type TaskWrite } from '../outboxOperations';
import { selectCreationItem, selectCurrentMemberId, type TaskView } from '../selectors';
import { listNextStatuses } from '../status';

/** What the member can do to a task. Every write goes through the outbox. */
export function useTaskActions(task: TaskView) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pickMembers = useMemberPicker();
  const copyText = useCopyText();
  const { showMenu, confirm } = useSheets();
  const isReadOnly = useIsReadOnly();
  const isCreator = useAppSelector(selectCurrentMemberId) === task.creatorId;
  const isRefused = useAppSelector((state) => selectCreationItem(state, task.id)?.failureCode !== undefined);
  const nextStatuses = listNextStatuses(task.status, isCreator);
  const write = useAction((taskWrite: TaskWrite) => dispatch(enqueueTaskWrite(task, taskWrite)), {
    hasErrorToast: true,
  });

  function changeStatus(status: TaskStatus) {
    triggerHaptic();
    write.run({ kind: 'status', status });
  }

  function openEditor() {
    navigation.navigate('EditTask', { task });
  }

  function pickAssignee() {
    pickMembers({
      title: 'Assign to',
      selectedIds: [task.assigneeId],
      onPick: ([assigneeId]) => assigneeId !== task.assigneeId && write.run({ kind: 'edit', fields: { assigneeId } }),
    });
  }

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: 'Cancel this task?',
      text: "It stays in the history, but can't be reopened or commented on.",
      confirmLabel: 'Cancel task',
      cancelLabel: 'Keep task',
      isDestructive: true,
    });
    if (isConfirmed) changeStatus('cancelled');
  }

  function openMenu() {
    const copyItem: MenuItem = { label: 'Copy text', icon: Copy, onPress: () => copyText(joinTaskText(task)) };
    const creatorItems: MenuItem[] = [
      { label: 'Edit', icon: Pencil, disabled: isReadOnly, onPress: openEditor },
      { label: 'Reassign', icon: UserPlus, disabled: isReadOnly, onPress: pickAssignee },
      copyItem,
      {
        label: 'Cancel task',
        icon: CircleSlash,
        isDestructive: true,
        disabled: isReadOnly,
        onPress: confirmCancellation,
      },
    ];
    showMenu({ items: nextStatuses.includes('cancelled') && !isRefused ? creatorItems : [copyItem] });
  }

  return { nextStatuses, isRefused, changeStatus, openEditor, pickAssignee, openMenu };
}
