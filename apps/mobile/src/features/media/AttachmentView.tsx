import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../common/feature';
import type { AnyAttachment } from './attachment';
import { Thumbnail } from './Thumbnail';

const MAX_WIDTH = 270;
const MAX_HEIGHT = 300;

interface AttachmentViewProps {
  attachment: AnyAttachment;
  /** The attachments that the viewer swipes through. Only this one when absent. */
  siblings?: AnyAttachment[];
  /** A Pill for the bottom left corner of a photo or video. */
  overlay?: ReactNode;
  onLongPress?: () => void;
}

/** An attachment inside a message, comment or detail screen. Its space is reserved before it loads. */
export function AttachmentView({ attachment, siblings = [attachment], overlay, onLongPress }: AttachmentViewProps) {
  const navigation = useAppNavigation();
  const aspectRatio = Math.min(Math.max((attachment.width ?? 4) / (attachment.height ?? 3), 0.5), 2.5);
  return (
    <Touchable
      label="Photo"
      onPress={() => navigation.navigate('Viewer', { attachments: siblings, initialId: attachment.id })}
      onLongPress={onLongPress}
      style={[styles.photo, { width: Math.min(MAX_WIDTH, MAX_HEIGHT * aspectRatio) }]}
    >
      <Thumbnail attachment={attachment} style={[styles.thumbnail, { aspectRatio }]} />
      <View style={styles.overlay}>{overlay}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { maxWidth: '100%' },
  thumbnail: { borderRadius: radii.control },
  overlay: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm, flexDirection: 'row' },
});
