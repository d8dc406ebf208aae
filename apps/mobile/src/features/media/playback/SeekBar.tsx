import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';

import { sizes } from '../../../ui/tokens';
import { formatDuration } from '../formats';

const LONG_PRESS_MS = 500;
const LONG_PRESS_SLOP = 8;
const ACCESSIBILITY_STEP_SEC = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
  /** Called instead of `onSeek` when the finger rests without moving. */
  onLongPress?: () => void;
  renderTrack: (playedFraction: number) => ReactNode;
}

/** Seeks on a tap, or at the end of a drag. A drag that the list takes over for scrolling seeks nothing. */
export function SeekBar({ positionSec, durationSec, onSeek, onLongPress, renderTrack }: SeekBarProps) {
  const boundsRef = useRef({ pageX: 0, width: 1 });
  const pressRef = useRef({ pageX: 0, timestamp: 0 });
  const [draggedFraction, setDraggedFraction] = useState<number>();
  const clampFraction = (fraction: number) => Math.min(Math.max(fraction, 0), 1);
  const getFraction = ({ nativeEvent }: GestureResponderEvent) =>
    clampFraction((nativeEvent.pageX - boundsRef.current.pageX) / boundsRef.current.width);

  function handleGrant(event: GestureResponderEvent) {
    // Android measures locationX from whichever view is under the finger, so only the first one is used.
    boundsRef.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    pressRef.current = { pageX: event.nativeEvent.pageX, timestamp: Date.now() };
    setDraggedFraction(getFraction(event));
  }

  function handleRelease(event: GestureResponderEvent) {
    setDraggedFraction(undefined);
    const { pageX, timestamp } = pressRef.current;
    const isLongPress =
      Date.now() - timestamp >= LONG_PRESS_MS && Math.abs(event.nativeEvent.pageX - pageX) < LONG_PRESS_SLOP;
    if (onLongPress && isLongPress) onLongPress();
    else onSeek(getFraction(event) * durationSec);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const stepSec = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_SEC : -ACCESSIBILITY_STEP_SEC;
    onSeek(clampFraction((positionSec + stepSec) / durationSec) * durationSec);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Playback position"
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent }) => (boundsRef.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => setDraggedFraction(getFraction(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDraggedFraction(undefined)}
      style={styles.bar}
    >
      <View style={styles.track}>{renderTrack(draggedFraction ?? clampFraction(positionSec / durationSec))}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: { pointerEvents: 'none' },
});
