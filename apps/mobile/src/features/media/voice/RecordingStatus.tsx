import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { radii, sizes, spacing } from '../../../ui/tokens';
import { formatDuration } from '../formats';
import { MAX_VOICE_DURATION_SEC } from '../limits';
import type { VoiceMeter } from './VoiceSession';
import { WaveformBars } from './WaveformBars';

const WARNING_SEC = 15;
const BAR_COUNT = 48;
const BAR_PITCH = 5;

interface RecordingStatusProps {
  meter: VoiceMeter;
  /** While the finger is down, a hint takes most of the room of the level meter. */
  isHeld: boolean;
}

export function RecordingStatus({ meter, isHeld }: RecordingStatusProps) {
  const styles = useStyles();
  const durationSec = meter.durationMs / 1000;
  const levels = [...Array<number>(BAR_COUNT).fill(0), ...meter.levels.slice(-BAR_COUNT)].slice(-BAR_COUNT);
  return (
    <View style={styles.capsule}>
      <View style={styles.dot} />
      <Text
        role="timer"
        weight="semibold"
        color={durationSec > MAX_VOICE_DURATION_SEC - WARNING_SEC ? 'danger' : 'text'}
        maxFontSizeMultiplier={1.3}
        style={styles.timer}
      >
        {formatDuration(durationSec)}
      </Text>
      <View style={styles.meter}>
        <View style={styles.bars}>
          <WaveformBars levels={levels} highlightedFraction={1} />
        </View>
      </View>
      {isHeld && (
        <View style={styles.hint}>
          <Icon icon={ChevronLeft} size={16} color="textMuted" />
          <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.2}>
            Slide to cancel
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  capsule: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.badge },
  timer: { fontVariant: ['tabular-nums'] },
  // The oldest bars are clipped on a narrow phone.
  meter: { flex: 1, alignItems: 'flex-end', overflow: 'hidden' },
  bars: { width: BAR_COUNT * BAR_PITCH },
  hint: { flexDirection: 'row', alignItems: 'center' },
}));
