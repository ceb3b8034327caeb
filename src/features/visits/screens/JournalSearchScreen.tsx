import {
  EMPTY_VISIT_FILTER,
  isVisitFilterActive,
  type VisitFilter,
} from '@meguricho/domain/visits/visitFilter';
import { listVisitYears, searchVisits } from '@meguricho/domain/visits/visitSearch';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JournalGate } from '../../../components/JournalGate';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { ActiveFilterChips } from '../../../components/visits/ActiveFilterChips';
import { VisitFilterSheet } from '../../../components/visits/VisitFilterSheet';
import { SPACING } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useVisits } from '../../../hooks/journal/useJournal';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { JournalSearchResults } from '../components/JournalSearchResults';

export function JournalSearchScreen({ route }: RootScreenProps<'JournalSearch'>) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const visits = useVisits();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<VisitFilter>({
    ...EMPTY_VISIT_FILTER,
    prefectureCode: route.params?.prefectureCode ?? null,
  });
  const [isFilterVisible, setIsFilterVisible] = useState(false);

  const deferredQuery = useDeferredValue(query);
  const results = useMemo(
    () => searchVisits(visits, catalog, deferredQuery, filter),
    [visits, catalog, deferredQuery, filter],
  );
  const years = useMemo(() => listVisitYears(visits), [visits]);
  const isFiltered = isVisitFilterActive(filter);

  function showAllVisits() {
    setQuery('');
    setFilter(EMPTY_VISIT_FILTER);
  }

  return (
    <Screen
      header={
        <Header title={t('visits.search.title')}>
          <IconButton
            icon="options-outline"
            label={t(isFiltered ? 'visits.search.filterActive' : 'visits.search.filter')}
            hasDot={isFiltered}
            onPress={() => setIsFilterVisible(true)}
          />
        </Header>
      }
    >
      <View style={styles.field}>
        <SearchField label={t('visits.search.field')} value={query} onChangeText={setQuery} />
      </View>
      <ActiveFilterChips filter={filter} onChange={setFilter} />
      <JournalGate skeleton={<SkeletonRows />}>
        <JournalSearchResults results={results} hasVisits={visits.length > 0} onShowAll={showAllVisits} />
      </JournalGate>
      <VisitFilterSheet
        isVisible={isFilterVisible}
        filter={filter}
        years={years}
        onChange={setFilter}
        onClose={() => setIsFilterVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
