import { Card } from '../../../ui/Card';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton';
import { radii } from '../../../ui/tokens';

const TITLE_WIDTHS = ['70%', '55%', '80%'] as const;

export function FeedSkeleton() {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((titleWidth, index) => (
        <Card key={titleWidth}>
          <SkeletonBlock width={96} height={24} radius={radii.pill} />
          <SkeletonBlock width={titleWidth} height={18} />
          <SkeletonBlock height={12} />
          <SkeletonBlock width="45%" height={12} />
          {index === 0 && <SkeletonBlock height={110} radius={radii.control} />}
        </Card>
      ))}
    </Skeleton>
  );
}
