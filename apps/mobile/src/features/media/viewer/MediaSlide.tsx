import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../ui/Pill';
import { hasThumbnail, isLocalAttachment, type AnyAttachment } from '../attachment';
import { AttachmentImage } from '../AttachmentImage';
import { PlayBadge } from '../playback/PlayBadge';
import { usePlayback } from '../playback/usePlayback';

interface MediaSlideProps {
  attachment: AnyAttachment;
  /** Only the slide on screen loads its original, which spares a weak connection and an old phone's memory. */
  isActive: boolean;
}

/** A photo or video that fills its parent. The thumbnail shows until the original covers it. */
export function MediaSlide({ attachment, isActive }: MediaSlideProps) {
  const { state, Surface } = usePlayback(attachment);
  const isPhoto = attachment.kind === 'image';
  const fallback = (
    <View>
      <Pill label="Couldn't load the full size" tone="overlay" />
    </View>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={isPhoto ? 'Full-screen photo' : 'Full-screen video'}
      aria-hidden={!isActive}
      style={styles.slide}
    >
      {hasThumbnail(attachment) && (
        <AttachmentImage attachment={attachment} rendition="thumbnail" contentFit="contain" />
      )}
      {isPhoto && isActive && !isLocalAttachment(attachment) && (
        <AttachmentImage attachment={attachment} rendition="original" contentFit="contain" fallback={fallback} />
      )}
      {Surface && <Surface />}
      {!isPhoto && state === undefined && <PlayBadge size={72} />}
    </View>
  );
}

const styles = StyleSheet.create({ slide: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
