import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomBar } from './BottomBar';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { sizes, spacing } from './tokens';

/** Takes the position of a composer and says why. `children` is the button that brings the composer back. */
export function ComposerNotice({ icon, text, children }: { icon: LucideIcon; text: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <BottomBar style={styles.bar}>
      <View style={styles.row}>
        <Icon icon={icon} color="textMuted" />
        <Text variant="secondary" color="textMuted" style={styles.text}>
          {text}
        </Text>
      </View>
      {children}
    </BottomBar>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.surfaceVariant },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
