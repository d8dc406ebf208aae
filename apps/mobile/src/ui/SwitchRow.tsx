import { View } from 'react-native';

import { Text } from './Text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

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
  const hasLargeText = useHasLargeText();
  const descriptionText = description !== undefined && (
    <Text variant="secondary" color="textMuted" style={styles.description}>
      {description}
    </Text>
  );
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
        {!hasLargeText && descriptionText}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
      {hasLargeText && descriptionText}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flex: 1 },
  description: { width: '100%' },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
