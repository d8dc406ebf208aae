import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../ui/Logo';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** The logo, title and sentence that open each screen before Home. */
export function Intro({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.intro}>
      <Logo size={56} />
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.sm },
  title: { marginTop: spacing.md },
});
