import Megaphone from 'lucide-react-native/icons/megaphone';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import type { GalleryItem } from '../../api/api.gen';
import { formatTime } from '../../ui/dates';
import { Pill } from '../../ui/Pill';
import { Touchable } from '../../ui/Touchable';
import { formatDuration } from '../media/formats';
import { Thumbnail } from '../media/Thumbnail';
import { useLocation, useMemberName } from '../org/directory';

interface PhotoTileProps {
  item: GalleryItem;
  /** In a grid of one location, the time tells photos apart. */
  labelType: 'location' | 'time';
  onPress: () => void;
}

export function PhotoTile({ item, labelType, onPress }: PhotoTileProps) {
  const location = useLocation(item.locationId);
  const senderName = useMemberName(item.senderId);
  const isVideo = item.attachment.kind === 'video';
  const label = [`${isVideo ? 'Video' : 'Photo'} by ${senderName}`, location?.name, formatTime(item.createdAt)]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <Thumbnail attachment={item.attachment} style={StyleSheet.absoluteFill} />
      <View style={styles.duration}>
        {isVideo && <Pill tone="overlay" icon={Play} label={formatDuration(item.attachment.durationSec ?? 0)} />}
      </View>
      <View style={styles.origin}>
        {location && <Pill tone="overlay" label={labelType === 'time' ? formatTime(item.createdAt) : location.name} />}
        {item.source === 'broadcast' && <Pill tone="overlay" icon={Megaphone} label="Broadcast" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', padding: 5 },
  duration: { flexDirection: 'row', justifyContent: 'flex-end' },
  origin: { flexDirection: 'row' },
});
