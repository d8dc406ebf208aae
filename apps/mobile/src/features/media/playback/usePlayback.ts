import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';

import { useDevice } from '../../../device/DeviceContext';
import { useAppDispatch } from '../../../sync/hooks';
import { isLocalAttachment, type AnyAttachment } from '../attachment';
import { downloadAttachment, resolveSource } from '../attachmentSource';
import type { PlaybackController, PlaybackRequest } from './PlaybackController';

export const PlaybackContext = createContext<PlaybackController | undefined>(undefined);

export function usePlaybackController(): PlaybackController {
  const controller = use(PlaybackContext);
  if (!controller) throw new Error('usePlaybackController requires a MediaHost');
  return controller;
}

/** Controls a voice note or a video without following its position. */
export function usePlaybackControls(attachment: AnyAttachment) {
  const { players } = useDevice();
  const dispatch = useAppDispatch();
  const controller = usePlaybackController();
  // The camera's review is outside every screen.
  const navigation = use(NavigationContext);

  const isVideo = attachment.kind === 'video';
  // A note is small, so it is downloaded whole and replays offline. iOS plays a local file only under a name with its extension.
  const isStreamed = isVideo && !isLocalAttachment(attachment);
  const request: PlaybackRequest = {
    attachmentId: attachment.id,
    createPlayer: isVideo ? players.createVideoPlayer : players.createAudioPlayer,
    loadSource: async () =>
      isStreamed
        ? dispatch(resolveSource(attachment.id, undefined, 'original'))
        : { uri: await dispatch(downloadAttachment(attachment)) },
    subscribeToExit(listener) {
      const unsubscribers = [
        navigation?.addListener('blur', listener),
        navigation?.addListener('beforeRemove', listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
  };
  return {
    togglePlayback: () => controller.togglePlayback(request),
    seekTo: (positionSec: number) => controller.seekTo(request, positionSec),
  };
}

/** Adds the state of playback to its controls. Only the attachment that is playing renders again. */
export function usePlayback(attachment: AnyAttachment) {
  const controller = usePlaybackController();
  const playback = useSyncExternalStore(controller.subscribe, () => controller.getPlayback(attachment.id));
  return {
    ...usePlaybackControls(attachment),
    state: playback?.state,
    positionSec: playback?.positionSec ?? 0,
    Surface: playback?.Surface,
  };
}
