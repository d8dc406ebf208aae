import { skipToken } from '@reduxjs/toolkit/query';
import Calendar from 'lucide-react-native/icons/calendar';
import MessageSquare from 'lucide-react-native/icons/message-square';
import User from 'lucide-react-native/icons/user';
import UserPen from 'lucide-react-native/icons/user-pen';
import { StyleSheet, View } from 'react-native';

import { api } from '../../../api/api.gen';
import { isAccessError, toApiError } from '../../../api/errors';
import { useAppSelector } from '../../../sync/hooks';
import { Card } from '../../../ui/Card';
import { Icon, type LucideIcon } from '../../../ui/Icon';
import { Pill } from '../../../ui/Pill';
import { Text } from '../../../ui/Text';
import { sizes, spacing, type ColorName } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useAppNavigation } from '../../common/feature';
import { LinkedText } from '../../common/LinkedText';
import { AttachmentView } from '../../media/AttachmentView';
import { useMemberName } from '../../org/directory';
import { formatDueAt } from '../dueTime';
import { selectCurrentMemberId, type TaskView } from '../selectors';
import { isOverdue } from '../status';
import { STATUS_APPEARANCES } from '../statusAppearance';

interface FactProps {
  icon: LucideIcon;
  label: string;
  value: string;
  color?: ColorName;
}

function Fact({ icon, label, value, color = 'text' }: FactProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={[styles.fact, hasLargeText && styles.wrappingFact]}>
      <Icon icon={icon} size={18} color="textMuted" />
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text
        variant="secondary"
        weight="medium"
        color={color}
        align={hasLargeText ? undefined : 'right'}
        style={hasLargeText ? styles.wideValue : styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

/** Renders nothing for a member who cannot read the topic. */
function SourceLink({ task: { sourceTopicId, sourceSequence } }: { task: TaskView }) {
  const navigation = useAppNavigation();
  const { currentData: topic, error } = api.useGetTopicQuery(sourceTopicId ? { id: sourceTopicId } : skipToken);
  if (!topic || isAccessError(toApiError(error))) return null;
  return (
    <Touchable
      role="link"
      label={`Open the message in ${topic.title}`}
      onPress={() => navigation.navigate('Chat', { topicId: topic.id, sequence: sourceSequence })}
    >
      <Fact icon={MessageSquare} label="From" value={topic.title} color="primary" />
    </Touchable>
  );
}

export function TaskSummary({ task, now }: { task: TaskView; now: number }) {
  const isCreator = useAppSelector(selectCurrentMemberId) === task.creatorId;
  const creatorName = useMemberName(task.creatorId);
  const { label, tone } = STATUS_APPEARANCES[task.status];
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.pills}>
          <Pill label={label} tone={tone} />
          {isOverdue(task, now) && <Pill label="Overdue" tone="danger" />}
        </View>
        <Text role="heading" variant="title" selectable>
          {task.title}
        </Text>
        {task.description !== '' && task.description !== task.title && <LinkedText text={task.description} />}
      </View>
      {task.attachments.map((attachment) => (
        <AttachmentView key={attachment.id} attachment={attachment} siblings={task.attachments} />
      ))}
      <Card style={styles.facts}>
        <Fact icon={User} label="Assigned to" value={useMemberName(task.assigneeId)} />
        {!isCreator && <Fact icon={UserPen} label="Created by" value={creatorName} />}
        {task.dueAt !== undefined && (
          <Fact
            icon={Calendar}
            label="Due"
            value={formatDueAt(task.dueAt, now)}
            color={isOverdue(task, now) ? 'danger' : 'text'}
          />
        )}
        <SourceLink task={task} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  pills: { flexDirection: 'row', gap: spacing.sm },
  facts: { gap: 0, paddingVertical: 2 },
  fact: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1, minWidth: 0 },
  wrappingFact: { flexWrap: 'wrap', rowGap: 0 },
  wideValue: { width: '100%' },
});
