import { skipToken } from '@reduxjs/toolkit/query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { isAccessError, toApiError } from '../../../api/errors';
import { useAppSelector } from '../../../sync/hooks';
import { IconButton } from '../../../ui/IconButton';
import { KeyboardAvoidingBody } from '../../../ui/KeyboardAvoidingBody';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton';
import { radii, sizes, spacing } from '../../../ui/tokens';
import type { ScreenProps } from '../../common/feature';
import { MemberScreen } from '../../common/MemberScreen';
import { QueryBoundary } from '../../common/QueryBoundary';
import { useIsReadOnly } from '../../org/trial';
import { UpgradeNotice } from '../../org/UpgradeNotice';
import { selectCreationItem, selectTask, type TaskView } from '../selectors';
import { taskApi } from '../taskApi';
import { useDueClock } from '../useDueClock';
import { CommentComposer } from './CommentComposer';
import { NextStep } from './NextStep';
import { TaskSummary } from './TaskSummary';
import { Timeline } from './Timeline';
import { UnavailableTask } from './UnavailableTask';
import { useTaskActions } from './useTaskActions';

const skeleton = (
  <Skeleton>
    <SkeletonBlock width={80} height={24} radius={radii.pill} />
    <SkeletonBlock width="70%" height={24} />
    <SkeletonBlock height={132} radius={radii.card} />
    <SkeletonBlock height={sizes.button} radius={radii.control} />
  </Skeleton>
);

function MenuButton({ task }: { task: TaskView }) {
  return <IconButton icon={Ellipsis} label="More options" onPress={useTaskActions(task).openMenu} />;
}

function TaskContent({ task, isStored }: { task: TaskView; isStored: boolean }) {
  const now = useDueClock([task]);
  const scrollRef = useRef<ScrollView>(null);
  const scrollToEnd = () => requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  const closedReason = task.status === 'cancelled' ? 'This task was cancelled, so comments are closed.' : undefined;
  return (
    <KeyboardAvoidingBody>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <TaskSummary task={task} now={now} />
        <NextStep task={task} />
        <Timeline task={task} isStored={isStored} now={now} />
      </ScrollView>
      {useIsReadOnly() ? (
        <UpgradeNotice />
      ) : (
        <CommentComposer task={task} closedReason={closedReason} onSent={scrollToEnd} />
      )}
    </KeyboardAvoidingBody>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const task = useAppSelector((state) => selectTask(state, taskId));
  const isStored = useAppSelector((state) => selectCreationItem(state, taskId) === undefined);
  const isRevoked = useAppSelector((state) => taskId in state.tasks.revokedIds);
  const query = taskApi.useGetTaskQuery(isStored ? { id: taskId } : skipToken);
  const error = toApiError(query.error);
  const isReassigned = isRevoked || error.code === 'task_reassigned';

  if (!task && (isReassigned || isAccessError(error))) {
    return (
      <MemberScreen title="Task">
        <UnavailableTask taskId={taskId} isReassigned={isReassigned} />
      </MemberScreen>
    );
  }
  return (
    <MemberScreen title="Task" actions={task && <MenuButton task={task} />}>
      <QueryBoundary query={{ ...query, currentData: task }} skeleton={skeleton}>
        {(loadedTask) => <TaskContent task={loadedTask} isStored={isStored} />}
      </QueryBoundary>
    </MemberScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
