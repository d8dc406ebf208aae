import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { Message } from '../../api/api.gen';
import { MenuItems } from '../../ui/sheets/useSheets';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useReactorList } from './ReactorList';
import { useReactions } from './useReactions';

/** The row of reactions at the top of a message's sheet. */
export function ReactionPicker({ message, close }: { message: Message; close: () => void }) {
  const styles = useStyles();
  const showReactors = useReactorList();
  const { reactions, canReact, setReaction } = useReactions(message);
  const hasReactions = reactions.some(({ memberIds }) => memberIds.length > 0);
  return (
    <>
      <View style={styles.row}>
        {reactions.map(({ kind, emoji, label, isOwn }) => (
          <Touchable
            key={kind}
            label={isOwn ? `Remove ${label}` : `React with ${label}`}
            disabled={!canReact}
            onPress={() => {
              close();
              setReaction(kind, !isOwn);
            }}
            style={[styles.button, isOwn && styles.ownButton]}
          >
            <Text variant="title" allowFontScaling={false}>
              {emoji}
            </Text>
          </Touchable>
        ))}
      </View>
      {hasReactions && (
        <MenuItems
          items={[{ label: 'See who reacted', icon: Users, onPress: () => showReactors(message) }]}
          close={close}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  ownButton: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));
