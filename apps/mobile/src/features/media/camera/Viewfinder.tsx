import Layers from 'lucide-react-native/icons/layers-2';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraMode } from '../../../device/camera';
import { useDevice } from '../../../device/DeviceContext';
import type { LocalAttachment } from '../../../sync/outboxSlice';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/IconButton';
import { sizes, spacing } from '../../../ui/tokens';
import { AttachmentImage } from '../AttachmentImage';
import type { AnyAttachment } from '../attachment';
import { useMediaPermission } from '../useMediaPermission';
import { ModeSwitch } from './ModeSwitch';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';
import { useCapture } from './useCapture';

export interface CameraOptions {
  allowsVideo?: boolean;
  /** A photo shown translucently over the preview, so that the new one can match its framing. */
  referenceImage?: AnyAttachment;
}

export interface CameraSettings {
  mode: CameraMode;
  facing: 'back' | 'front';
  isFlashOn: boolean;
  isReferenceShown: boolean;
}

interface ViewfinderProps extends CameraOptions {
  settings: CameraSettings;
  onChangeSettings: (changes: Partial<CameraSettings>) => void;
  onCaptured: (attachment: LocalAttachment) => void;
  onError: () => void;
  onClose: () => void;
}

export function Viewfinder({
  allowsVideo,
  referenceImage,
  settings,
  onChangeSettings,
  onCaptured,
  onError,
  onClose,
}: ViewfinderProps) {
  const { camera, mediaPermissions } = useDevice();
  const { mode, facing, isFlashOn, isReferenceShown } = settings;
  const microphone = useMediaPermission('microphone');
  const { cameraRef, phase, pressShutter } = useCapture(mode, onCaptured);
  const [isReady, setIsReady] = useState(false);
  const isIdle = phase === 'idle';

  async function changeMode(newMode: CameraMode) {
    if (newMode === 'video') await microphone.requestPermission();
    onChangeSettings({ mode: newMode });
  }

  return (
    <>
      <View style={styles.topBar}>
        <IconButton icon={X} label="Close camera" color="onDark" disabled={!isIdle} onPress={onClose} />
        {phase === 'recording' && <RecordingTimer />}
        <IconButton
          icon={isFlashOn ? Zap : ZapOff}
          label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
          color="onDark"
          onPress={() => onChangeSettings({ isFlashOn: !isFlashOn })}
        />
      </View>
      <View style={styles.stage}>
        <View style={mode === 'photo' ? styles.photoFrame : styles.videoFrame}>
          <camera.Preview
            ref={cameraRef}
            mode={mode}
            facing={facing}
            isFlashOn={isFlashOn}
            isMuted={!microphone.isGranted}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
          {referenceImage && isReferenceShown && (
            <View accessible role="img" aria-label="Reference photo" style={styles.reference}>
              <AttachmentImage attachment={referenceImage} rendition="thumbnail" contentFit="contain" />
            </View>
          )}
          {mode === 'video' && !microphone.isGranted && isIdle && (
            <Banner
              tone="warning"
              icon={MicOff}
              text="Videos will have no sound."
              action={{ label: 'Open settings', onPress: () => mediaPermissions.openSettings() }}
            />
          )}
        </View>
      </View>
      <View style={styles.modeRow}>
        {allowsVideo && isIdle && <ModeSwitch mode={mode} onChange={(newMode) => void changeMode(newMode)} />}
      </View>
      <View style={styles.shutterRow}>
        <View style={styles.sideControl}>
          {referenceImage && (
            <IconButton
              icon={Layers}
              label={isReferenceShown ? 'Hide reference photo' : 'Show reference photo'}
              color={isReferenceShown ? 'black' : 'onDark'}
              surface={isReferenceShown ? 'onDark' : 'onDarkSurface'}
              onPress={() => onChangeSettings({ isReferenceShown: !isReferenceShown })}
            />
          )}
        </View>
        <ShutterButton
          mode={mode}
          isRecording={phase === 'recording'}
          disabled={!isReady || phase === 'processing'}
          onPress={() => void pressShutter()}
        />
        <IconButton
          icon={SwitchCamera}
          label="Flip camera"
          color="onDark"
          surface="onDarkSurface"
          disabled={!isIdle}
          onPress={() => onChangeSettings({ facing: facing === 'back' ? 'front' : 'back' })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: spacing.xs },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The frames have the shape of what the sensor stores.
  photoFrame: { width: '100%', maxHeight: '100%', aspectRatio: 3 / 4, overflow: 'hidden' },
  videoFrame: { height: '100%', maxWidth: '100%', aspectRatio: 9 / 16, overflow: 'hidden' },
  reference: { ...StyleSheet.absoluteFill, opacity: 0.4 },
  modeRow: { height: 52, alignItems: 'center', justifyContent: 'center' },
  shutterRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around', paddingBottom: spacing.xl },
  sideControl: { width: sizes.touchTarget },
});
