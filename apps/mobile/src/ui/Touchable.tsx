import { use } from 'react';
import { Pressable, type AccessibilityRole, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DisabledContext } from './DisabledContext';
import { createStyles } from './theme';
import { DISABLED_OPACITY } from './tokens';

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
  const isDisabled = use(DisabledContext) || props.disabled;
  return (
    <Pressable
      accessibilityRole={role}
      accessibilityLabel={label}
      {...props}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  dim: { opacity: 0.65 },
  highlight: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: DISABLED_OPACITY },
}));
