import { View } from 'react-native';

import { Text } from './Text';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const widthStyle = hasLargeText || options.length > 2 ? styles.fitted : styles.equal;
  return (
    <View role="tablist" style={[styles.track, hasLargeText && styles.wrappingTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, widthStyle, isSelected && styles.selected]}
          >
            <Text
              variant="secondary"
              weight="semibold"
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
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
  wrappingTrack: { flexWrap: 'wrap' },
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
