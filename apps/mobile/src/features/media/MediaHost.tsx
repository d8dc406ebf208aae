import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { LocalAttachment } from '../../sync/outboxSlice';
import { CameraOverlay } from './camera/CameraOverlay';
import type { CameraOptions } from './camera/Viewfinder';
import { PlaybackController } from './playback/PlaybackController';
import { PlaybackContext } from './playback/usePlayback';

/** Resolves to the accepted capture, or to undefined when the user closes the camera. */
type ShowCamera = (options: CameraOptions) => Promise<LocalAttachment | undefined>;

export const ShowCameraContext = createContext<ShowCamera>(() => Promise.resolve(undefined));

interface CameraRequest {
  options: CameraOptions;
  resolve: (capture: LocalAttachment | undefined) => void;
}

/** Holds what all screens share: the one player, and the camera, which it renders above `children`. */
export function MediaHost({ children }: { children: ReactNode }) {
  const [playbackController] = useState(() => new PlaybackController());
  const [cameraRequest, setCameraRequest] = useState<CameraRequest>();

  useEffect(() => () => playbackController.stop(), [playbackController]);

  const showCamera = useCallback<ShowCamera>(
    (options) => {
      Keyboard.dismiss();
      playbackController.stop();
      return new Promise((resolve) => setCameraRequest({ options, resolve }));
    },
    [playbackController],
  );

  function closeCamera(capture?: LocalAttachment) {
    cameraRequest?.resolve(capture);
    setCameraRequest(undefined);
  }

  return (
    <PlaybackContext value={playbackController}>
      <ShowCameraContext value={showCamera}>
        <View aria-hidden={cameraRequest !== undefined} style={styles.content}>
          {children}
        </View>
        {cameraRequest && <CameraOverlay {...cameraRequest.options} onClose={closeCamera} />}
      </ShowCameraContext>
    </PlaybackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
