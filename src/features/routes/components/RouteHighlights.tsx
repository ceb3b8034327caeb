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
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import type { CurrentLocation } from '../../../hooks/device/useCurrentLocation';
import { useProgress } from '../../../hooks/progress/useProgress';
import { NearbyRoutes } from './NearbyRoutes';
import { PremiumHint } from './PremiumHint';
import { RouteCarousel } from './RouteCarousel';

/** The top of the Routes tab: routes that are almost complete, routes nearby, and the totals. */
export function RouteHighlights({ location }: { location: CurrentLocation }) {
  const { t } = useTranslation();
  const { hasPremium } = useSession();
  const { routes } = useCatalog();
  const { visitedSpots } = useProgress();
  const summaries = useMemo(() => summarizeRoutes(routes, visitedSpots), [routes, visitedSpots]);

  const almostCompleteEntries = findAlmostCompleteRoutes(summaries).map(({ route, visitedCount }) => ({
    route,
    caption: t('routes.remainingCount', { count: route.siteCount - visitedCount }),
  }));
  const totals = ROUTE_STATUSES.map((status) => ({
    label: t(`routes.status.${status}`),
    value: String(summaries.filter((summary) => summary.status === status).length),
  }));

  return (
    <View style={styles.container}>
      {almostCompleteEntries.length > 0 && (
        <>
          <SectionHeader title={t('routes.almostThere')} />
          <RouteCarousel entries={almostCompleteEntries} />
        </>
      )}
      <NearbyRoutes location={location} />
      {hasPremium ? <StatCard stats={totals} /> : <PremiumHint feature="list" />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md, paddingTop: SPACING.xs } });
