import Paperclip from 'lucide-react-native/icons/paperclip';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../ui/Pill';
import { pluralize } from '../../../ui/strings';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/tokens';
import type { AnyAttachment } from '../../media/attachment';
import { Thumbnail } from '../../media/Thumbnail';

const MAX_THUMBNAIL_COUNT = 2;

interface CardContentProps {
  title: string;
  body: string;
  attachments: AnyAttachment[];
  isEmphasized?: boolean;
}

function AttachmentPreviews({ attachments }: { attachments: AnyAttachment[] }) {
  const photos = attachments.filter(({ kind }) => kind === 'image').slice(0, MAX_THUMBNAIL_COUNT);
  const hiddenCount = attachments.length - photos.length;
  if (photos.length === 0) {
    const label =
      attachments.length === 1 && attachments[0]?.kind === 'file'
        ? attachments[0].fileName
        : pluralize(hiddenCount, 'attachment');
    return (
      <View style={styles.previews}>
        <Pill icon={Paperclip} label={label} />
      </View>
    );
  }
  return (
    <View accessibilityLabel={pluralize(attachments.length, 'attachment')} style={styles.previews}>
      {photos.map((photo) => (
        <Thumbnail
          key={photo.id}
          attachment={photo}
          style={[styles.thumbnail, photos.length === 1 && styles.wideThumbnail]}
        />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.hiddenCount}>
          <Pill tone="overlay" icon={Paperclip} label={`+${hiddenCount}`} />
        </View>
      )}
    </View>
  );
}

export function CardContent({ title, body, attachments, isEmphasized }: CardContentProps) {
  return (
    <>
      <View style={styles.text}>
        <Text variant="heading" weight={isEmphasized ? 'bold' : 'semibold'} numberOfLines={3}>
          {title}
        </Text>
        {body !== '' && (
          <Text variant="secondary" color={isEmphasized ? 'text' : 'textMuted'} numberOfLines={2}>
            {body}
          </Text>
        )}
      </View>
      {attachments.length > 0 && <AttachmentPreviews attachments={attachments} />}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  previews: { flexDirection: 'row', gap: 6 },
  thumbnail: { flex: 1, aspectRatio: 1.6, borderRadius: radii.control },
  wideThumbnail: { aspectRatio: 2.2 },
  hiddenCount: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
