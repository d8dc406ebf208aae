import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../../ui/theme';
import type { AnyAttachment } from './attachment';
import { useAttachmentSource } from './useAttachmentSource';

/** A picture of an attachment that fills the size in `style`. */
export function Thumbnail({ attachment, style }: { attachment: AnyAttachment; style: StyleProp<ViewStyle> }) {
  const source = useAttachmentSource(attachment, 'thumbnail');
  return (
    <View style={[useStyles().frame, style]}>
      <Image
        source={source}
        recyclingKey={attachment.id}
        contentFit="cover"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({ frame: { overflow: 'hidden', backgroundColor: colors.surfaceVariant } }));
