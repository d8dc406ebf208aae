import { View } from 'react-native';

import type { CameraMode } from '../../../device/camera';
import { createStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface ShutterButtonProps {
  mode: CameraMode;
  isRecording: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ mode, isRecording, disabled, onPress }: ShutterButtonProps) {
  const styles = useStyles();
  const videoLabel = isRecording ? 'Stop recording' : 'Start recording';
  return (
    <Touchable
      role="button"
      label={mode === 'photo' ? 'Take photo' : videoLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={[styles.center, mode === 'video' && styles.videoCenter, isRecording && styles.recordingCenter]} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  ring: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.onDark,
    borderRadius: radii.pill,
  },
  center: { width: 60, height: 60, borderRadius: radii.pill, backgroundColor: colors.onDark },
  videoCenter: { backgroundColor: colors.badge },
  recordingCenter: { width: 30, height: 30, borderRadius: 6 },
}));
