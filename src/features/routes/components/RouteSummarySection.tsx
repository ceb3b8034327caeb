import type { Route } from '@meguricho/domain/catalog/route';
import { countVisitedSites } from '@meguricho/domain/progress/progress';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useLanguage } from '../../../hooks/useLanguage';
import type { RouteView } from '../hooks/useRouteView';
import { CircuitPicker } from './CircuitPicker';
import { NewCircuitSheet } from './NewCircuitSheet';
import { RouteBadgeCard } from './RouteBadgeCard';
import { RouteStatisticsCard } from './RouteStatisticsCard';
import { SiteRow } from './SiteRow';

/** Up to this many sites, the next one is easy to find in the list itself. */
const SHORT_ROUTE_SITE_COUNT = 10;

interface RouteSummarySectionProps {
  route: Route;
  view: RouteView;
  onOpenSite: (spotId: string) => void;
}

/** Everything between the navy header and the list of sites. */
export function RouteSummarySection({ route, view, onOpenSite }: RouteSummarySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description = useLanguage() === 'ja' ? route.descriptionJa : route.descriptionEn;
  const [isStartingCircuit, setIsStartingCircuit] = useState(false);
  const { siteCount } = route;
  const stopCount = route.sites.length;
  const isNextSitePinned =
    siteCount > SHORT_ROUTE_SITE_COUNT && countVisitedSites(route, view.visitedSpots) > 0;

  return (
    <View style={styles.section}>
      <RouteBadgeCard route={route} />
      <RouteStatisticsCard route={route} visitedSpots={view.visitedSpots} />
      {isNextSitePinned && view.nextSite && (
        <Card isFlush>
          <SiteRow isNext site={view.nextSite} onPress={onOpenSite} />
        </Card>
      )}
      {view.circuits.length > 0 && <CircuitPicker view={view} />}
      {!!description && <Text color="textSecondary">{description}</Text>}
      {stopCount > siteCount && <Notice message={t('routes.repeatedSites', { stopCount, siteCount })} />}
      <View style={styles.actions}>
        <Button
          isCompact
          icon="checkmark-done"
          label={t('routes.tick.start')}
          onPress={() =>
            navigation.navigate('TickRoute', {
              routeId: route.id,
              circuitNumber: view.circuit?.circuitNumber,
            })
          }
          style={styles.action}
        />
        <Button
          isCompact
          variant="outline"
          icon="repeat"
          label={t('routes.circuit.start')}
          onPress={() => setIsStartingCircuit(true)}
          style={styles.action}
        />
      </View>
      <SectionHeader title={t('routes.siteCount', { count: siteCount })} />
      {isStartingCircuit && (
        <NewCircuitSheet
          routeId={route.id}
          onStarted={() => view.chooseCircuit('latest')}
          onClose={() => setIsStartingCircuit(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
