import { View } from 'react-native';

import { Text } from './Text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ label, description, value, disabled, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text weight="medium">{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
