import type { ReactElement } from 'react';

import { CardListItem } from '../ui/CardListItem';
import { SkeletonRows } from '../ui/Skeleton';
import { PagedListView, type PagedListViewProps } from './PagedListView';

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
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === list.items.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
    />
  );
}
