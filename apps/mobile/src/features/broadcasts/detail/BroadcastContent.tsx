import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Broadcast } from '../../../api/api.gen';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { LinkedText } from '../../common/LinkedText';
import { isPhotoOrVideo } from '../../media/attachment';
import { AttachmentView } from '../../media/AttachmentView';
import { RequestLink } from '../../photoRequests/RequestLink';

const FULL_WIDTH = { width: '100%' } as const;
const COMPACT_TILE = { width: 96, aspectRatio: 4 / 3 };

interface BroadcastContentProps {
  broadcast: Pick<Broadcast, 'title' | 'body' | 'attachments' | 'photoRequestId'>;
  /** Goes under the title. */
  byline?: ReactNode;
  /** Shows photos and videos as small tiles, which leaves room for what follows. */
  isCompact?: boolean;
}

/** What the sender wrote and attached. */
export function BroadcastContent({
  broadcast: { title, body, attachments, photoRequestId },
  byline,
  isCompact,
}: BroadcastContentProps) {
  const pictures = attachments.filter(isPhotoOrVideo);
  const files = attachments.filter((attachment) => !pictures.includes(attachment));
  return (
    <View style={styles.content}>
      <Text role="heading" variant="title" selectable>
        {title}
      </Text>
      {byline}
      {body !== '' && <LinkedText text={body} />}
      {photoRequestId !== undefined && <RequestLink photoRequestId={photoRequestId} />}
      {pictures.length > 0 && (
        <View style={styles.pictures}>
          {pictures.map((picture) => (
            <AttachmentView
              key={picture.id}
              attachment={picture}
              siblings={pictures}
              pictureSize={isCompact ? COMPACT_TILE : FULL_WIDTH}
            />
          ))}
        </View>
      )}
      {files.map((file) => (
        <AttachmentView key={file.id} attachment={file} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  pictures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
