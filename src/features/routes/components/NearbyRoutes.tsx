import { findNearbyRoutes, NEARBY_ROUTE_RADIUS_METERS } from '@meguricho/domain/routes/routeList';
import { openSettings } from 'expo-linking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import type { CurrentLocation } from '../../../hooks/device/useCurrentLocation';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useFormat } from '../../../hooks/useFormat';
import { RouteCarousel } from './RouteCarousel';

export function NearbyRoutes({ location: { status, coordinates, retry } }: { location: CurrentLocation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const { visitedSpots } = useProgress();
  const nearbyRoutes = useMemo(
    () => (coordinates ? findNearbyRoutes(catalog, visitedSpots, coordinates) : []),
    [catalog, visitedSpots, coordinates],
  );

  if (nearbyRoutes.length > 0) {
    const entries = nearbyRoutes.map(({ route, distanceMeters }) => ({
      route,
      caption: t('routes.nearby.distance', { distance: format.formatDistance(distanceMeters) }),
    }));
    return (
      <>
        <SectionHeader title={t('routes.nearby.title')} />
        <RouteCarousel entries={entries} />
      </>
    );
  }

  const actions = {
    undetermined: retry,
    timedOut: retry,
    denied: openSettings,
    locating: undefined,
    located: undefined,
  };
  return (
    <Card isFlush>
      <ListRow
        icon="navigate-outline"
        title={t(`routes.nearby.status.${status}`, {
          distance: format.formatDistance(NEARBY_ROUTE_RADIUS_METERS),
        })}
        onPress={actions[status]}
      />
    </Card>
  );
}
