import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { RADIUS } from '../../../constants/theme';

export function FormSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={80} radius={RADIUS.card} />
      <SkeletonBlock height={64} radius={RADIUS.card} />
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={52} />
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={96} />
    </Skeleton>
  );
}
