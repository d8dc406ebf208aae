import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../common/feature';
import type { AnyAttachment } from './attachment';
import { useAttachmentSource } from './useAttachmentSource';

function FullPhoto({ attachment }: { attachment: AnyAttachment }) {
  return (
    <Image
      source={useAttachmentSource(attachment, 'original')}
      contentFit="contain"
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}

export function ViewerScreen({ route }: ScreenProps<'Viewer'>) {
  const attachment = route.params.attachments.find(({ id }) => id === route.params.initialId);
  return <Screen>{attachment && <FullPhoto attachment={attachment} />}</Screen>;
}
