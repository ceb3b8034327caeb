import type { Route } from '@meguricho/domain/catalog/route';
import { countVisitedSites } from '@meguricho/domain/progress/progress';
import { StyleSheet, View } from 'react-native';

import { ShareCardFrame } from '../../../components/sharing/ShareCardFrame';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { ProgressCounter } from '../../../components/ui/ProgressCounter';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/createFormatter';
import type { RouteView } from '../hooks/useRouteView';
import { RouteDrawing } from './RouteDrawing';

export function RouteShareCard({ route, view }: { route: Route; view: RouteView }) {
  const format = useFormat();
  const visitedCount = countVisitedSites(route, view.visitedSpots);

  return (
    <ShareCardFrame>
      <View>
        <Text variant="heading">{format.getName(route)}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(format.getSecondaryName(route), view.circuitName)}
        </Text>
      </View>
      <RouteDrawing route={route} visitedSpotIds={view.visitedSpots} style={styles.drawing} />
      <View style={styles.progress}>
        <ProgressCounter value={visitedCount} max={route.siteCount} color="accent" />
        <ProgressBar value={visitedCount} max={route.siteCount} />
      </View>
    </ShareCardFrame>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%' },
  progress: { marginTop: -48 },
});
