import type { SpotWithDistance } from '@meguricho/domain/catalog/nearbySpots';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import type { SpotPin } from '@meguricho/domain/map/clusters';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClusteredSpotMap } from '../../../components/map/ClusteredSpotMap';
import { SpotRow } from '../../../components/spots/SpotRow';
import { CardListItem } from '../../../components/ui/CardListItem';
import { Icon } from '../../../components/ui/Icon';
import { NO_SCROLL_ANCHOR } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { useBookmarkedSpotIds } from '../hooks/useBookmarks';
import { useOpenSpot } from '../hooks/useOpenSpot';
import type { CollectionView } from './ViewToggle';

interface SpotCollectionProps {
  view: CollectionView;
  rows: readonly SpotWithDistance[];
  origin: Coordinates | null;
  listHeader: ReactElement;
}

/** Spots as a list or a clustered map, marked as visited or bookmarked. */
export function SpotCollection({ view, rows, origin, listHeader }: SpotCollectionProps) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const { visitedSpots } = useProgress();
  const bookmarkedIds = useBookmarkedSpotIds();
  const openSpot = useOpenSpot();

  const pins = useMemo(
    () =>
      rows.map(({ spot }): SpotPin => {
        if (bookmarkedIds.has(spot.id)) return { spot, variant: 'bookmarked' };
        return { spot, variant: visitedSpots.has(spot.id) ? 'visited' : 'unvisited' };
      }),
    [rows, bookmarkedIds, visitedSpots],
  );

  if (view === 'map') return <ClusteredSpotMap pins={pins} origin={origin} onSelectSpot={openSpot} />;

  const bookmarkMark = (
    <View role="img" aria-label={t('spots.bookmark')}>
      <Icon name="bookmark" size={18} color="accentText" />
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ spot }) => spot.id}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <SpotRow
            {...item}
            isVisited={visitedSpots.has(item.spot.id)}
            trailing={bookmarkedIds.has(item.spot.id) && bookmarkMark}
            onPress={() => openSpot(item.spot)}
          />
        </CardListItem>
      )}
      ListHeaderComponent={listHeader}
      ListHeaderComponentStyle={styles.listHeader}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: SPACING.md } });
