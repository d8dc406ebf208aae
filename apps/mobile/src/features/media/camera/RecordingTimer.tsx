import { useEffect, useState } from 'react';

import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { formatDuration } from '../formats';
import { MAX_VIDEO_DURATION_SEC } from '../limits';

/** Counts from the moment that it mounts. */
export function RecordingTimer() {
  const styles = useStyles();
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    const startedAtMs = Date.now();
    const timer = setInterval(
      () => setElapsedSec(Math.min(Math.floor((Date.now() - startedAtMs) / 1000), MAX_VIDEO_DURATION_SEC)),
      250,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <Text
      role="timer"
      variant="secondary"
      weight="semibold"
      color="onDark"
      maxFontSizeMultiplier={1.4}
      style={styles.timer}
    >
      {formatDuration(elapsedSec)} / {formatDuration(MAX_VIDEO_DURATION_SEC)}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  timer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.badge,
    fontVariant: ['tabular-nums'],
  },
}));
