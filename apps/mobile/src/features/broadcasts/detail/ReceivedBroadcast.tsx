import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Broadcast } from '../../../api/api.gen';
import { Avatar } from '../../../ui/Avatar';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useMemberName } from '../../org/directory';
import type { BroadcastStatus } from '../status';
import { AcknowledgeBar } from './AcknowledgeBar';
import { BroadcastContent } from './BroadcastContent';
import { useMarkReadOnScreen } from './useMarkReadOnScreen';

function Byline({ senderId }: { senderId: string }) {
  const senderName = useMemberName(senderId);
  return (
    <View style={styles.byline}>
      <Avatar name={senderName} size={28} />
      <Text variant="secondary" weight="medium" color="textMuted" numberOfLines={1} style={styles.senderName}>
        {senderName}
      </Text>
    </View>
  );
}

/** A recipient's view, which is read-only. */
export function ReceivedBroadcast({ broadcast, status }: { broadcast: Broadcast; status: BroadcastStatus }) {
  const paddingBottom = spacing.xl + useSafeAreaInsets().bottom;
  useMarkReadOnScreen(broadcast.id, status === 'unread');
  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <BroadcastContent broadcast={broadcast} byline={<Byline senderId={broadcast.senderId} />} />
      </ScrollView>
      {broadcast.isDirective && <AcknowledgeBar broadcast={broadcast} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  senderName: { flex: 1 },
});
