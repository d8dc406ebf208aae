import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Pill } from '../../ui/Pill';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../common/feature';
import { getAspectRatio, isPhotoOrVideo, type AnyAttachment, type ViewerAttachment } from './attachment';
import { FileCard } from './FileCard';
import { formatDuration } from './formats';
import { PlayBadge } from './playback/PlayBadge';
import { Thumbnail } from './Thumbnail';
import { VoicePlayer } from './voice/VoicePlayer';

const MAX_WIDTH = 270;
const MAX_HEIGHT = 300;

interface AttachmentViewProps {
  attachment: AnyAttachment;
  /** The attachments that the viewer swipes through. Only this one when absent. */
  siblings?: AnyAttachment[];
  /** Replaces `siblings` where they change often, as in a chat. It is called on a press. */
  getSiblings?: () => ViewerAttachment[];
  /** A Pill for the bottom left corner of a photo or video. */
  overlay?: ReactNode;
  /** Replaces the size of a photo or video. An `aspectRatio` crops it. */
  pictureSize?: { width: DimensionValue; aspectRatio?: number };
  onLongPress?: () => void;
}

/** An attachment inside a message, comment or detail screen. Its space is reserved before it loads. */
export function AttachmentView(props: AttachmentViewProps) {
  const { attachment, onLongPress } = props;
  if (attachment.kind === 'voice') return <VoicePlayer attachment={attachment} onLongPress={onLongPress} />;
  if (attachment.kind === 'file') return <FileCard attachment={attachment} onLongPress={onLongPress} />;
  return <PictureView {...props} />;
}

function PictureView({
  attachment,
  siblings = [attachment],
  getSiblings = () => siblings,
  overlay,
  pictureSize,
  onLongPress,
}: AttachmentViewProps) {
  const navigation = useAppNavigation();
  const aspectRatio = pictureSize?.aspectRatio ?? Math.min(Math.max(getAspectRatio(attachment), 0.5), 2.5);
  const duration = attachment.kind === 'video' ? formatDuration(attachment.durationSec ?? 0) : undefined;
  return (
    <Touchable
      role="button"
      label={duration ? `Video, ${duration}` : 'Photo'}
      onPress={() =>
        navigation.navigate('Viewer', { attachments: getSiblings().filter(isPhotoOrVideo), initialId: attachment.id })
      }
      onLongPress={onLongPress}
      style={[styles.picture, { width: pictureSize?.width ?? Math.min(MAX_WIDTH, MAX_HEIGHT * aspectRatio) }]}
    >
      <Thumbnail attachment={attachment} style={[styles.thumbnail, { aspectRatio }]} />
      {duration && <PlayBadge size={52} />}
      {duration && (
        <View style={styles.duration}>
          <Pill label={duration} tone="overlay" />
        </View>
      )}
      <View style={styles.overlay}>{overlay}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { maxWidth: '100%' },
  thumbnail: { borderRadius: radii.control },
  duration: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  overlay: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm, flexDirection: 'row' },
});
