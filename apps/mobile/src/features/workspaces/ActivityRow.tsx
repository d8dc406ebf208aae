import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { CountBadge, formatCount } from '../../ui/CountBadge';
import { formatRowTime } from '../../ui/dates';
import { Icon } from '../../ui/Icon';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { getFirstName } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useCurrentMember } from '../common/account';
import { useMemberName } from '../org/directory';
import { useIsMuted } from '../preferences/selectors';
import { formatMessagePreview } from './messageSummary';
import { selectHasUnreadMention, selectUnreadCount } from './unread';

interface ActivityRowProps extends ListRowProps {
  /** The ID of the workspace or the topic. */
  recordId: string;
  lastMessage: Message | undefined;
  now: number;
  /** Leaves the other person's name out of the preview, because the title shows it. */
  isConversation?: boolean;
}

/** A workspace or a topic with its last message and its unread count. `subtitle` replaces the preview. */
export function ActivityRow({ recordId, lastMessage, now, isConversation, subtitle, ...rowProps }: ActivityRowProps) {
  const unreadCount = useAppSelector((state) => selectUnreadCount(state, recordId));
  const isMentioned = useAppSelector((state) => selectHasUnreadMention(state, recordId));
  const isMuted = useIsMuted(recordId);
  const senderName = getFirstName(useMemberName(lastMessage?.senderId));
  const isOwnMessage = useCurrentMember().id === lastMessage?.senderId;
  const otherSenderName = isConversation ? undefined : senderName;
  const preview =
    subtitle ??
    (lastMessage ? formatMessagePreview(lastMessage, isOwnMessage ? 'You' : otherSenderName) : 'No messages yet');
  const time = lastMessage && formatRowTime(lastMessage.createdAt, now);
  const unreadText = unreadCount > 0 && `${formatCount(unreadCount)} unread`;
  return (
    <ListRow
      {...rowProps}
      label={[rowProps.title, unreadText, isMentioned && 'mentions you', isMuted && 'muted', preview, time]
        .filter(Boolean)
        .join(', ')}
      subtitle={preview}
      isEmphasized={unreadCount > 0}
      trailing={
        <View style={styles.trailing}>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {time}
          </Text>
          <View style={styles.badges}>
            {isMuted && <Icon icon={BellOff} size={16} color="textMuted" />}
            {isMentioned && <Icon icon={AtSign} size={18} color="primary" />}
            <CountBadge count={unreadCount} />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  trailing: { alignSelf: 'stretch', alignItems: 'flex-end', gap: spacing.xs, paddingTop: spacing.xs },
});
