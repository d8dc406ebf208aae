import { View, type ViewProps } from 'react-native';

import { createStyles } from './theme';
import { radii, spacing } from './tokens';

export function Card({ isFilled = false, style, ...props }: ViewProps & { isFilled?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isFilled && styles.filled, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: { padding: 14, gap: spacing.sm, borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  filled: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
}));
