import type { JournalVisit } from '@meguricho/domain/visits/journalVisit';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardListItem } from '../../../components/ui/CardListItem';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { VisitRow } from '../../../components/visits/VisitRow';
import { NO_SCROLL_ANCHOR } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useListContentStyle } from '../../../hooks/useListContentStyle';

interface JournalSearchResultsProps {
  results: readonly JournalVisit[];
  hasVisits: boolean;
  onShowAll: () => void;
}

function NoResults({ hasVisits, onShowAll }: Omit<JournalSearchResultsProps, 'results'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (hasVisits) {
    return (
      <EmptyState
        picture="search"
        title={t('visits.search.noMatchTitle')}
        message={t('visits.search.noMatchMessage')}
        action={{ label: t('visits.search.showAll'), onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      picture="book"
      title={t('visits.search.emptyTitle')}
      message={t('visits.search.emptyMessage')}
      action={{ label: t('common.tabs.record'), onPress: () => navigation.navigate('Record') }}
    />
  );
}

export function JournalSearchResults({ results, ...noResultsProps }: JournalSearchResultsProps) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();

  return (
    <FlashList
      data={results}
      keyExtractor={(visit) => visit.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        results.length > 0 ? (
          <SectionHeader title={t('common.visitCount', { count: results.length })} />
        ) : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<NoResults {...noResultsProps} />}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === results.length - 1}>
          <VisitRow visit={item} />
        </CardListItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs },
});
