import type { SpotWithDistance } from '@meguricho/domain/catalog/nearbySpots';
import type { Spot } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { findResultSite } from '@meguricho/domain/search/siteSearch';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { NO_SCROLL_ANCHOR } from '../../constants/lists';
import { SPACING } from '../../constants/theme';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useSelectSpot } from '../../hooks/catalog/useSelectSpot';
import { useSpotSearch } from '../../hooks/catalog/useSpotSearch';
import { useProgress } from '../../hooks/progress/useProgress';
import { useFormat } from '../../hooks/useFormat';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useTheme } from '../../hooks/useTheme';
import type { Detail } from '../DetailLine';
import { Button } from '../ui/Button';
import { CardListItem } from '../ui/CardListItem';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { SpotRow } from './SpotRow';

interface SpotSearchListProps {
  query: string;
  origin: Coordinates | null;
  /** Called once the spot is stored on the device, so `useCatalog().getSpot` finds it. */
  onSelect: (spot: Spot) => void;
  /** Offers to request a spot that the catalogue lacks. */
  onRequestSpot?: () => void;
}

export function SpotSearchList({ query, origin, onSelect, onRequestSpot }: SpotSearchListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const catalog = useCatalog();
  const contentStyle = useListContentStyle();
  const { visitedSpots } = useProgress();
  const selectSpot = useSelectSpot(onSelect);
  const { results, isSearchingServer, hasServerFailed, retry } = useSpotSearch(query, origin);
  const listRef = useRef<FlashListRef<SpotWithDistance>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function getRouteDetails(spot: Spot): Detail[] | undefined {
    const membership = findResultSite(catalog, spot.id, query);
    return membership
      ? [format.getName(membership.route), format.formatSiteLabel(membership.site)]
      : undefined;
  }

  const serverStatus = (
    <View style={styles.serverStatus}>
      {isSearchingServer && (
        <ActivityIndicator accessibilityLabel={t('spotSearch.searching')} color={colors.textSecondary} />
      )}
      {hasServerFailed && (
        <Notice
          icon="cloud-offline-outline"
          message={t('spotSearch.deviceOnly')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
    </View>
  );

  if (results.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      >
        <EmptyState
          picture="search"
          title={t(isSearchingServer ? 'spotSearch.searching' : 'spotSearch.empty.title')}
          message={t('spotSearch.empty.message')}
          action={onRequestSpot && { label: t('spotSearch.requestSpot'), onPress: onRequestSpot }}
        />
        {serverStatus}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ spot }) => spot.id}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === results.length - 1}>
          <SpotRow
            {...item}
            routeDetails={getRouteDetails(item.spot)}
            isVisited={visitedSpots.has(item.spot.id)}
            onPress={() => selectSpot(item.spot)}
          />
        </CardListItem>
      )}
      ListFooterComponent={
        <View style={styles.footer}>
          {onRequestSpot && (
            <Button
              variant="link"
              icon="add-circle-outline"
              label={t('spotSearch.notListed')}
              onPress={onRequestSpot}
            />
          )}
          {serverStatus}
        </View>
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
  serverStatus: { minHeight: SPACING.xl },
});
