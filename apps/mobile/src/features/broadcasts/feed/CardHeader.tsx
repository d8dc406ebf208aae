import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Broadcast } from '../../../api/api.gen';
import { Pill } from '../../../ui/Pill';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useAudienceName, type Audience } from '../audience';
import type { BroadcastStatus } from '../status';

interface CardHeaderProps {
  broadcast: Audience & Pick<Broadcast, 'isDirective'>;
  status: BroadcastStatus;
  trailing?: ReactNode;
}

function StatusPill({ broadcast, status }: CardHeaderProps) {
  if (status === 'retracted') return <Pill icon={Undo2} label="Withdrawn" />;
  if (status === 'acknowledged') return <Pill icon={Check} tone="primary" label="Acknowledged" />;
  if (broadcast.isDirective) return <Pill icon={Flag} tone="warning" label="Directive" />;
  return <Pill icon={Megaphone} label="Announcement" />;
}

export function CardHeader({ broadcast, status, trailing }: CardHeaderProps) {
  const hasLargeText = useHasLargeText();
  const audience = (
    <Text
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      style={hasLargeText ? styles.wideAudience : styles.audience}
    >
      To {useAudienceName(broadcast)}
    </Text>
  );
  return (
    <View style={styles.header}>
      <StatusPill broadcast={broadcast} status={status} />
      {!hasLargeText && audience}
      <View style={styles.trailing}>{trailing}</View>
      {hasLargeText && audience}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  audience: { flex: 1, minWidth: 64 },
  wideAudience: { width: '100%' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
});
