import { View } from 'react-native';

import { formatDay } from '../../ui/dates';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useServerNow } from '../common/account';

export function DaySeparator({ instant }: { instant: string }) {
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <Text role="heading" variant="caption" weight="semibold" color="textMuted">
        {formatDay(instant, useServerNow())}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

export function UnreadSeparator() {
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <View style={[styles.line, styles.unreadLine]} />
      <Text role="heading" aria-label="New messages" variant="caption" weight="bold" color="danger">
        New
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 2,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  unreadLine: { backgroundColor: colors.danger },
}));
