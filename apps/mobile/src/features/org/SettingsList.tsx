import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type LucideIcon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

/** The scrolling body of a screen of SettingsRows. */
export function SettingsList({ children }: { children: ReactNode }) {
  const paddingBottom = spacing.xl + useSafeAreaInsets().bottom;
  return <ScrollView contentContainerStyle={[styles.list, { paddingBottom }]}>{children}</ScrollView>;
}

/** Aligns a card or a control with the rows. */
export function SettingsInset({ children }: { children: ReactNode }) {
  return <View style={styles.inset}>{children}</View>;
}

interface SettingsRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'disabled' | 'onPress'> {
  icon: LucideIcon;
  /** A `link` opens a screen or a picker, and the others act at once or after a confirmation. */
  kind?: 'link' | 'action' | 'destructive';
  isBusy?: boolean;
}

export function SettingsRow({ icon, kind = 'link', isBusy, ...props }: SettingsRowProps) {
  const { textMuted } = useColors();
  const isDestructive = kind === 'destructive';
  const chevron = kind === 'link' && <Icon icon={ChevronRight} size={18} color="textMuted" />;
  return (
    <ListRow
      {...props}
      aria-busy={isBusy}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<IconTile icon={icon} size={36} tone={isDestructive ? 'danger' : 'neutral'} />}
      trailing={isBusy ? <ActivityIndicator color={textMuted} /> : chevron}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  inset: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
