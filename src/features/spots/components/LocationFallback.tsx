import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import type { CurrentLocation } from '../../../hooks/device/useCurrentLocation';

/** What Nearby shows while it has no position. */
export function LocationFallback({ location: { status, retry } }: { location: CurrentLocation }) {
  const { t } = useTranslation();

  if (status === 'locating') return <SkeletonRows />;
  if (status === 'timedOut')
    return (
      <ErrorState
        title={t('spots.nearby.timedOut')}
        message={t('spots.nearby.timedOutMessage')}
        onRetry={retry}
      />
    );

  const action =
    status === 'denied'
      ? { label: t('common.openSettings'), onPress: openSettings }
      : { label: t('spots.nearby.allow'), onPress: retry };
  return (
    <EmptyState
      picture="pin"
      title={t('spots.nearby.denied')}
      message={t('spots.nearby.deniedMessage')}
      action={action}
    />
  );
}
