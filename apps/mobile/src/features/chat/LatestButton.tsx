import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { View } from 'react-native';

import { useAppSelector } from '../../sync/hooks';
import { CountBadge, formatCount } from '../../ui/CountBadge';
import { IconButton } from '../../ui/IconButton';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { selectUnreadCount } from '../workspaces/unread';

export function LatestButton({ topicId, onPress }: { topicId: string; onPress: () => void }) {
  const styles = useStyles();
  const unreadCount = useAppSelector((state) => selectUnreadCount(state, topicId));
  const label = unreadCount > 0 ? `Jump to latest, ${formatCount(unreadCount)} unread` : 'Jump to latest';
  return (
    <View style={styles.button}>
      <IconButton icon={ArrowDown} label={label} surface="surfaceRaised" onPress={onPress} />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: `0 2px 8px #00000033, 0 0 0 1px ${colors.border}`,
  },
  badge: { position: 'absolute', top: -10, left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
}));
