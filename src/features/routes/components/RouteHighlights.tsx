import type { Route } from '@meguricho/domain/catalog/route';
import {
  findAlmostCompleteRoutes,
  ROUTE_STATUSES,
  summarizeRoutes,
} from '@meguricho/domain/routes/routeList';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/ui/SectionHeader';
import { StatCard } from '../../../components/ui/StatCard';
import { SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import type { CurrentLocation } from '../../../hooks/device/useCurrentLocation';
import { useProgress } from '../../../hooks/progress/useProgress';
import { NearbyRoutes } from './NearbyRoutes';
import { PremiumHint } from './PremiumHint';
import { RouteCarousel } from './RouteCarousel';

const POPULAR_ROUTE_COUNT = 5;

interface RouteHighlightsProps {
  /** Every route, the best known first. */
  routes: readonly Route[];
  location: CurrentLocation;
}

/** The top of the Routes tab: routes to finish or else to start, routes nearby, and the totals. */
export function RouteHighlights({ routes, location }: RouteHighlightsProps) {
  const { t } = useTranslation();
  const { hasPremium } = useSession();
  const { visitedSpots } = useProgress();
  const summaries = useMemo(() => summarizeRoutes(routes, visitedSpots), [routes, visitedSpots]);

  const almostCompleteEntries = findAlmostCompleteRoutes(summaries).map(({ route, visitedCount }) => ({
    route,
    caption: t('routes.remainingCount', { count: route.siteCount - visitedCount }),
  }));
  // A nationwide route takes years, so it is not suggested as a first one.
  const popularEntries = summaries
    .filter(({ route, status }) => status === 'notStarted' && route.region !== 'nationwide')
    .slice(0, POPULAR_ROUTE_COUNT)
    .map(({ route }) => ({ route, caption: t('routes.siteCount', { count: route.siteCount }) }));
  const hasStartedRoute = almostCompleteEntries.length > 0;
  const totals = ROUTE_STATUSES.map((status) => ({
    label: t(`routes.status.${status}`),
    value: String(summaries.filter((summary) => summary.status === status).length),
  }));

  return (
    <View style={styles.container}>
      <SectionHeader title={t(hasStartedRoute ? 'routes.almostThere' : 'routes.popular')} />
      <RouteCarousel entries={hasStartedRoute ? almostCompleteEntries : popularEntries} />
      <NearbyRoutes location={location} />
      {hasPremium ? <StatCard stats={totals} /> : <PremiumHint feature="list" />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md, paddingTop: SPACING.xs } });
