import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState } from 'react';

import type { TaskStatus } from '../../../api/api.gen';
import { Banner } from '../../../ui/Banner';
import { Button, type ButtonProps } from '../../../ui/Button';
import { useMemberName } from '../../org/directory';
import { useIsReadOnly } from '../../org/trial';
import type { TaskView } from '../selectors';
import { useNeedsAssignee } from '../useNeedsAssignee';
import { useTaskActions } from './useTaskActions';

/** The next step takes the place of the pressed one, so a double tap would otherwise take both. */
const DOUBLE_TAP_GUARD_MS = 500;

const STEP_BUTTONS: Partial<Record<TaskStatus, Omit<ButtonProps, 'onPress'>>> = {
  in_progress: { label: 'Start task', icon: Play },
  done: { label: 'Mark as done', icon: Check },
  open: { label: 'Reopen', icon: RotateCcw, variant: 'secondary' },
};

/** The one button that moves the task on. */
export function NextStep({ task }: { task: TaskView }) {
  const { nextStatuses, isRefused, changeStatus, openEditor, pickAssignee } = useTaskActions(task);
  const needsAssignee = useNeedsAssignee(task);
  const assigneeName = useMemberName(task.assigneeId);
  const isReadOnly = useIsReadOnly();
  const [wasJustPressed, setWasJustPressed] = useState(false);

  useEffect(() => {
    if (!wasJustPressed) return;
    const timer = setTimeout(() => setWasJustPressed(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [wasJustPressed]);

  if (isRefused) {
    return (
      <>
        <Banner isRounded tone="danger" icon={CircleAlert} text="This task wasn't sent. Only you can see it." />
        <Button label="Edit and send again" icon={Pencil} disabled={isReadOnly} onPress={openEditor} />
      </>
    );
  }
  if (needsAssignee) {
    const text = `${assigneeName} is no longer on the team. This task needs a new assignee.`;
    return (
      <>
        <Banner isRounded tone="warning" icon={UserMinus} text={text} />
        <Button label="Choose a new assignee" icon={UserPlus} disabled={isReadOnly} onPress={pickAssignee} />
      </>
    );
  }
  const status = nextStatuses.find((nextStatus) => nextStatus in STEP_BUTTONS);
  const button = status && STEP_BUTTONS[status];
  if (!button) return null;
  return (
    <Button
      {...button}
      disabled={isReadOnly || wasJustPressed}
      onPress={() => {
        setWasJustPressed(true);
        changeStatus(status);
      }}
    />
  );
}
