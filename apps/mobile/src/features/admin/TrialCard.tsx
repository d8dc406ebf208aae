import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import type { Org } from '../../api/api.gen';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatFullDate, formatTime } from '../../ui/dates';
import type { LucideIcon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { pluralize } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { spacing, type Tone } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useOrg } from '../common/account';
import { useTrialDaysLeft } from '../org/trial';
import { getTrialTone } from '../org/TrialNotice';
import { useUpgradeSheet } from '../org/useUpgradeSheet';

function describePlan(org: Org, daysLeft: number): { icon: LucideIcon; tone: Tone; title: string; text: string } {
  const endDate = formatFullDate(org.trialEndsAt);
  switch (org.status) {
    case 'trial':
      return {
        icon: Hourglass,
        tone: getTrialTone(daysLeft),
        title: `Free trial · ${pluralize(daysLeft, 'day')} left`,
        text: `Ends ${endDate}, ${formatTime(org.trialEndsAt)}. After that, your team can only read.`,
      };
    case 'expired':
      return {
        icon: Lock,
        tone: 'warning',
        title: 'Your free trial has ended',
        text: `Read-only since ${endDate}. Nothing is lost.`,
      };
    case 'active':
      return { icon: BadgeCheck, tone: 'primary', title: 'Active', text: 'Your organization has full access.' };
  }
}

export function TrialCard() {
  const org = useOrg();
  const showUpgradeSheet = useUpgradeSheet();
  const { icon, tone, title, text } = describePlan(org, useTrialDaysLeft() ?? 0);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!useHasLargeText() && <IconTile icon={icon} tone={tone} />}
        <View style={styles.text}>
          <Text weight="semibold">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {text}
          </Text>
        </View>
      </View>
      {org.status !== 'active' && (
        <Button
          label="How to upgrade"
          variant={tone === 'primary' ? 'secondary' : 'primary'}
          onPress={showUpgradeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
