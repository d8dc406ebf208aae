import Film from 'lucide-react-native/icons/film';
import ImageOff from 'lucide-react-native/icons/image-off';
import Mic from 'lucide-react-native/icons/mic';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { hasThumbnail, type AnyAttachment } from './attachment';
import { AttachmentImage } from './AttachmentImage';
import { getFileAppearance } from './fileTypes';

const ICONS = { image: ImageOff, video: Film, voice: Mic };

/** A picture of an attachment, or the icon of its type, that fills the size in `style`. */
export function Thumbnail({ attachment, style }: { attachment: AnyAttachment; style: StyleProp<ViewStyle> }) {
  const { kind, fileName } = attachment;
  const icon = (
    <Icon icon={kind === 'file' ? getFileAppearance(fileName).icon : ICONS[kind]} size={24} color="textMuted" />
  );
  return (
    <View style={[useStyles().frame, style]}>
      {hasThumbnail(attachment) ? (
        <AttachmentImage attachment={attachment} rendition="thumbnail" contentFit="cover" fallback={icon} />
      ) : (
        icon
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surfaceVariant },
}));
