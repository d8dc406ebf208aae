import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii, sizes, spacing } from '../../ui/tokens';

const LABEL_WIDTHS = ['25%', '40%', '20%', '35%'] as const;

export function FormSkeleton() {
  return (
    <Skeleton>
      {LABEL_WIDTHS.map((width) => (
        <View key={width} style={styles.field}>
          <SkeletonBlock width={width} height={14} />
          <SkeletonBlock height={sizes.input} radius={radii.control} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
