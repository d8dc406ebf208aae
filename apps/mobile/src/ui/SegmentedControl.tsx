import { View } from 'react-native';

import { Text } from './Text';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length > 2 ? styles.fitted : styles.equal, isSelected && styles.selected]}
          >
            <Text variant="secondary" weight="semibold" color={isSelected ? 'text' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.control, backgroundColor: colors.surfaceVariant },
  equal: { flex: 1 },
  // Equal thirds of a phone are too narrow for a label of two words.
  fitted: { flexGrow: 1, flexShrink: 1 },
  segment: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px #00000024' },
}));
