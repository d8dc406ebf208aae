import { StyleSheet, View } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, sizes, spacing, tones, type Tone } from './tokens';
import { Touchable } from './Touchable';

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
  const content = (
    <>
      <Icon icon={icon} size={18} color={color} />
      <Text variant="secondary" weight="medium" color={color} aria-live="polite" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Text variant="secondary" weight="bold" color={color}>
          {action.label}
        </Text>
      )}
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
  text: { flex: 1 },
});
