import { StyleSheet, View } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, spacing, tones, type Tone } from './tokens';

interface PillProps {
  label: string;
  /** `overlay` is for a pill on a photo. */
  tone?: Tone | 'overlay';
  icon?: LucideIcon;
}

/** A status label. It fills the width of a column, so put it in a row or align it. */
export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { text, surface } = tone === 'overlay' ? ({ text: 'onDark', surface: 'scrim' } as const) : tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[surface] }]}>
      {icon && <Icon icon={icon} size={13} color={text} />}
      <Text
        variant="caption"
        weight="semibold"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
