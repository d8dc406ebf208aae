import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { BottomBar } from '../../ui/BottomBar';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

/** Takes the position of a composer or a submit button once the trial has ended. */
export function UpgradeNotice() {
  const styles = useStyles();
  return (
    <BottomBar style={styles.bar}>
      <View style={styles.row}>
        <IconTile icon={Lock} tone="warning" />
        <View style={styles.text}>
          <Text weight="semibold">Your free trial has ended</Text>
          <Text variant="secondary" color="textMuted">
            Everything is still here to read. Upgrade to send again.
          </Text>
        </View>
      </View>
    </BottomBar>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.surfaceVariant },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
