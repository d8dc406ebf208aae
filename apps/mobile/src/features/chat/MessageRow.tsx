import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { shallowEqual } from 'react-redux';

import { Avatar } from '../../ui/Avatar';
import { formatTime } from '../../ui/dates';
import { triggerHaptic } from '../../ui/haptics';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useFeatures } from '../common/feature';
import { OutboxStatus } from '../common/OutboxStatus';
import { useMemberName } from '../org/directory';
import { MessageContent } from './MessageContent';
import { useRowActions } from './RowActions';
import type { Row } from './rows';
import { Separator } from './Separator';

const AVATAR_SIZE = 36;
const LONG_PRESS_MS = 350;

function MessageRowView({ row, isHighlighted }: { row: Row; isHighlighted: boolean }) {
  const styles = useStyles();
  const features = useFeatures();
  const { showRowMenu, showProfile } = useRowActions();
  const senderName = useMemberName(row.senderId);
  const time = formatTime(row.createdAt);
  const hasMenu = row.state !== 'deleted';
  const longPress = Gesture.LongPress()
    .enabled(hasMenu)
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(() => {
      triggerHaptic();
      showRowMenu(row);
    });
  const avatar = row.isFirstOfGroup && <Avatar name={senderName} size={AVATAR_SIZE} />;

  return (
    <View>
      {(row.isFirstOfDay || row.isFirstUnread) && <Separator row={row} />}
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View
          collapsable={false}
          testID={isHighlighted ? 'highlighted-message' : undefined}
          style={[styles.row, row.isFirstOfGroup && styles.firstOfGroup, isHighlighted && styles.highlighted]}
        >
          {/* The gutter opens the menu too, for screen readers and for anyone who cannot press and hold. */}
          {hasMenu ? (
            <Touchable label={`Options: ${senderName}, ${time}`} onPress={() => showRowMenu(row)} style={styles.gutter}>
              {avatar}
            </Touchable>
          ) : (
            <View style={styles.gutter}>{avatar}</View>
          )}
          <View style={styles.content}>
            {row.isFirstOfGroup && (
              <View style={styles.header}>
                <Touchable
                  label={`Profile: ${senderName}`}
                  hitSlop={spacing.sm}
                  onPress={() => showProfile(row.senderId)}
                  style={styles.name}
                >
                  <Text weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                    {senderName}
                  </Text>
                </Touchable>
                <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
                  {time}
                </Text>
              </View>
            )}
            <MessageContent row={row} />
            {row.state === 'sent' &&
              features.map(
                ({ MessageFooter }, index) => MessageFooter && <MessageFooter key={index} message={row.message} />,
              )}
            {row.item && <OutboxStatus item={row.item} />}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

export const MessageRow = memo(
  MessageRowView,
  (a, b) => a.isHighlighted === b.isHighlighted && shallowEqual(a.row, b.row),
);

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', paddingRight: spacing.lg, paddingVertical: 3 },
  firstOfGroup: { marginTop: spacing.sm },
  highlighted: { backgroundColor: colors.warningSurface },
  gutter: { width: spacing.lg + AVATAR_SIZE + 10, paddingLeft: spacing.lg, paddingTop: 2 },
  content: { flex: 1, gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginBottom: -3 },
  name: { flexShrink: 1 },
}));
