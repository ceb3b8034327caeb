import type { SpotWithDistance } from '@meguricho/domain/catalog/nearbySpots';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import type { SpotPin } from '@meguricho/domain/map/clusters';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClusteredSpotMap } from '../../../components/map/ClusteredSpotMap';
import { SpotRow } from '../../../components/spots/SpotRow';
import { CardListItem } from '../../../components/ui/CardListItem';
import { NO_SCROLL_ANCHOR } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useSelectSpot } from '../../../hooks/catalog/useSelectSpot';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { useBookmarkedSpotIds } from '../hooks/useBookmarks';
import type { CollectionView } from './ViewToggle';

interface SpotCollectionProps {
  view: CollectionView;
  rows: readonly SpotWithDistance[];
  origin: Coordinates | null;
  listHeader: ReactElement;
  /** False for a list in which every row would have the mark. */
  hasBookmarkMarks?: boolean;
}

/** Spots as a list or a clustered map, marked as visited or bookmarked. */
export function SpotCollection({
  view,
  rows,
  origin,
  listHeader,
  hasBookmarkMarks = true,
}: SpotCollectionProps) {
  const navigation = useNavigation();
  const contentStyle = useListContentStyle();
  const { visitedSpots } = useProgress();
  const bookmarkedIds = useBookmarkedSpotIds();
  const openSpot = useSelectSpot(({ id }) => navigation.navigate('SpotDetail', { spotId: id }));

  const pins = useMemo(
    () =>
      rows.map(({ spot }): SpotPin => {
        if (visitedSpots.has(spot.id)) return { spot, variant: 'visited' };
        return { spot, variant: bookmarkedIds.has(spot.id) ? 'bookmarked' : 'unvisited' };
      }),
    [rows, bookmarkedIds, visitedSpots],
  );

  if (view === 'map') return <ClusteredSpotMap pins={pins} origin={origin} onSelectSpot={openSpot} />;

  return (
    <FlashList
      data={rows}
      keyExtractor={({ spot }) => spot.id}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <SpotRow
            {...item}
            isVisited={visitedSpots.has(item.spot.id)}
            isBookmarked={hasBookmarkMarks && bookmarkedIds.has(item.spot.id)}
            onPress={() => openSpot(item.spot)}
          />
        </CardListItem>
      )}
      ListHeaderComponent={listHeader}
      ListHeaderComponentStyle={styles.listHeader}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: SPACING.md } });
