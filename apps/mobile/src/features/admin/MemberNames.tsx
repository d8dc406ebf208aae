import { StyleSheet, View } from 'react-native';

import type { Member } from '../../api/api.gen';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const MAX_SHOWN_NAMES = 20;

/** Lists those of `members` that are among `memberIds`, up to MAX_SHOWN_NAMES, and counts the rest. */
export function MemberNames({ members, memberIds }: { members: Member[]; memberIds: string[] }) {
  const selectedIds = new Set(memberIds);
  const shownMembers = members.filter(({ id }) => selectedIds.has(id)).slice(0, MAX_SHOWN_NAMES);
  const hiddenCount = memberIds.length - shownMembers.length;
  return (
    <View style={styles.list}>
      {shownMembers.map(({ id, displayName }) => (
        <View key={id} style={styles.row}>
          <Avatar name={displayName} size={32} />
          <Text numberOfLines={1} style={styles.name}>
            {displayName}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && <Text color="textMuted">and {hiddenCount.toLocaleString()} more</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
