import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../api/api.gen';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';

/** A longer name is set smaller, so that its words fit a line. */
const MAX_TITLE_LENGTH = 30;

/** The avatar and name at the top of a screen about one member, above `children`. */
export function MemberHeading({ member, children }: { member: Member; children?: ReactNode }) {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.heading, !isStacked && styles.inlineHeading]}>
      <Avatar name={member.displayName} size={64} />
      <View style={[styles.text, !isStacked && styles.inlineText]}>
        <Text
          role="heading"
          variant={member.displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.6}
        >
          {member.displayName}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg, padding: spacing.lg },
  inlineHeading: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
  inlineText: { flex: 1 },
});
