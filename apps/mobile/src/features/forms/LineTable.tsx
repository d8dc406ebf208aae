import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';

/** The frame around item lines, with their total at the bottom. */
export function LineTable({
  totalText,
  isInvalid,
  children,
}: {
  totalText: string;
  isInvalid?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.table, isInvalid && styles.invalid]}>
      {children}
      <View accessible aria-label={`Total ${totalText}`} style={styles.total}>
        <Text variant="heading" weight="bold">
          Total
        </Text>
        <Text variant="heading" weight="bold">
          {totalText}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  table: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  invalid: { borderColor: colors.danger },
  total: {
    minHeight: sizes.input,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    backgroundColor: colors.surfaceVariant,
  },
}));
