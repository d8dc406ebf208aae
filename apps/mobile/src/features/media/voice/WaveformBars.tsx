import { StyleSheet, View } from 'react-native';

import { useColors } from '../../../ui/theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

interface WaveformBarsProps {
  /** From 0 to 1. */
  levels: number[];
  highlightedFraction: number;
}

export function WaveformBars({ levels, highlightedFraction }: WaveformBarsProps) {
  const colors = useColors();
  return (
    <View style={styles.bars}>
      {levels.map((level, index) => {
        const height = MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
        const backgroundColor = index < highlightedFraction * levels.length ? colors.primary : colors.inputBorder;
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 1 },
  bar: { flex: 1, maxWidth: 3, borderRadius: 2 },
});
