import { filterRoutes, type RouteFilter } from '@meguricho/domain/routes/routeList';
import { sortRoutesByPopularity } from '@meguricho/domain/routes/routePopularity';
import { searchRoutes } from '@meguricho/domain/search/routeSearch';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JournalGate } from '../../../components/JournalGate';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { SPACING } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useCurrentLocation } from '../../../hooks/device/useCurrentLocation';
import { RouteFilterChips } from '../components/RouteFilterChips';
import { RouteHighlights } from '../components/RouteHighlights';
import { RouteList } from '../components/RouteList';

const NO_FILTER: RouteFilter = { region: null, kind: null };

export function RoutesScreen() {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const location = useCurrentLocation({ shouldRequest: false });
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);

  const searchQuery = useDeferredValue(query.trim());
  const isFiltered = searchQuery !== '' || filter.region !== null || filter.kind !== null;
  const routes = useMemo(() => {
    const matchingRoutes = searchQuery
      ? searchRoutes(catalog.routes, searchQuery)
      : sortRoutesByPopularity(catalog);
    return filterRoutes(matchingRoutes, filter);
  }, [catalog, searchQuery, filter]);

  function showAllRoutes() {
    setQuery('');
    setFilter(NO_FILTER);
  }

  return (
    <Screen header={<Header kind="tab" title={t('routes.title')} />}>
      <View style={styles.search}>
        <SearchField label={t('routes.search')} value={query} onChangeText={setQuery} />
      </View>
      <View style={styles.filters}>
        <RouteFilterChips filter={filter} onChange={setFilter} />
      </View>
      <JournalGate skeleton={<SkeletonRows rowCount={8} />}>
        <RouteList
          routes={routes}
          ListHeaderComponent={isFiltered ? null : <RouteHighlights routes={routes} location={location} />}
          ListEmptyComponent={
            <EmptyState
              picture="search"
              title={t('routes.noMatch.title')}
              message={t('routes.noMatch.message')}
              action={{ label: t('routes.noMatch.action'), onPress: showAllRoutes }}
            />
          }
        />
      </JournalGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: SPACING.xs },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
