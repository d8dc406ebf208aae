import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalAttachment } from '../../../sync/outboxSlice';
import { Button } from '../../../ui/Button';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { usePlaybackController, usePlaybackControls } from '../playback/usePlayback';
import { VideoControls } from '../playback/VideoControls';
import { MediaSlide } from '../viewer/MediaSlide';

interface CaptureReviewProps {
  attachment: LocalAttachment;
  onRetake: () => void;
  onAccept: () => void;
}

export function CaptureReview({ attachment, onRetake, onAccept }: CaptureReviewProps) {
  const isVideo = attachment.kind === 'video';
  const controller = usePlaybackController();
  const { togglePlayback } = usePlaybackControls(attachment);
  useEffect(() => () => controller.stop(), [controller]);
  const slide = <MediaSlide attachment={attachment} isActive />;
  return (
    <>
      {isVideo ? (
        <Touchable role="button" label="Recorded video" onPress={togglePlayback} style={styles.stage}>
          {slide}
        </Touchable>
      ) : (
        slide
      )}
      {isVideo && <VideoControls attachment={attachment} />}
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button label="Retake" variant="secondary" onPress={onRetake} />
        </View>
        <View style={styles.action}>
          <Button label={isVideo ? 'Use video' : 'Use photo'} onPress={onAccept} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  action: { flex: 1 },
});
