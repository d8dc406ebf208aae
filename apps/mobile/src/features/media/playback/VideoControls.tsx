import { View } from 'react-native';

import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import type { AnyAttachment } from '../attachment';
import { formatDuration } from '../formats';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';
import { usePlayback } from './usePlayback';

/** The controls of a video, on a dark surface. */
export function VideoControls({ attachment }: { attachment: AnyAttachment }) {
  const styles = useStyles();
  const { state, positionSec, togglePlayback, seekTo } = usePlayback(attachment);
  const { durationSec = 1 } = attachment;
  const renderTrack = (playedFraction: number) => (
    <View style={styles.track}>
      <View style={[styles.playedPart, { width: `${playedFraction * 100}%` }]} />
      <View style={styles.thumb} />
    </View>
  );
  return (
    <View style={styles.row}>
      <PlayButton state={state} subject="video" color="onDark" surface="onDarkSurface" onPress={togglePlayback} />
      {state === 'failed' ? (
        <Text role="alert" variant="secondary" color="onDark" maxFontSizeMultiplier={1.3} style={styles.error}>
          Couldn't play. Check your connection.
        </Text>
      ) : (
        <>
          <SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={seekTo} renderTrack={renderTrack} />
          <Text variant="caption" color="onDark" maxFontSizeMultiplier={1.3} style={styles.time}>
            {formatDuration(positionSec)} / {formatDuration(durationSec)}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg },
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkSurface,
  },
  playedPart: { height: 4, borderRadius: radii.pill, backgroundColor: colors.onDark },
  thumb: { width: 12, height: 12, marginLeft: -6, borderRadius: radii.pill, backgroundColor: colors.onDark },
  error: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
