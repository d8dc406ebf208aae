import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from './Text';
import { createStyles } from './theme';
import { spacing } from './tokens';

/** The bar does not scroll away, so its text must leave room for the content. */
const MAX_FONT_SCALE = 1.3;

/** Holds a screen's primary action or its composer, clear of the home indicator. */
export function BottomBar({ style, ...props }: ViewProps) {
  const paddingBottom = spacing.md + useSafeAreaInsets().bottom;
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View {...props} style={[useStyles().bar, { paddingBottom }, style]} />
    </MaxFontScaleContext>
  );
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
