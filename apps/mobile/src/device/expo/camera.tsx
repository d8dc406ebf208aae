import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../camera';

/** A minute at this rate is about 15 MB, which a weak signal can still upload. */
const VIDEO_BITS_PER_SECOND = 2_000_000;

function getCapturedUri(capture: { uri: string } | undefined): string {
  if (!capture) throw new Error('the camera returned no file');
  return capture.uri;
}

function ExpoCameraPreview({ ref, mode, facing, isFlashOn, isMuted, onReady, onError }: CameraPreviewProps) {
  // The screen's timeout would end a video early.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => getCapturedUri(await viewRef.current?.takePictureAsync()),
    // iOS applies the bit rate only with a named codec, and old Android phones cannot play its default, HEVC.
    recordVideo: async (maxDuration) =>
      getCapturedUri(await viewRef.current?.recordAsync({ maxDuration, codec: 'avc1' })),
    stopRecording: () => viewRef.current?.stopRecording(),
  }));
  return (
    <CameraView
      ref={viewRef}
      mode={mode === 'photo' ? 'picture' : 'video'}
      facing={facing}
      flash={isFlashOn ? 'on' : 'off'}
      enableTorch={isFlashOn && mode === 'video'}
      mute={isMuted}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = { Preview: ExpoCameraPreview };
