import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { TaskRole } from '../../../api/api.gen';
import { useAppSelector } from '../../../sync/hooks';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Pill } from '../../../ui/Pill';
import { getFirstName } from '../../../ui/strings';
import { createStyles } from '../../../ui/theme';
import { spacing, tones } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useAppNavigation } from '../../common/feature';
import { Thumbnail } from '../../media/Thumbnail';
import { useMemberName } from '../../org/directory';
import { formatInSentence } from '../dueTime';
import { selectUnseenTaskIds, type TaskView } from '../selectors';
import { isActive } from '../status';
import { getStatusLabel, STATUS_APPEARANCES } from '../statusAppearance';
import { useNeedsAssignee } from '../useNeedsAssignee';

const NEEDS_ASSIGNEE_LABEL = { label: 'Needs assignee', tone: 'warning' } as const;

/** In a narrower row a pill beside the photo would leave no room for the title. The icon still shows the status. */
const MIN_WIDTH_FOR_PILL_AND_PHOTO = 360;

interface TaskRowProps {
  task: TaskView;
  role: TaskRole;
  now: number;
}

function describeTime(task: TaskView, now: number): string | undefined {
  if (!isActive(task)) return `${STATUS_APPEARANCES[task.status].label} ${formatInSentence(task.statusChangedAt, now)}`;
  return task.dueAt && `Due ${formatInSentence(task.dueAt, now)}`;
}

/** "Due 14:00 · from Maya". */
function useSubtitle({ task, role, now }: TaskRowProps): string {
  const otherName = getFirstName(useMemberName(role === 'assignee' ? task.creatorId : task.assigneeId));
  const isOwnTask = task.creatorId === task.assigneeId;
  const person = isOwnTask ? 'for yourself' : `${role === 'assignee' ? 'from' : 'for'} ${otherName}`;
  const hasProofNote = task.status === 'done' && task.proof && role === 'assignee';
  const subtitle = [describeTime(task, now), hasProofNote ? 'photo proof' : person].filter(Boolean).join(' · ');
  return subtitle.charAt(0).toUpperCase() + subtitle.slice(1);
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps) {
  const { task, now } = props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isUnseen = useAppSelector((state) => selectUnseenTaskIds(state).has(task.id));
  const subtitle = useSubtitle(props);
  const { label, tone } = useNeedsAssignee(task) ? NEEDS_ASSIGNEE_LABEL : getStatusLabel(task, now);
  const hasLargeText = useHasLargeText();
  const { width, fontScale } = useWindowDimensions();
  const hasPill = !task.proof || (isActive(task) && width / fontScale >= MIN_WIDTH_FOR_PILL_AND_PHOTO);
  const notes = [task.proof && 'has a photo', isUnseen && 'new activity', task.hasQueuedWrites && 'waiting to send'];
  return (
    <ListRow
      label={[task.title, subtitle, label, ...notes].filter(Boolean).join(', ')}
      title={task.title}
      hasLongTitle
      titleColor={task.status === 'cancelled' ? 'textMuted' : 'text'}
      subtitle={subtitle}
      isEmphasized={isUnseen}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      leading={
        <View>
          <Icon icon={STATUS_APPEARANCES[task.status].icon} size={24} color={tones[tone].text} />
          {isUnseen && <View style={styles.unseenDot} />}
        </View>
      }
      trailing={
        <View style={[styles.trailing, !hasLargeText && styles.narrowTrailing]}>
          {task.hasQueuedWrites && <Icon icon={Clock} size={14} color="textMuted" />}
          {hasPill && <Pill label={label} tone={tone} />}
          {task.proof && <Thumbnail attachment={task.proof} style={styles.proof} />}
        </View>
      }
    />
  );
});

const useStyles = createStyles((colors) => ({
  trailing: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  narrowTrailing: { maxWidth: '60%' },
  proof: { width: 44, height: 44, marginVertical: -1, borderRadius: spacing.sm },
  unseenDot: {
    position: 'absolute',
    left: -11,
    top: 8,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.primary,
  },
}));
