import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { createStyles } from './theme';
import { spacing } from './tokens';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width, height, radius = 6 }: SkeletonBlockProps) {
  return <View style={[useStyles().block, { width, height, borderRadius: radius }]} />;
}

/** Holds blocks in the shape of content that is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={useStyles().skeleton}>
      {children}
    </View>
  );
}

const TITLE_WIDTHS = ['45%', '60%', '35%', '55%', '40%', '50%'] as const;

export function ListSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={44} height={44} radius={12} />
          <View style={styles.lines}>
            <SkeletonBlock width={width} height={14} />
            <SkeletonBlock width="80%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  skeleton: { flex: 1, gap: 20, padding: spacing.lg, overflow: 'hidden' },
  block: { backgroundColor: colors.surfaceVariant },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
