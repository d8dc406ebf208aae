import { View } from 'react-native';

import { formatDay } from '../../ui/dates';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useServerNow } from '../common/account';
import type { Row } from './rows';

function DayLabel({ instant }: { instant: string }) {
  return (
    <Text role="heading" variant="caption" weight="semibold" color="textMuted" maxFontSizeMultiplier={1.5}>
      {formatDay(instant, useServerNow())}
    </Text>
  );
}

/** The line above the first message of a day, the first unread message, or a message that is both. */
export function Separator({ row: { isFirstOfDay, isFirstUnread, createdAt } }: { row: Row }) {
  const styles = useStyles();
  const line = <View style={[styles.line, isFirstUnread && styles.unreadLine]} />;
  return (
    <View style={styles.separator}>
      {isFirstOfDay && line}
      {isFirstOfDay && <DayLabel instant={createdAt} />}
      <View style={styles.end}>
        {line}
        {isFirstUnread && (
          <Text
            role="heading"
            aria-label="New messages"
            variant="caption"
            weight="bold"
            color="danger"
            maxFontSizeMultiplier={1.5}
          >
            New
          </Text>
        )}
      </View>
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
  end: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  unreadLine: { backgroundColor: colors.danger },
}));
