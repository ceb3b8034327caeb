import type { JournalVisit } from '@meguricho/domain/visits/journalVisit';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalPlaceholder } from '../../../components/JournalPlaceholder';
import { CardListItem } from '../../../components/ui/CardListItem';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { VisitRow } from '../../../components/visits/VisitRow';
import { NO_SCROLL_ANCHOR } from '../../../constants/lists';
import { useJournalStatus, useVisits } from '../../../hooks/journal/useJournal';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { OwnProfileHeader } from '../components/OwnProfileHeader';

function NoVisits() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useJournalStatus();

  if (status !== 'ready') return <JournalPlaceholder skeleton={<SkeletonRows rowCount={3} />} />;
  return (
    <EmptyState
      picture="gate"
      title={t('profile.empty.title')}
      message={t('profile.empty.own')}
      action={{ label: t('profile.empty.record'), onPress: () => navigation.navigate('Record') }}
    />
  );
}

export function ProfileScreen() {
  const visits = useVisits();
  const contentStyle = useListContentStyle();
  const listRef = useRef<FlashListRef<JournalVisit>>(null);
  useScrollToTop(listRef);

  return (
    <Screen hasNavyTop>
      <FlashList
        ref={listRef}
        data={visits}
        keyExtractor={(visit) => visit.id}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        ListHeaderComponent={OwnProfileHeader}
        ListEmptyComponent={NoVisits}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === visits.length - 1}>
            <VisitRow visit={item} />
          </CardListItem>
        )}
      />
    </Screen>
  );
}
