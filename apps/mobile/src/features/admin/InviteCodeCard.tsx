import { StyleSheet } from 'react-native';

import type { Invite } from '../../api/api.gen';
import { Card } from '../../ui/Card';
import { formatDayAndTime } from '../../ui/dates';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatInviteCode } from '../org/inviteCode';
import { getInviteStatus } from './inviteStatus';

export function InviteCodeCard({ invite, now }: { invite: Invite; now: number }) {
  const { isOpen, label, tone } = getInviteStatus(invite, now);
  return (
    <Card style={styles.card}>
      <Pill label={label} tone={tone} />
      <Text
        variant="display"
        color={isOpen ? 'text' : 'textMuted'}
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        accessibilityLabel={`Invite code ${[...invite.code].join(' ')}`}
        style={styles.code}
      >
        {formatInviteCode(invite.code)}
      </Text>
      <Text variant="secondary" color="textMuted" align="center">
        {isOpen ? `Expires ${formatDayAndTime(invite.expiresAt, now)}` : 'This code no longer works.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  code: { fontSize: 32, lineHeight: 40, letterSpacing: 2 },
});
