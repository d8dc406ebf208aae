import { View } from 'react-native';

import type { Message } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { pluralize } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { OutboxStatus } from '../common/OutboxStatus';
import { selectPendingReactions } from './outboxOperations';
import { useReactorList } from './ReactorList';
import { useReactions } from './useReactions';

function ReactionChips({ message }: { message: Message }) {
  const styles = useStyles();
  const showReactors = useReactorList();
  const { reactions, failedItem, canReact, setReaction } = useReactions(message);
  const usedReactions = reactions.filter(({ memberIds }) => memberIds.length > 0);
  return (
    <>
      {usedReactions.length > 0 && (
        <View style={styles.chips}>
          {usedReactions.map(({ kind, emoji, label, isOwn, memberIds }) => (
            <Touchable
              key={kind}
              label={`${label}, ${pluralize(memberIds.length, 'person', 'people')}${isOwn ? ', including you' : ''}`}
              hitSlop={CHIP_HIT_SLOP}
              onPress={() => (canReact ? setReaction(kind, !isOwn) : showReactors(message))}
              style={[styles.chip, isOwn && styles.ownChip]}
            >
              <Text variant="secondary">{emoji}</Text>
              <Text variant="secondary" weight="semibold" color={isOwn ? 'primary' : 'textMuted'}>
                {memberIds.length.toLocaleString()}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      {failedItem && <OutboxStatus item={failedItem} />}
    </>
  );
}

/** The counts under a message. Most messages have none, and then cost one cheap selector. */
export function MessageReactions({ message }: { message: Message }) {
  const hasQueuedChange = useAppSelector((state) =>
    selectPendingReactions(state).some(({ payload }) => payload.messageId === message.id),
  );
  return (message.reactions !== undefined || hasQueuedChange) && <ReactionChips message={message} />;
}

const CHIP_HIT_SLOP = { top: spacing.sm, bottom: spacing.sm };

const useStyles = createStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 2 },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  ownChip: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));
