import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';

import { Icon, type LucideIcon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { MAX_ATTACHMENT_COUNT, type AnyAttachment } from './attachment';
import { PlayBadge } from './playback/PlayBadge';
import { Thumbnail } from './Thumbnail';

const TILE_SIZE = 80;

interface AttachmentStripProps {
  attachments: AnyAttachment[];
  onRemove: (attachmentId: string) => void;
  /** Adds a dashed tile at the end, until the limit is reached. */
  addAction?: { label: string; icon?: LucideIcon; onPress: () => void };
}

/** The attachments of something that is being written. */
export function AttachmentStrip({ attachments, onRemove, addAction }: AttachmentStripProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {attachments.map((attachment) => (
        <View key={attachment.id}>
          <Thumbnail attachment={attachment} style={[styles.tile, attachment.kind === 'file' && styles.fileTile]} />
          {attachment.kind === 'video' && <PlayBadge size={28} />}
          {attachment.kind === 'file' && (
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={1.2}
              style={styles.fileName}
            >
              {attachment.fileName}
            </Text>
          )}
          <Touchable
            role="button"
            label={`Remove ${attachment.fileName}`}
            hitSlop={10}
            onPress={() => onRemove(attachment.id)}
            style={styles.remove}
          >
            <Icon icon={X} size={14} color="onDark" />
          </Touchable>
        </View>
      ))}
      {addAction && attachments.length < MAX_ATTACHMENT_COUNT && (
        <Touchable role="button" onPress={addAction.onPress} style={[styles.tile, styles.add]}>
          <Icon icon={addAction.icon ?? Camera} size={22} color="textMuted" />
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
            {addAction.label}
          </Text>
        </Touchable>
      )}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { gap: spacing.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.control },
  fileTile: { width: TILE_SIZE * 1.6, paddingBottom: spacing.lg },
  fileName: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  remove: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
