import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { createStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';

/** Marks the poster that it covers as a video. */
export function PlayBadge({ size }: { size: number }) {
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <View style={[styles.circle, { width: size, height: size }]}>
        <Icon icon={Play} size={size * 0.45} color="onDark" />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.scrim },
}));
