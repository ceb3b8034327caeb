import type { Route } from '@meguricho/domain/catalog/route';
import { countVisitedSites } from '@meguricho/domain/progress/progress';
import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';

import { NavySurface } from '../../../components/ui/NavySurface';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useFormat } from '../../../hooks/useFormat';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { RouteDrawing } from './RouteDrawing';

const CARD_WIDTH = 268;

interface CarouselEntry {
  route: Route;
  /** Says why the route is suggested. */
  caption: string;
}

function CardGap() {
  return <View style={styles.gap} />;
}

/** Navy cards that scroll sideways, out to the edges of a padded screen. Each draws a map, so few are mounted. */
export function RouteCarousel({ entries }: { entries: readonly CarouselEntry[] }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { visitedSpots } = useProgress();
  const drawingStyle = useHasLargeText() ? styles.smallDrawing : styles.drawing;

  function renderCard({ item: { route, caption } }: { item: CarouselEntry }) {
    const visitedCount = countVisitedSites(route, visitedSpots);
    return (
      <Touchable onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}>
        <NavySurface style={styles.card}>
          <View style={styles.text}>
            <Text variant="name" maxFontSizeMultiplier={1.3}>
              {format.getName(route)}
            </Text>
            <View style={styles.progress}>
              <Text variant="captionStrong" color="accentText" maxFontSizeMultiplier={1.3}>
                {caption}
              </Text>
              {visitedCount > 0 && <ProgressBar value={visitedCount} max={route.siteCount} />}
            </View>
          </View>
          <RouteDrawing route={route} visitedSpotIds={visitedSpots} style={drawingStyle} />
        </NavySurface>
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      data={entries}
      keyExtractor={({ route }) => route.id}
      renderItem={renderCard}
      ItemSeparatorComponent={CardGap}
      initialNumToRender={2}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + SPACING.md}
      decelerationRate="fast"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
  gap: { width: SPACING.md },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    width: CARD_WIDTH,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  text: {
    flex: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  progress: { gap: 6 },
  drawing: { alignSelf: 'center', width: 120 },
  smallDrawing: { alignSelf: 'center', width: 88 },
});
