import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, color = 'textMuted', action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="secondary"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.6}
        style={styles.title}
      >
        {title}
      </Text>
      {action && (
        <Touchable hitSlop={spacing.md} onPress={action.onPress}>
          <Text variant="secondary" weight="semibold" color="primary" maxFontSizeMultiplier={1.6}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
});
