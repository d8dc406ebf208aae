import { View } from 'react-native';

import type { CameraMode } from '../../../device/camera';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const MODES = [
  { value: 'photo', label: 'Photo' },
  { value: 'video', label: 'Video' },
] as const;

export function ModeSwitch({ mode, onChange }: { mode: CameraMode; onChange: (mode: CameraMode) => void }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.row}>
      {MODES.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === mode}
          hitSlop={6}
          onPress={() => onChange(value)}
          style={[styles.tab, value === mode && styles.selectedTab]}
        >
          <Text
            variant="secondary"
            weight="semibold"
            color={value === mode ? 'onDark' : 'onDarkMuted'}
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  tab: { paddingHorizontal: spacing.lg, paddingVertical: 6, borderRadius: radii.pill },
  selectedTab: { backgroundColor: colors.onDarkSurface },
}));
