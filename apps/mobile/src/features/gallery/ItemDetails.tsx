import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { StyleSheet, View } from 'react-native';

import type { GalleryItem } from '../../api/api.gen';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { formatDayAndTime } from '../../ui/dates';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useServerNow } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { formatLocation, useLocation, useMemberName } from '../org/directory';
import { useWorkspaces } from '../workspaces/useWorkspaces';

function SourceButton({
  item: { source, sourceId, topicId = '', sequence, photoRequestId = '' },
}: {
  item: GalleryItem;
}) {
  const navigation = useAppNavigation();
  switch (source) {
    case 'message':
      return (
        <Button
          label="Show in chat"
          icon={MessageSquare}
          variant="secondary"
          onPress={() => navigation.push('Chat', { topicId, sequence })}
        />
      );
    case 'photo_request':
      return (
        <Button
          label="Open photo request"
          icon={Camera}
          variant="secondary"
          onPress={() => navigation.push('PhotoRequest', { photoRequestId })}
        />
      );
    case 'broadcast':
      return (
        <Button
          label="Open broadcast"
          icon={Megaphone}
          variant="secondary"
          onPress={() => navigation.push('BroadcastDetail', { broadcastId: sourceId })}
        />
      );
  }
}

/** Who posted an item, where and when, with the way to its source. */
export function ItemDetails({ item }: { item: GalleryItem }) {
  const senderName = useMemberName(item.senderId);
  const location = useLocation(item.locationId);
  const workspace = useWorkspaces().find(({ id }) => id === item.workspaceId);
  const postedText = formatDayAndTime(item.createdAt, useServerNow());
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <Avatar name={senderName} />
        <View style={styles.names}>
          <Text weight="semibold" numberOfLines={1}>
            {senderName}
          </Text>
          <Text variant="caption" color="onDarkMuted" numberOfLines={1}>
            {workspace ? `${postedText} · ${workspace.name}` : postedText}
          </Text>
        </View>
      </View>
      {location && (
        <View style={styles.row}>
          <Pill tone="primary" icon={MapPin} label={formatLocation(location)} />
        </View>
      )}
      {item.caption !== undefined && (
        <Text variant="secondary" numberOfLines={2}>
          {item.caption}
        </Text>
      )}
      <SourceButton item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
});
