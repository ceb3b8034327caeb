import { NEARBY_RADIUS_METERS } from '@meguricho/domain/catalog/nearbySpots';
import { SPOT_CATEGORIES, type SpotCategory } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller } from '../../../components/ui/Chip';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { useNearbySpots } from '../../../hooks/catalog/useNearbySpots';
import { useProgress } from '../../../hooks/progress/useProgress';
import { SpotCollection } from './SpotCollection';
import type { CollectionView } from './ViewToggle';

const RADIUS_KILOMETERS = NEARBY_RADIUS_METERS / 1000;

export function NearbyResults({ origin, view }: { origin: Coordinates; view: CollectionView }) {
  const { t } = useTranslation();
  const { visitedSpots } = useProgress();
  const { spots, nearestSpots } = useNearbySpots(origin);
  const [category, setCategory] = useState<SpotCategory | null>(null);
  const [hidesVisited, setHidesVisited] = useState(false);
  const hasSpotsInRange = spots.length > 0;

  const rows = useMemo(
    () =>
      (hasSpotsInRange ? spots : nearestSpots)
        .filter(({ spot }) => category === null || spot.category === category)
        .filter(({ spot }) => !hidesVisited || !visitedSpots.has(spot.id)),
    [hasSpotsInRange, spots, nearestSpots, category, hidesVisited, visitedSpots],
  );

  function clearFilters() {
    setCategory(null);
    setHidesVisited(false);
  }

  const listHeader = hasSpotsInRange ? (
    <SectionHeader
      title={t('spots.nearby.inRange', { radius: RADIUS_KILOMETERS })}
      detail={t('common.placeCount', { count: rows.length })}
    />
  ) : (
    <Notice icon="compass-outline" message={t('spots.nearby.noneInRange', { radius: RADIUS_KILOMETERS })} />
  );

  return (
    <>
      <View style={styles.filters}>
        <ChipScroller>
          {SPOT_CATEGORIES.map((value) => (
            <Chip
              key={value}
              label={t(`common.category.${value}`)}
              isSelected={category === value}
              onPress={() => setCategory(category === value ? null : value)}
            />
          ))}
          <Chip
            label={t('spots.nearby.notVisited')}
            isSelected={hidesVisited}
            onPress={() => setHidesVisited(!hidesVisited)}
          />
        </ChipScroller>
      </View>
      {rows.length > 0 ? (
        <SpotCollection view={view} rows={rows} origin={origin} listHeader={listHeader} />
      ) : (
        <ScrollableBody>
          <EmptyState
            picture="search"
            title={t('spots.nearby.noMatch')}
            message={t('spots.nearby.noMatchMessage')}
            action={{ label: t('spots.nearby.clearFilters'), onPress: clearFilters }}
          />
        </ScrollableBody>
      )}
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: SPACING.sm } });
