import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../sync/hooks';
import { findOperation } from '../../sync/outbox';
import type { OutboxItem } from '../../sync/outboxSlice';
import { formatDayAndTime } from '../../ui/dates';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useServerNow } from '../common/account';
import { useFeatures } from '../common/feature';
import { OutboxStatus, useOutboxItemMenu } from '../common/OutboxStatus';
import { Thumbnail } from '../media/Thumbnail';

const TILE_SIZE = 44;

export function OutboxRow({ item }: { item: OutboxItem }) {
  const showItemMenu = useOutboxItemMenu();
  const operation = findOperation(useFeatures(), item);
  const { title, text } = operation.describe(item);
  const destination = useAppSelector((state) => operation.selectDestination?.(state, item.payload));
  const queuedTime = formatDayAndTime(item.createdAt, useServerNow());
  const [attachment] = item.attachments;
  const detail = text ?? (attachment?.kind === 'file' ? attachment.fileName : undefined);
  return (
    <View style={styles.row}>
      {attachment ? (
        <Thumbnail attachment={attachment} style={styles.thumbnail} />
      ) : (
        <IconTile icon={Send} tone={item.failureCode ? 'danger' : 'neutral'} />
      )}
      <View style={styles.content}>
        <Text weight="medium" numberOfLines={2}>
          {destination ? `${title} in ${destination}` : title}
        </Text>
        {!!detail && (
          <Text variant="secondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {queuedTime}
        </Text>
        <OutboxStatus item={item} />
      </View>
      <IconButton icon={Ellipsis} label={`Options: ${title}`} color="textMuted" onPress={() => showItemMenu(item)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: 10,
  },
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.control },
  content: { flex: 1, gap: 2 },
});
