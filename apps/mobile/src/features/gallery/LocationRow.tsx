import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Pill } from '../../ui/Pill';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useAppNavigation } from '../common/feature';
import { Thumbnail } from '../media/Thumbnail';
import { CHANNEL_LABELS, useMember } from '../org/directory';
import { formatAge, getFreshness, type OverviewRow } from './overviewRows';

const FRESHNESS_PILLS = {
  today: { tone: 'primary', icon: Clock },
  recent: { tone: 'neutral', icon: Clock },
  stale: { tone: 'warning', icon: TriangleAlert },
} as const;

export function LocationRow({ row, now }: { row: OverviewRow; now: number }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { location, image } = row;
  const sender = useMember(image?.senderId);
  const subtitle = [CHANNEL_LABELS[location.channel], sender?.displayName].filter(Boolean).join(' · ');
  // The location may have photos that this member cannot read.
  const status = image ? formatAge(image.createdAt, now) : 'None shared with you';
  const pictureStyle = [styles.picture, hasLargeText && styles.widePicture];
  return (
    <Touchable
      label={`${location.name}, ${subtitle}, ${status}`}
      feedback="highlight"
      onPress={() => navigation.navigate('LocationPhotos', { locationId: location.id })}
      style={[styles.row, hasLargeText && styles.wrappingRow]}
    >
      {image ? (
        <Thumbnail attachment={image.attachment} style={pictureStyle} />
      ) : (
        <View style={[pictureStyle, styles.noPicture]}>
          <Icon icon={ImageOff} size={24} color="textMuted" />
        </View>
      )}
      <View style={[styles.text, hasLargeText && styles.wideText]}>
        <Text variant="heading" numberOfLines={2}>
          {location.name}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
        <View style={styles.status}>
          <Pill label={status} {...(image && FRESHNESS_PILLS[getFreshness(row, now)])} />
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

export function LocationRowsSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      {[0, 1, 2, 3, 4].map((index) => (
        <View key={index} style={styles.skeletonRow}>
          <SkeletonBlock width="35%" height={90} radius={radii.control} />
          <View style={[styles.text, styles.skeletonLines]}>
            <SkeletonBlock width="60%" height={16} />
            <SkeletonBlock width="80%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
  },
  picture: { width: '35%', aspectRatio: 1.38, borderRadius: radii.control },
  widePicture: { width: '100%', aspectRatio: 2 },
  noPicture: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceVariant },
  text: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.xs, paddingVertical: spacing.md },
  wideText: { minWidth: '80%' },
  status: { flexDirection: 'row', marginTop: 6 },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonLines: { gap: spacing.sm },
}));
