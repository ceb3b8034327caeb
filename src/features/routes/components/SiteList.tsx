import type { RouteSite } from '@meguricho/domain/catalog/route';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { CardListItem } from '../../../components/ui/CardListItem';
import { NO_SCROLL_ANCHOR } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import type { RouteView } from '../hooks/useRouteView';
import { SiteRow } from './SiteRow';

interface SiteListProps extends Pick<FlashListProps<RouteSite>, 'ListHeaderComponent' | 'onScroll'> {
  view: RouteView;
  /** Makes the rows checkboxes. */
  selectedSpotIds?: ReadonlySet<string>;
  onPressSite: (spotId: string) => void;
}

/** The list's header reaches from edge to edge; only the rows have side margins. */
export function SiteList({ view, selectedSpotIds, onPressSite, ...listProps }: SiteListProps) {
  const { paddingBottom } = useListContentStyle();
  const { sites, visitedSpots, nextSite } = view;

  return (
    <FlashList
      data={sites}
      keyExtractor={({ orderNo, spotId }) => `${orderNo}:${spotId}`}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item: site, index }) => (
        <View style={styles.item}>
          <CardListItem isFirst={index === 0} isLast={index === sites.length - 1}>
            <SiteRow
              site={site}
              visitDate={visitedSpots.get(site.spotId)?.lastVisitDate}
              isNext={!selectedSpotIds && site === nextSite}
              isSelected={selectedSpotIds?.has(site.spotId)}
              onPress={onPressSite}
            />
          </CardListItem>
        </View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: SPACING.lg } });
