import type { ReactElement } from 'react';

import { CardListItem } from '../ui/CardListItem';
import { SkeletonRows } from '../ui/Skeleton';
import { PagedListView, type PagedListViewProps } from './PagedListView';

/** In screens. A page of rows is under two screens long, so a larger value would load the second page at once. */
const END_REACHED_THRESHOLD = 0.3;

interface PagedRowListProps<Item> extends Pick<PagedListViewProps<Item>, 'list' | 'emptyState'> {
  renderRow: (item: Item) => ReactElement;
}

/** A `PagedListView` whose rows form one card. */
export function PagedRowList<Item extends { id: string }>({
  list,
  emptyState,
  renderRow,
}: PagedRowListProps<Item>) {
  return (
    <PagedListView
      list={list}
      emptyState={emptyState}
      skeleton={<SkeletonRows />}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === list.items.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
    />
  );
}
