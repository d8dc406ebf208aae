import { useEffect, useRef, useState } from 'react';

import type { CameraHandle, CameraMode } from '../../../device/camera';
import { useDevice } from '../../../device/DeviceContext';
import type { LocalAttachment } from '../../../sync/outboxSlice';
import { triggerHaptic } from '../../../ui/haptics';
import { useToast } from '../../../ui/Toast';
import { useHardwareBack } from '../../../ui/useHardwareBack';
import { getFileExtension } from '../formats';
import { importPhoto, importVideo } from '../importFile';
import { MAX_VIDEO_DURATION_SEC } from '../limits';

/** Drives the shutter, and hands each photo or video to `onCaptured` as a stored attachment. */
export function useCapture(mode: CameraMode, onCaptured: (attachment: LocalAttachment) => void) {
  const device = useDevice();
  const showToast = useToast();
  const cameraRef = useRef<CameraHandle>(null);
  const [phase, setPhase] = useState<'idle' | 'recording' | 'processing'>('idle');

  // Stopping before the system takes the camera away keeps what was recorded.
  useEffect(() => {
    if (phase !== 'recording') return;
    return device.lifecycle.subscribe((isForeground) => !isForeground && cameraRef.current?.stopRecording());
  }, [device, phase]);

  useHardwareBack(() => cameraRef.current?.stopRecording(), phase !== 'idle');

  async function capturePhoto(camera: CameraHandle): Promise<LocalAttachment> {
    setPhase('processing');
    return importPhoto(device, { uri: await camera.takePhoto(), fileName: 'photo.jpg' });
  }

  async function captureVideo(camera: CameraHandle): Promise<LocalAttachment> {
    setPhase('recording');
    const uri = await camera.recordVideo(MAX_VIDEO_DURATION_SEC);
    setPhase('processing');
    const isQuickTime = getFileExtension(uri) === 'MOV';
    return importVideo(
      device,
      isQuickTime
        ? { uri, fileName: 'video.mov', mime: 'video/quicktime' }
        : { uri, fileName: 'video.mp4', mime: 'video/mp4' },
    );
  }

  async function pressShutter(): Promise<void> {
    const camera = cameraRef.current;
    if (!camera) return;
    triggerHaptic();
    if (phase === 'recording') return camera.stopRecording();
    try {
      onCaptured(await (mode === 'photo' ? capturePhoto(camera) : captureVideo(camera)));
    } catch {
      showToast(`The ${mode} couldn't be saved. Check that the phone has free space, then try again.`);
    } finally {
      setPhase('idle');
    }
  }

  return { cameraRef, phase, pressShutter };
}
