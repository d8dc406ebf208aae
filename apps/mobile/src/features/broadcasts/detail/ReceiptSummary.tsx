import { StyleSheet, View } from 'react-native';

import type { Broadcast, BroadcastStats } from '../../../api/api.gen';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { spacing, type ColorName } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { getProgress } from '../progress';

export function Total({ count, label, color }: { count: number; label: string; color?: ColorName }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${count.toLocaleString()} ${label.toLowerCase()}`}
      style={useHasLargeText() ? styles.wideTotal : styles.total}
    >
      <Text variant="display" color={color} maxFontSizeMultiplier={1.3} style={styles.count}>
        {count.toLocaleString()}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

export function ReceiptSummary({ broadcast, stats }: { broadcast: Broadcast; stats: BroadcastStats }) {
  const { fraction, label } = getProgress(broadcast, stats);
  return (
    <Card isFilled>
      <View style={styles.totals}>
        {broadcast.isDirective && <Total count={stats.acknowledgedCount} label="Acknowledged" color="primary" />}
        <Total count={stats.readCount} label="Read" color={broadcast.isDirective ? 'text' : 'primary'} />
        <Total count={stats.pendingCount} label="Pending" color={stats.pendingCount > 0 ? 'warning' : 'textMuted'} />
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginBottom: spacing.xs },
  count: { fontVariant: ['tabular-nums'] },
  total: { flexGrow: 1 },
  wideTotal: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
