import { View } from 'react-native';

import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import type { AnyAttachment } from '../attachment';
import { formatDuration } from '../formats';
import { PlayButton } from '../playback/PlayButton';
import { SeekBar } from '../playback/SeekBar';
import { usePlayback } from '../playback/usePlayback';
import { resampleLevels } from './waveform';
import { WaveformBars } from './WaveformBars';

const BAR_COUNT = 28;

interface VoicePlayerProps {
  attachment: AnyAttachment;
  /** Fills a row of controls instead of taking the width of a message. */
  isFullWidth?: boolean;
  onLongPress?: () => void;
}

export function VoicePlayer({ attachment, isFullWidth, onLongPress }: VoicePlayerProps) {
  const styles = useStyles();
  const { state, positionSec, togglePlayback, seekTo } = usePlayback(attachment);
  const { durationSec = 1, waveform = [] } = attachment;
  const levels = resampleLevels(waveform, BAR_COUNT).map((percent) => percent / 100);
  return (
    <View style={[styles.capsule, isFullWidth ? styles.fullWidth : styles.messageWidth]}>
      <PlayButton
        state={state}
        subject="voice note"
        color="onPrimary"
        surface="primary"
        onPress={togglePlayback}
        onLongPress={onLongPress}
      />
      {state === 'failed' ? (
        <Text role="alert" variant="caption" color="danger" maxFontSizeMultiplier={1.3} style={styles.fullWidth}>
          Couldn't load. Check your connection.
        </Text>
      ) : (
        <>
          <SeekBar
            positionSec={positionSec}
            durationSec={durationSec}
            onSeek={seekTo}
            onLongPress={onLongPress}
            renderTrack={(playedFraction) => <WaveformBars levels={levels} highlightedFraction={playedFraction} />}
          />
          <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3} style={styles.time}>
            {formatDuration(state ? positionSec : durationSec)}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  capsule: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.xs,
    paddingRight: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fullWidth: { flex: 1 },
  messageWidth: { width: 250, maxWidth: '100%', paddingLeft: 6, paddingVertical: 2 },
  time: { fontVariant: ['tabular-nums'] },
}));
