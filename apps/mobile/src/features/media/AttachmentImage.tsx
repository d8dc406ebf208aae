import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaSource } from '../../device/files';
import type { AnyAttachment } from './attachment';
import type { Rendition } from './attachmentSource';
import { useAttachmentSource } from './useAttachmentSource';

interface AttachmentImageProps {
  attachment: AnyAttachment;
  rendition: Rendition;
  contentFit: 'cover' | 'contain';
  /** Shown from a failed load until the next reconnection, which loads the image again. */
  fallback?: ReactNode;
}

/** Fills its parent. */
export function AttachmentImage({ attachment, rendition, contentFit, fallback }: AttachmentImageProps) {
  const source = useAttachmentSource(attachment, rendition);
  const [failedSource, setFailedSource] = useState<MediaSource>();
  if (source && source === failedSource) return fallback;
  return (
    <Image
      source={source}
      recyclingKey={attachment.id}
      contentFit={contentFit}
      // A cached copy of a local file would outlive the file and its message.
      cachePolicy={source?.uri.startsWith('file:') ? 'none' : 'disk'}
      // A downscaled original would be blurred when zoomed.
      allowDownscaling={rendition === 'thumbnail'}
      onError={() => setFailedSource(source)}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}
