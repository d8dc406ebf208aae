import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import type { AnyAttachment } from '../attachment';
import { useAttachmentActions } from '../useAttachmentActions';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ViewerHeaderProps {
  attachment: AnyAttachment;
  /** Such as "2 of 5". Absent for a single item. */
  position?: string;
  /** How a screen reader moves between items, since it cannot swipe the picture. */
  onStep: (step: number) => void;
  onClose: () => void;
}

export function ViewerHeader({ attachment, position, onStep, onClose }: ViewerHeaderProps) {
  const styles = useStyles();
  const { downloadedFraction, saveAttachment, shareAttachment } = useAttachmentActions(attachment);
  const isDownloading = downloadedFraction !== undefined;
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.xs }]}>
      <IconButton icon={X} label="Close viewer" color="onDark" onPress={onClose} />
      <View
        accessible={position !== undefined}
        accessibilityRole={position === undefined ? undefined : 'adjustable'}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={styles.title}
      >
        <Text weight="medium" color="onDark" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {isDownloading ? `Downloading… ${Math.round(downloadedFraction * 100)}%` : position}
        </Text>
      </View>
      <IconButton
        icon={Download}
        label="Save to photos"
        color="onDark"
        disabled={isDownloading}
        onPress={saveAttachment}
      />
      <IconButton icon={Share} label="Share" color="onDark" disabled={isDownloading} onPress={shareAttachment} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.scrim,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
}));
