import type { Camera, CameraPreviewProps } from '@awning/mobile/src/device/camera';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { samples } from './samples';

const PICTURE_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

function StubCameraPreview({ ref, facing, onReady }: CameraPreviewProps) {
  const [pictureUri, setPictureUri] = useState<string>();
  const finishRecordingRef = useRef<() => void>(undefined);
  useEffect(() => void samples.photo.then(setPictureUri), []);
  useImperativeHandle(ref, () => ({
    takePhoto: () => samples.photo,
    recordVideo: (maxDurationSec) =>
      new Promise((resolve) => {
        finishRecordingRef.current = () => resolve(samples.video);
        setTimeout(finishRecordingRef.current, maxDurationSec * 1000);
      }),
    stopRecording: () => finishRecordingRef.current?.(),
  }));
  const style = { ...PICTURE_STYLE, scale: facing === 'front' ? '-1 1' : undefined };
  return <img alt="" src={pictureUri} onLoad={onReady} style={style} />;
}

export const stubCamera: Camera = { Preview: StubCameraPreview };
