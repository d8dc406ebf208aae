import Plus from 'lucide-react-native/icons/plus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FAB_CLEARANCE = 88;

export function Fab({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  const bottom = spacing.lg + useSafeAreaInsets().bottom;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon icon={Plus} size={26} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 4px 12px #00000038',
  },
}));
