import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { RADIUS } from '../../../constants/theme';

export function VisitDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={240} radius={RADIUS.card} />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={68} radius={RADIUS.button} />
      <SkeletonBlock height={180} radius={RADIUS.card} />
    </Skeleton>
  );
}
