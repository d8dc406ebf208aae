import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { PlaybackEvent } from '../../../device/players';
import { Icon } from '../../../ui/Icon';
import { useColors } from '../../../ui/theme';
import { radii, sizes, type ColorName } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const SIZE = 36;

interface PlayButtonProps {
  state: PlaybackEvent['state'] | undefined;
  /** What is played, such as "voice note". */
  subject: string;
  color: ColorName;
  surface: ColorName;
  onPress: () => void;
  onLongPress?: () => void;
}

export function PlayButton({ state, subject, color, surface, onPress, onLongPress }: PlayButtonProps) {
  const colors = useColors();
  const isActive = state === 'playing' || state === 'buffering';
  const idleIcon = state === 'failed' ? RotateCw : Play;
  return (
    <Touchable
      role="button"
      label={`${isActive ? 'Pause' : 'Play'} ${subject}`}
      aria-busy={state === 'buffering'}
      hitSlop={(sizes.touchTarget - SIZE) / 2}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.button, { backgroundColor: colors[surface] }]}
    >
      {state === 'buffering' ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={isActive ? Pause : idleIcon} size={18} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
