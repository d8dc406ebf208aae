import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { LocalAttachment } from '../../../sync/outboxSlice';
import { triggerHaptic } from '../../../ui/haptics';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { createStyles } from '../../../ui/theme';
import { radii, sizes, spacing } from '../../../ui/tokens';
import { RecordingStatus } from './RecordingStatus';
import { useVoiceRecording } from './useVoiceRecording';
import { VoicePlayer } from './VoicePlayer';

const CANCEL_DISTANCE = 90;
/** A shorter press is a tap, which keeps recording without the finger. */
const MIN_HOLD_MS = 700;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface VoiceRecorderProps {
  /** Names the draft that keeps an interrupted recording, such as `voice:${topicId}`. */
  draftKey: string;
  /** Queues the note. When it rejects, the note stays in the recorder. */
  onRecorded: (note: LocalAttachment) => unknown;
}

/**
 * The microphone button: hold to record and release to send, or tap to record hands-free. Render it as the last child
 * of a row without padding, because its recording bar covers that row.
 */
export function VoiceRecorder({ draftKey, onRecorded }: VoiceRecorderProps) {
  const styles = useStyles();
  const { meter, keptNote, isMicrophoneRefused, startRecording, keepRecording, sendNote, discardNote } =
    useVoiceRecording(draftKey, onRecorded);
  const [isHeld, setIsHeld] = useState(false);
  const pressXRef = useRef(0);
  const hasControls = keptNote !== undefined || (meter !== undefined && !isHeld);

  function handlePress(event: GestureResponderEvent) {
    pressXRef.current = event.nativeEvent.pageX;
    setIsHeld(true);
    void startRecording();
  }

  function startHandsFree() {
    setIsHeld(false);
    void startRecording();
  }

  function handleMove(event: GestureResponderEvent) {
    if (!isHeld || keptNote || pressXRef.current - event.nativeEvent.pageX < CANCEL_DISTANCE) return;
    setIsHeld(false);
    triggerHaptic();
    discardNote();
  }

  function handleRelease() {
    setIsHeld(false);
    if (isHeld && meter && meter.durationMs >= MIN_HOLD_MS) void sendNote();
  }

  return (
    <>
      {(meter ?? keptNote) && (
        <View style={styles.bar}>
          {hasControls && <IconButton icon={Trash} label="Delete recording" color="danger" onPress={discardNote} />}
          {keptNote ? (
            <VoicePlayer attachment={keptNote} isFullWidth />
          ) : (
            meter && <RecordingStatus meter={meter} isHeld={isHeld} />
          )}
          {hasControls && !keptNote && (
            <IconButton icon={CircleStop} label="Stop and listen" color="danger" onPress={keepRecording} />
          )}
        </View>
      )}
      {hasControls ? (
        <IconButton
          icon={SendHorizontal}
          label="Send voice note"
          color="onPrimary"
          surface="primary"
          onPress={sendNote}
        />
      ) : (
        <View
          accessible
          role="button"
          aria-label={isMicrophoneRefused ? 'Microphone access is off' : 'Record a voice note'}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={startHandsFree}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={handlePress}
          onResponderMove={handleMove}
          onResponderRelease={handleRelease}
          onResponderTerminate={() => setIsHeld(false)}
          style={[styles.button, isMicrophoneRefused && styles.refusedButton, isHeld && meter && styles.heldButton]}
        >
          <Icon
            icon={isMicrophoneRefused ? MicOff : Mic}
            size={22}
            color={isMicrophoneRefused ? 'textMuted' : 'onPrimary'}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    ...StyleSheet.absoluteFill,
    right: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: spacing.sm,
    backgroundColor: colors.surface,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  refusedButton: { backgroundColor: colors.surfaceVariant },
  heldButton: { transform: [{ scale: 1.2 }] },
}));
