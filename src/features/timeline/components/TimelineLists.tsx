import type { CardVisit } from '@meguricho/domain/community/overlayOwnVisits';
import { isVisitFilterActive, type VisitFilter } from '@meguricho/domain/visits/visitFilter';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitCardList } from '../../../components/community/VisitCardList';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { PagedList } from '../../../hooks/community/usePages';
import { useFollowingTimeline } from '../hooks/useFollowingTimeline';
import { useTimeline } from '../hooks/useTimeline';

interface FilterProps {
  filter: VisitFilter;
  onClearFilter: () => void;
}

interface TimelineListProps extends FilterProps {
  list: PagedList<CardVisit>;
  /** Shown when no filter is active. */
  emptyState: ReactElement;
}

function TimelineList({ list, emptyState, filter, onClearFilter }: TimelineListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<CardVisit>>(null);
  useScrollToTop(listRef);

  const filteredEmptyState = (
    <EmptyState
      picture="search"
      title={t('timeline.empty.title')}
      message={t('timeline.empty.filtered')}
      action={{ label: t('timeline.empty.clearFilter'), onPress: onClearFilter }}
    />
  );
  return (
    <VisitCardList
      ref={listRef}
      list={list}
      emptyState={isVisitFilterActive(filter) ? filteredEmptyState : emptyState}
    />
  );
}

export function AllTimeline(props: FilterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useMemo(() => ({ filter: props.filter }), [props.filter]);
  const list = useTimeline('all', scope);

  const emptyState = (
    <EmptyState
      picture="gate"
      title={t('timeline.empty.title')}
      message={t('timeline.empty.all')}
      action={{ label: t('timeline.empty.record'), onPress: () => navigation.navigate('Record') }}
    />
  );
  return <TimelineList {...props} list={list} emptyState={emptyState} />;
}

export function FollowingTimeline({ onBrowseAll, ...props }: FilterProps & { onBrowseAll: () => void }) {
  const { t } = useTranslation();
  const { list, hasFollowees } = useFollowingTimeline(props.filter);

  const emptyState = (
    <EmptyState
      picture="pilgrims"
      title={t('timeline.empty.title')}
      message={t(hasFollowees ? 'timeline.empty.following' : 'timeline.empty.noFollowees')}
      action={{ label: t('timeline.empty.browseAll'), onPress: onBrowseAll }}
    />
  );
  return <TimelineList {...props} list={list} emptyState={emptyState} />;
}
