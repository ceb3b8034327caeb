import type { Route } from '@meguricho/domain/catalog/route';
import {
  ROUTE_STATUSES,
  summarizeRoutes,
  type RouteStatus,
  type RouteSummary,
} from '@meguricho/domain/routes/routeList';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardListItem } from '../../../components/ui/CardListItem';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { NO_SCROLL_ANCHOR } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { RouteRow } from './RouteRow';

type ListItem =
  | { type: 'heading'; status: RouteStatus; routeCount: number }
  | { type: 'route'; summary: RouteSummary; isFirst: boolean; isLast: boolean };

function groupByStatus(summaries: readonly RouteSummary[]): ListItem[] {
  return ROUTE_STATUSES.flatMap((status): ListItem[] => {
    const group = summaries.filter((summary) => summary.status === status);
    if (group.length === 0) return [];
    const rows = group.map((summary, index): ListItem => ({
      type: 'route',
      summary,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }));
    return [{ type: 'heading', status, routeCount: group.length }, ...rows];
  });
}

interface RouteListProps extends Pick<
  FlashListProps<ListItem>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** Memoise it: the list scrolls to the top whenever the array changes. */
  routes: readonly Route[];
}

/** Lists started routes first, then completed ones, then the rest. */
export function RouteList({ routes, ...listProps }: RouteListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const contentStyle = useListContentStyle();
  const { visitedSpots } = useProgress();
  const items = useMemo(() => groupByStatus(summarizeRoutes(routes, visitedSpots)), [routes, visitedSpots]);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [routes]);

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionHeader title={t(`routes.status.${item.status}`)} detail={String(item.routeCount)} />
        </View>
      );
    }
    return (
      <CardListItem isFirst={item.isFirst} isLast={item.isLast}>
        <RouteRow {...item.summary} />
      </CardListItem>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (item.type === 'heading' ? item.status : item.summary.route.id)}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm } });
