import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../../ui/BottomBar';
import type { LucideIcon } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { spacing, type Tone } from '../../../ui/tokens';

interface OutcomeBarProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** Takes the position of the primary button once its action is queued or done. */
export function OutcomeBar({ icon, tone, title, detail, children }: OutcomeBarProps) {
  return (
    <BottomBar style={styles.bar}>
      <IconTile icon={icon} tone={tone} />
      <View aria-live="polite" style={styles.text}>
        <Text weight="semibold">{title}</Text>
        {detail !== undefined && (
          <Text variant="secondary" color="textMuted">
            {detail}
          </Text>
        )}
        {children}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
