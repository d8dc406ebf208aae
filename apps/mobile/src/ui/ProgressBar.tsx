import { View } from 'react-native';

import { createStyles } from './theme';
import { radii } from './tokens';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
