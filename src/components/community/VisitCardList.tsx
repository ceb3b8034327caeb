import type { CardVisit } from '@meguricho/domain/community/overlayOwnVisits';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { PagedListView, type PagedListViewProps } from './PagedListView';
import { VisitCard } from './VisitCard';
import { VisitCardSkeleton } from './VisitCardSkeleton';

type VisitCardListProps = Pick<
  PagedListViewProps<CardVisit>,
  'ref' | 'list' | 'header' | 'hasNavyHeader' | 'emptyState'
>;

function renderCard({ item }: { item: CardVisit }) {
  return (
    <View style={styles.item}>
      <VisitCard visit={item} />
    </View>
  );
}

export function VisitCardList(props: VisitCardListProps) {
  return <PagedListView {...props} renderItem={renderCard} skeleton={<VisitCardSkeleton />} />;
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
