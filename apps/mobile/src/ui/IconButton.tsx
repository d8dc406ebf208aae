import { StyleSheet } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { useColors } from './theme';
import { radii, sizes, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  /** The color of the circle behind the icon. */
  surface?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  surface = 'transparent',
  disabled,
}: IconButtonProps) {
  const backgroundColor = useColors()[surface];
  return (
    <Touchable label={label} disabled={disabled} onPress={() => onPress()} style={[styles.button, { backgroundColor }]}>
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
