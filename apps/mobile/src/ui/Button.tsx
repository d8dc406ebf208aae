import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, sizes, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

const VARIANTS = {
  primary: { text: 'onPrimary', surface: 'primary' },
  secondary: { text: 'text', surface: 'surfaceVariant' },
  danger: { text: 'danger', surface: 'dangerSurface' },
  text: { text: 'primary', surface: 'transparent' },
} satisfies Record<string, { text: ColorName; surface: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, disabled, isBusy }: ButtonProps) {
  const colors = useColors();
  const { text, surface } = VARIANTS[variant];
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, hasLargeText && styles.narrowPadding, { backgroundColor: colors[surface] }]}
    >
      {isBusy ? <ActivityIndicator color={colors[text]} /> : icon && !hasLargeText && <Icon icon={icon} color={text} />}
      <Text weight="semibold" color={text} align="center" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  narrowPadding: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
