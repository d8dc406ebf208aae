import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from './theme';
import { spacing } from './tokens';

/** Holds a screen's primary action or its composer, clear of the home indicator. */
export function BottomBar({ style, ...props }: ViewProps) {
  const paddingBottom = spacing.md + useSafeAreaInsets().bottom;
  return <View {...props} style={[useStyles().bar, { paddingBottom }, style]} />;
}

const useStyles = createStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
