import EyeOff from 'lucide-react-native/icons/eye-off';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useAppSelector } from '../../../sync/hooks';
import { KeyboardAvoidingBody } from '../../../ui/KeyboardAvoidingBody';
import { useServerNow } from '../../common/account';
import { UnavailableState } from '../../common/UnavailableState';
import { selectTaskItems } from '../selectors';
import { CommentComposer } from './CommentComposer';
import { UnsentEntries } from './UnsentEntries';
import { useCommentDraft } from './useCommentDraft';

/** A task that the member cannot read, with their unsent writes for it. */
export function UnavailableTask({ taskId, isReassigned }: { taskId: string; isReassigned: boolean }) {
  const now = useServerNow();
  const hasCommentDraft = useCommentDraft(taskId).hasContent;
  const title = useAppSelector(
    (state) => selectTaskItems(state).find(({ payload }) => payload.taskId === taskId)?.payload.taskTitle,
  );
  const reason = isReassigned
    ? `${title ? `“${title}”` : 'It'} now belongs to someone else.`
    : 'Only its creator and its assignee can see a task.';
  return (
    <KeyboardAvoidingBody>
      <UnavailableState
        icon={isReassigned ? UserPlus : EyeOff}
        title={isReassigned ? 'This task was reassigned' : 'No longer available'}
        text={title ? `${reason} What you added is kept here until you discard it.` : reason}
      >
        <UnsentEntries taskId={taskId} now={now} />
      </UnavailableState>
      {hasCommentDraft && (
        <CommentComposer task={{ id: taskId, title: title ?? '' }} closedReason="You can't comment on this task." />
      )}
    </KeyboardAvoidingBody>
  );
}
