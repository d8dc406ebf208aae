import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../ui/Avatar';
import { formatDayAndTime } from '../../../ui/dates';
import { Pill } from '../../../ui/Pill';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useServerNow } from '../../common/account';
import { formatLocation, useLocation, useMemberName } from '../../org/directory';
import type { MediaPost } from '../attachment';

interface PostDetailsProps {
  post: MediaPost;
  workspaceName?: string;
  /** Shown below the caption. */
  children?: ReactNode;
}

/** The footer of the viewer. */
export function PostDetails({ post, workspaceName, children }: PostDetailsProps) {
  const senderName = useMemberName(post.senderId);
  const location = useLocation(post.locationId);
  const postedText = formatDayAndTime(post.createdAt, useServerNow());
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <Avatar name={senderName} />
        <View style={styles.names}>
          <Text weight="semibold" numberOfLines={1}>
            {senderName}
          </Text>
          <Text variant="caption" color="onDarkMuted" numberOfLines={1}>
            {workspaceName ? `${postedText} · ${workspaceName}` : postedText}
          </Text>
        </View>
      </View>
      {location && (
        <View style={styles.row}>
          <Pill tone="primary" icon={MapPin} label={formatLocation(location)} />
        </View>
      )}
      {post.caption !== undefined && (
        <Text variant="secondary" numberOfLines={2}>
          {post.caption}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
});
