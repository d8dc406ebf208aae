import { Pressable, type AccessibilityRole, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'role'> {
  role?: AccessibilityRole;
  /** What a screen reader says. Omit it when the text inside says enough. */
  label?: string;
  /** A row highlights when pressed, and any other control dims. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed. */
export function Touchable({ role = 'button', label, feedback = 'dim', style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      accessibilityRole={role}
      accessibilityLabel={label}
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback], props.disabled && styles.disabled]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  dim: { opacity: 0.65 },
  highlight: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: 0.45 },
}));
