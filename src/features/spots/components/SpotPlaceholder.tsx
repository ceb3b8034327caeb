import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/ui/ErrorState';
import { NotAvailableState } from '../../../components/ui/NotAvailableState';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { RADIUS } from '../../../constants/theme';
import type { SpotState } from '../../../hooks/catalog/useSpot';

export function SpotSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={170} radius={RADIUS.card} />
      <SkeletonBlock width="60%" height={24} />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="75%" />
    </Skeleton>
  );
}

/** Stands in for a spot that is loading, unknown or unreachable. */
export function SpotPlaceholder({ status, retry }: Omit<SpotState, 'spot'>) {
  const { t } = useTranslation();
  if (status === 'missing') return <NotAvailableState message={t('spots.notFound')} />;
  return status === 'error' ? <ErrorState onRetry={retry} /> : <SpotSkeleton />;
}
