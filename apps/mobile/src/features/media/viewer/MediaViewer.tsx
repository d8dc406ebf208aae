import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { createStyles } from '../../../ui/theme';
import { getAspectRatio, type AnyAttachment } from '../attachment';
import { DarkSurface } from '../DarkSurface';
import { usePlaybackController, usePlaybackControls } from '../playback/usePlayback';
import { VideoControls } from '../playback/VideoControls';
import { MediaSlide } from './MediaSlide';
import { ViewerHeader } from './ViewerHeader';

/** How many items before the end the next page is requested. */
const PREFETCH_DISTANCE = 3;

interface ViewerItem {
  id: string;
  attachment: AnyAttachment;
}

interface MediaViewerProps<Item extends ViewerItem> {
  /** Photos and videos. The list may change while the viewer is open. Show another screen when it is empty. */
  items: Item[];
  initialId: string;
  /** Loads the next page. Pass it only while there is one. */
  onEndReached?: () => void;
  /** Shown under the picture, in the dark theme. */
  renderFooter?: (item: Item) => ReactNode;
  onClose: () => void;
}

/** A whole screen that swipes through photos and videos, with zoom, playback, save and share. */
export function MediaViewer<Item extends ViewerItem>({
  items,
  initialId,
  onEndReached,
  renderFooter,
  onClose,
}: MediaViewerProps<Item>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [selection, setSelection] = useState({ id: initialId, index: 0 });
  const [areControlsShown, setAreControlsShown] = useState(true);

  // The item stays on screen when others are added or removed. When it is removed itself, the next one replaces it.
  const foundIndex = items.findIndex(({ id }) => id === selection.id);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, items.length - 1);
  const item = items[index];
  if (!item) throw new Error('MediaViewer requires at least one item');
  const isVideo = item.attachment.kind === 'video';
  const [initialIndex] = useState(index);

  const playbackController = usePlaybackController();
  const { togglePlayback } = usePlaybackControls(item.attachment);
  // Only the video that was opened starts by itself, so that swiping spends no data.
  const playOpenedVideo = useEffectEvent(() => isVideo && item.id === initialId && togglePlayback());
  useEffect(() => {
    playOpenedVideo();
    return () => playbackController.stop();
  }, [playbackController, item.id]);

  // After a swipe the gallery already shows `index`, and setting it again would interrupt the next gesture.
  const galleryIndexRef = useRef(initialIndex);
  useEffect(() => {
    if (index !== galleryIndexRef.current) galleryRef.current?.setIndex(index);
  }, [index]);

  const loadPageIfNeeded = useEffectEvent(() => index >= items.length - PREFETCH_DISTANCE && onEndReached?.());
  useEffect(() => void loadPageIfNeeded(), [index, items.length]);

  function selectIndex(newIndex: number) {
    const newItem = items[newIndex];
    if (newItem) setSelection({ id: newItem.id, index: newIndex });
  }

  const position = items.length > 1 ? `${index + 1} of ${items.length}${onEndReached ? '+' : ''}` : undefined;
  return (
    <DarkSurface isStatusBarLight={useIsFocused()}>
      <Gallery
        ref={galleryRef}
        data={items}
        initialIndex={initialIndex}
        windowSize={3}
        gap={16}
        maxScale={4}
        tapOnEdgeToItem={false}
        keyExtractor={({ id }) => id}
        renderItem={({ attachment }, itemIndex) => (
          <View style={fitContainer(getAspectRatio(attachment), windowSize)}>
            <MediaSlide attachment={attachment} isActive={itemIndex === index} />
          </View>
        )}
        onIndexChange={(newIndex) => {
          galleryIndexRef.current = newIndex;
          selectIndex(newIndex);
        }}
        onTap={() => (isVideo ? togglePlayback() : setAreControlsShown(!areControlsShown))}
        onSwipe={(direction) => direction === 'down' && onClose()}
      />
      {(areControlsShown || isVideo) && (
        <>
          <ViewerHeader
            attachment={item.attachment}
            position={position}
            onStep={(step) => selectIndex(index + step)}
            onClose={onClose}
          />
          <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
            {isVideo && <VideoControls attachment={item.attachment} />}
            {renderFooter?.(item)}
          </View>
        </>
      )}
    </DarkSurface>
  );
}

const useStyles = createStyles((colors) => ({
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.scrim },
}));
