import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Message } from '../../api/api.gen';
import { selectIsOnline } from '../../sync/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import type { AppThunk } from '../../sync/types';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, spacing, tones } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useAppNavigation } from '../common/feature';
import { selectTasksByMessageId, type TaskView } from './selectors';
import { getStatusLabel } from './statusAppearance';
import { taskApi } from './taskApi';
import { useDueClock } from './useDueClock';

const MAX_TOPIC_TASK_COUNT = 500;

/** Fetches the tasks of a topic once, however many messages ask. Events keep them current. */
function loadTopicTasks(topicId: string): AppThunk {
  return (dispatch, getState) => {
    const { listTopicTasks } = taskApi.endpoints;
    const arg = { id: topicId, limit: MAX_TOPIC_TASK_COUNT };
    const { isLoading, isSuccess } = listTopicTasks.select(arg)(getState());
    if (!isLoading && !isSuccess) void dispatch(listTopicTasks.initiate(arg, { subscribe: false }));
  };
}

function TaskChip({ task }: { task: TaskView }) {
  const navigation = useAppNavigation();
  const now = useDueClock([task]);
  const hasLargeText = useHasLargeText();
  const { label, tone } = getStatusLabel(task, now);
  const { text: color, surface } = tones[tone];
  return (
    <Touchable
      role="button"
      label={`Task ${task.title}, ${label}`}
      hitSlop={10}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={[styles.chip, hasLargeText && styles.wrappingChip, { backgroundColor: useColors()[surface] }]}
    >
      {!hasLargeText && <Icon icon={CircleCheck} size={13} color={color} />}
      <Text variant="caption" weight="semibold" color={color} numberOfLines={hasLargeText ? 2 : 1} style={styles.title}>
        Task · {task.title}
      </Text>
      <Text variant="caption" weight="semibold" color={color} style={styles.status}>
        {hasLargeText ? label : `· ${label}`}
      </Text>
    </Touchable>
  );
}

/** The live status of the member's tasks that were made from `message`. */
export function MessageTasks({ message }: { message: Message }) {
  const dispatch = useAppDispatch();
  const tasks = useAppSelector((state) => selectTasksByMessageId(state)[message.id], shallowEqual);
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    if (isOnline) dispatch(loadTopicTasks(message.topicId));
  }, [dispatch, isOnline, message.topicId]);

  return tasks?.map((task) => <TaskChip key={task.id} task={task} />);
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  wrappingChip: { flexDirection: 'column', alignItems: 'flex-start', gap: 0, borderRadius: radii.control },
  // A long title is truncated, and the status never is.
  title: { flexShrink: 1 },
  status: { flexShrink: 0 },
});
