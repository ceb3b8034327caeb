import type { CardVisit } from '@meguricho/domain/community/overlayOwnVisits';
import { isVisitFilterActive, type VisitFilter } from '@meguricho/domain/visits/visitFilter';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitCardList } from '../../../components/community/VisitCardList';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { TimelineTab } from '../hooks/useTimeline';
import { useTimelineTab } from '../hooks/useTimelineTab';

interface TimelineListProps {
  tab: TimelineTab;
  filter: VisitFilter;
  onClearFilter: () => void;
  onBrowseAll: () => void;
}

/** One list serves both tabs and every filter, so that a change reuses the mounted cards. */
export function TimelineList({ tab, filter, onClearFilter, onBrowseAll }: TimelineListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { list, hasFollowees } = useTimelineTab(tab, filter);
  const listRef = useRef<FlashListRef<CardVisit>>(null);
  useScrollToTop(listRef);
  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [tab, filter]);

  function getEmptyStateProps() {
    if (isVisitFilterActive(filter)) {
      const action = { label: t('timeline.empty.clearFilter'), onPress: onClearFilter };
      return { picture: 'search', message: t('timeline.empty.filtered'), action } as const;
    }
    if (tab === 'following') {
      const message = t(hasFollowees ? 'timeline.empty.following' : 'timeline.empty.noFollowees');
      const action = { label: t('timeline.empty.browseAll'), onPress: onBrowseAll };
      return { picture: 'pilgrims', message, action } as const;
    }
    const action = { label: t('timeline.empty.record'), onPress: () => navigation.navigate('Record') };
    return { picture: 'gate', message: t('timeline.empty.all'), action } as const;
  }

  return (
    <VisitCardList
      ref={listRef}
      list={list}
      emptyState={<EmptyState title={t('timeline.empty.title')} {...getEmptyStateProps()} />}
    />
  );
}
