import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../api/api.gen';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** The avatar and name at the top of a screen about one member, above `children`. */
export function MemberHeading({ member, children }: { member: Member; children?: ReactNode }) {
  return (
    <View style={styles.heading}>
      <Avatar name={member.displayName} size={64} />
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {member.displayName}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
});
