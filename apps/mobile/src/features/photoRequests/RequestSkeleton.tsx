import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii } from '../../ui/tokens';

export function RequestSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={110} radius={radii.card} />
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock height={220} radius={radii.card} />
    </Skeleton>
  );
}
