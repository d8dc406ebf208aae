import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useColors } from './theme';
import { radii } from './tokens';

export function formatCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Renders nothing for zero. `isAlert` is the red of the tab bar. */
export function CountBadge({ count, isAlert = false }: { count: number; isAlert?: boolean }) {
  const backgroundColor = useColors()[isAlert ? 'badge' : 'primary'];
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="caption" weight="bold" color={isAlert ? 'onDark' : 'onPrimary'} maxFontSizeMultiplier={1.3}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
