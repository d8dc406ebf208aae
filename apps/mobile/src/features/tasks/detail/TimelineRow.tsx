import { isSameDay } from 'date-fns/isSameDay';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../sync/hooks';
import { Avatar } from '../../../ui/Avatar';
import { formatDayAndTime, formatTime } from '../../../ui/dates';
import { Icon, type LucideIcon } from '../../../ui/Icon';
import { Pill } from '../../../ui/Pill';
import { getFirstName } from '../../../ui/strings';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { LinkedText } from '../../common/LinkedText';
import { OutboxStatus } from '../../common/OutboxStatus';
import { AttachmentView } from '../../media/AttachmentView';
import { useMemberName } from '../../org/directory';
import { selectCurrentMemberId } from '../selectors';
import { STATUS_APPEARANCES } from '../statusAppearance';
import { describeChange, type TimelineEntry } from './timeline';

const AVATAR_SIZE = 36;

interface TimelineRowProps {
  entry: TimelineEntry;
  now: number;
}

function formatEntryTime({ entry, now }: TimelineRowProps): string {
  return isSameDay(entry.createdAt, now) ? formatTime(entry.createdAt) : formatDayAndTime(entry.createdAt, now);
}

function getChangeIcon({ kind, status }: TimelineEntry): LucideIcon {
  if (status) return STATUS_APPEARANCES[status].icon;
  if (kind === 'edited') return Pencil;
  return kind === 'assignee_removed' ? UserMinus : UserPlus;
}

function ChangeRow(props: TimelineRowProps) {
  const { entry } = props;
  const memberId = useAppSelector(selectCurrentMemberId);
  const authorName = getFirstName(useMemberName(entry.authorId));
  const assigneeName = getFirstName(useMemberName(entry.assigneeId));
  const isOwnEntry = entry.authorId === memberId;
  const ownPronoun = isOwnEntry ? 'yourself' : 'you';
  const change = describeChange(entry, entry.assigneeId === memberId ? ownPronoun : assigneeName);
  return (
    <View style={styles.row}>
      <View style={styles.changeIcon}>
        <Icon icon={getChangeIcon(entry)} size={16} color={entry.status === 'done' ? 'primary' : 'textMuted'} />
      </View>
      <View style={styles.content}>
        <Text variant="caption" color="textMuted">
          {`${isOwnEntry ? 'You' : authorName} ${change} · ${formatEntryTime(props)}`}
        </Text>
        {entry.item && <OutboxStatus item={entry.item} />}
      </View>
    </View>
  );
}

function CommentRow(props: TimelineRowProps) {
  const { authorId, body, attachment, item } = props.entry;
  const authorName = useMemberName(authorId);
  const proofPill = attachment?.kind === 'image' && <Pill label="Proof" icon={BadgeCheck} tone="overlay" />;
  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={AVATAR_SIZE} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text weight="bold" numberOfLines={1} style={styles.author}>
            {authorName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatEntryTime(props)}
          </Text>
        </View>
        {!!body && <LinkedText text={body} />}
        {attachment && <AttachmentView attachment={attachment} overlay={proofPill} />}
        {item && <OutboxStatus item={item} />}
      </View>
    </View>
  );
}

export function TimelineRow(props: TimelineRowProps) {
  return props.entry.kind === 'comment' ? <CommentRow {...props} /> : <ChangeRow {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  changeIcon: { width: AVATAR_SIZE, alignItems: 'center' },
  content: { flex: 1, gap: 3 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  author: { flexShrink: 1 },
});
