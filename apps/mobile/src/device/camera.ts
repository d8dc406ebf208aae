import type { ComponentType, Ref } from 'react';

export type CameraMode = 'photo' | 'video';

export interface CameraHandle {
  /** Resolves to the URI of the photo. */
  takePhoto(): Promise<string>;
  /** Resolves to the URI of the video after `stopRecording` or `maxDurationSec`. */
  recordVideo(maxDurationSec: number): Promise<string>;
  stopRecording(): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  mode: CameraMode;
  facing: 'back' | 'front';
  isFlashOn: boolean;
  isMuted: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** The live picture. It fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
