import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, sizes, spacing, typography } from './tokens';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, isOptional, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold">
        {label}
        {isOptional && (
          <Text variant="secondary" color="textMuted">
            {' optional'}
          </Text>
        )}
      </Text>
      {children}
      <ErrorText text={error} />
      {!error && hint !== undefined && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** An error can share the room above the keyboard with a field and a button. */
const MAX_ERROR_FONT_SCALE = 1.5;

/** Renders nothing without `text`. */
export function ErrorText({ text }: { text?: string }) {
  const lineHeight = typography.secondary.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_ERROR_FONT_SCALE);
  useEffect(() => {
    // Only Android has live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <View style={[styles.errorIcon, { height: lineHeight }]}>
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="secondary" color="danger" maxFontSizeMultiplier={MAX_ERROR_FONT_SCALE} style={styles.errorText}>
        {text}
      </Text>
    </View>
  );
}

/** The outline that text fields and select fields share. */
export const useInputBoxStyles = createStyles((colors) => ({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { justifyContent: 'center' },
  errorText: { flex: 1 },
});
