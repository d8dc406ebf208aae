import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { AnyAttachment } from './attachment';
import { getFileAppearance } from './fileTypes';
import { formatFileSize, getFileExtension } from './formats';
import { useAttachmentActions } from './useAttachmentActions';

export function FileCard({ attachment, onLongPress }: { attachment: AnyAttachment; onLongPress?: () => void }) {
  const styles = useStyles();
  const { downloadedFraction, cancelDownload, openAttachment, shareAttachment } = useAttachmentActions(attachment);
  const { fileName, bytes } = attachment;
  const { icon, tone } = getFileAppearance(fileName);
  const isDownloading = downloadedFraction !== undefined;
  const details = `${getFileExtension(fileName) ?? 'File'} · ${formatFileSize(bytes)}`;
  return (
    <View style={styles.card}>
      <Touchable
        role="button"
        label={`Open ${fileName}, ${details}`}
        onPress={openAttachment}
        onLongPress={onLongPress}
        style={styles.file}
      >
        <IconTile icon={icon} tone={tone} size={40} />
        <View style={styles.text}>
          <Text variant="secondary" weight="medium" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {fileName}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {isDownloading ? `Downloading… ${Math.round(downloadedFraction * 100)}%` : details}
          </Text>
        </View>
      </Touchable>
      {isDownloading ? (
        <IconButton icon={X} label="Cancel download" color="textMuted" onPress={cancelDownload} />
      ) : (
        <IconButton icon={Share} label={`Share ${fileName}`} color="textMuted" onPress={shareAttachment} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    width: 290,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 10, paddingVertical: 10 },
  text: { flex: 1 },
}));
