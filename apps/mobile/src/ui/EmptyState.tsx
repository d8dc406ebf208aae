import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LucideIcon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { spacing, type Tone } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
  /** The buttons of the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, text, children }: EmptyStateProps) {
  const paddingBottom = spacing.xl + useSafeAreaInsets().bottom;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="header" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.text}>
        {text}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: 32, paddingTop: 64 },
  title: { alignSelf: 'stretch', marginTop: spacing.md },
  text: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: spacing.lg },
});
