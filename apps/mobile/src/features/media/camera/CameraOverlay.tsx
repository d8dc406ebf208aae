import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../../device/DeviceContext';
import type { LocalAttachment } from '../../../sync/outboxSlice';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useHardwareBack } from '../../../ui/useHardwareBack';
import { DarkSurface } from '../DarkSurface';
import { deleteLocalFiles } from '../importFile';
import { CaptureReview } from './CaptureReview';
import { Viewfinder, type CameraOptions, type CameraSettings } from './Viewfinder';

const INITIAL_SETTINGS: CameraSettings = { mode: 'photo', facing: 'back', isFlashOn: false, isReferenceShown: true };

/** The in-app camera. It needs the camera permission, and closes with the accepted capture or without one. */
export function CameraOverlay({
  onClose,
  ...options
}: CameraOptions & { onClose: (capture?: LocalAttachment) => void }) {
  const device = useDevice();
  const insets = useSafeAreaInsets();
  const [settings, setSettings] = useState(INITIAL_SETTINGS);
  const [capture, setCapture] = useState<LocalAttachment>();
  const [hasFailed, setHasFailed] = useState(false);

  function retake() {
    if (capture) void deleteLocalFiles(device, capture);
    setCapture(undefined);
  }

  const goBack = () => (capture ? retake() : onClose());
  useHardwareBack(goBack);

  function renderContent() {
    if (capture) return <CaptureReview attachment={capture} onRetake={retake} onAccept={() => onClose(capture)} />;
    if (hasFailed) {
      return (
        <EmptyState icon={CameraOff} tone="warning" title="The camera didn't start" text="Another app may be using it.">
          <Button label="Try again" onPress={() => setHasFailed(false)} />
          <Button label="Close" variant="secondary" onPress={() => onClose()} />
        </EmptyState>
      );
    }
    return (
      <Viewfinder
        {...options}
        settings={settings}
        onChangeSettings={(changes) => setSettings((current) => ({ ...current, ...changes }))}
        onCaptured={setCapture}
        onError={() => setHasFailed(true)}
        onClose={() => onClose()}
      />
    );
  }

  return (
    <DarkSurface>
      <View
        role="dialog"
        aria-label="Camera"
        aria-modal
        onAccessibilityEscape={goBack}
        style={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        {renderContent()}
      </View>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
