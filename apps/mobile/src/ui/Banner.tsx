import { StyleSheet, View } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, sizes, spacing, tones, type Tone } from './tokens';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  text: string;
  /** Makes the whole banner pressable. */
  action?: { label: string; onPress: () => unknown };
  /** A rounded banner sits inside content, and a plain one spans the screen under the header. */
  isRounded?: boolean;
}

export function Banner({ tone, icon, text, action, isRounded }: BannerProps) {
  const color = tones[tone].text;
  const style = [styles.banner, isRounded && styles.rounded, { backgroundColor: useColors()[tones[tone].surface] }];
  const isStacked = useHasLargeText() && isRounded;
  // A plain banner does not scroll away, so it must leave room for the content.
  const maxFontScale = isRounded ? 2 : 1.3;
  const content = (
    <>
      <Icon icon={icon} size={18} color={color} />
      <View style={[styles.labels, !isStacked && styles.inlineLabels]}>
        <Text
          variant="secondary"
          weight="medium"
          color={color}
          aria-live="polite"
          maxFontSizeMultiplier={maxFontScale}
          style={!isStacked && styles.inlineText}
        >
          {text}
        </Text>
        {action && (
          <Text variant="secondary" weight="bold" color={color} maxFontSizeMultiplier={maxFontScale}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  );
  if (!action) return <View style={style}>{content}</View>;
  return (
    <Touchable hitSlop={spacing.xs} onPress={() => action.onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rounded: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.control },
  labels: { flex: 1, columnGap: spacing.sm },
  inlineLabels: { flexDirection: 'row', alignItems: 'center' },
  inlineText: { flex: 1 },
});
