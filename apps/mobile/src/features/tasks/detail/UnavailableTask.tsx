import EyeOff from 'lucide-react-native/icons/eye-off';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useAppSelector } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { KeyboardAvoidingBody } from '../../../ui/KeyboardAvoidingBody';
import { useServerNow } from '../../common/account';
import { useAppNavigation } from '../../common/feature';
import { selectTaskItems } from '../selectors';
import { CommentComposer } from './CommentComposer';
import { UnsentEntries } from './UnsentEntries';

/** A task that the member cannot read, with whatever they wrote for it and could not send. */
export function UnavailableTask({ taskId, isReassigned }: { taskId: string; isReassigned: boolean }) {
  const navigation = useAppNavigation();
  const now = useServerNow();
  const title = useAppSelector(
    (state) => selectTaskItems(state).find(({ payload }) => payload.taskId === taskId)?.payload.taskTitle,
  );
  const reason = isReassigned
    ? `${title ? `“${title}”` : 'It'} now belongs to someone else.`
    : 'Only its creator and its assignee can see a task.';
  return (
    <KeyboardAvoidingBody>
      <EmptyState
        icon={isReassigned ? UserPlus : EyeOff}
        tone="neutral"
        title={isReassigned ? 'This task was reassigned' : 'No longer available'}
        text={title ? `${reason} What you added is kept here until you discard it.` : reason}
      >
        <UnsentEntries taskId={taskId} now={now} />
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
      <CommentComposer task={{ id: taskId, title: title ?? '' }} closedReason="You can't comment on this task." />
    </KeyboardAvoidingBody>
  );
}
