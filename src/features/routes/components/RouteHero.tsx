import type { Route } from '@meguricho/domain/catalog/route';
import { countVisitedSites, type SpotIdLookup } from '@meguricho/domain/progress/progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/ui/ProgressBar';
import { ProgressCounter } from '../../../components/ui/ProgressCounter';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useRouteAreaName } from '../hooks/useRouteAreaName';
import { RouteDrawing } from './RouteDrawing';

interface RouteHeroProps {
  route: Route;
  visitedSpotIds: SpotIdLookup;
  nextSpotId?: string;
  /** Names the circuit that the figures belong to. */
  circuitName?: string;
}

/** A route's name, drawing and progress, for a navy background. */
export function RouteHero({ route, visitedSpotIds, nextSpotId, circuitName }: RouteHeroProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const areaName = useRouteAreaName(route);
  const visitedCount = countVisitedSites(route, visitedSpotIds);

  return (
    <View>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
        {format.getName(route)}
      </Text>
      <Text color="textSecondary" maxFontSizeMultiplier={1.3}>
        {format.getSecondaryName(route)}
      </Text>
      <View style={styles.columns}>
        <View
          accessible
          aria-label={t('routes.progress', { visitedCount, siteCount: route.siteCount })}
          style={styles.counter}
        >
          <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {circuitName ?? areaName}
          </Text>
          <ProgressCounter value={visitedCount} max={route.siteCount} color="accent" />
        </View>
        <RouteDrawing
          hasScaleBar
          route={route}
          visitedSpotIds={visitedSpotIds}
          nextSpotId={nextSpotId}
          style={styles.drawing}
        />
      </View>
      <ProgressBar value={visitedCount} max={route.siteCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -SPACING.sm,
    paddingBottom: SPACING.md,
  },
  counter: { flex: 1 },
  drawing: { width: '58%', maxWidth: 280 },
});
