import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import type { Member } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useHasRole } from '../common/account';
import { selectAdmins } from './sortedDirectory';
import { useUpgradeSheet } from './useUpgradeSheet';

const MAX_NAMED_ADMINS = 2;

function formatAdminNames(admins: Member[]): string {
  const names = admins.slice(0, MAX_NAMED_ADMINS).map((admin) => admin.displayName);
  return names.join(' or ') || 'your admin';
}

/** Takes the position of a composer or a submit button once the trial has ended. */
export function UpgradeNotice() {
  const styles = useStyles();
  const isAdmin = useHasRole('admin');
  const adminNames = useAppSelector((state) => formatAdminNames(selectAdmins(state)));
  const showUpgradeSheet = useUpgradeSheet();
  return (
    <BottomBar style={styles.bar}>
      <View style={styles.row}>
        <IconTile icon={Lock} tone="warning" />
        <View style={styles.text}>
          <Text weight="semibold">Your free trial has ended</Text>
          <Text variant="secondary" color="textMuted">
            Everything is still here to read. {isAdmin ? 'Upgrade to send again.' : `Ask ${adminNames} to upgrade.`}
          </Text>
        </View>
      </View>
      {isAdmin && <Button label="How to upgrade" onPress={showUpgradeSheet} />}
    </BottomBar>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { gap: spacing.md, backgroundColor: colors.surfaceVariant },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
