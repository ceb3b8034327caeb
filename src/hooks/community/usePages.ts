import {
  skipToken,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Page, PageCursor } from '../../services/community/paging';
import { getLoadStatus, type LoadStatus } from '../getLoadStatus';

const STALE_TIME_MS = 10 * 60 * 1000;

export interface PageControls {
  hasMore: boolean;
  /** The last page has been read. */
  isComplete: boolean;
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  /** The first page could not be read, so any items shown are from an earlier read. */
  hasRefreshFailed: boolean;
  isRefreshing: boolean;
  loadMore: () => void;
  refresh: () => Promise<void>;
}

export interface PagedList<Item> extends PageControls {
  items: readonly Item[];
  status: LoadStatus;
}

interface PagesOptions<Item> {
  queryKey: QueryKey;
  /** Null delays the first request. */
  fetchPage: ((cursor: PageCursor | null) => Promise<Page<Item>>) | null;
  isItemVisible: (item: Item) => boolean;
}

/** A list with no visible item is ready, and so empty, only once its last page has been read. */
export function getPagedListStatus(items: readonly unknown[], controls: PageControls): LoadStatus {
  return getLoadStatus(
    items.length > 0 || controls.isComplete,
    controls.hasRefreshFailed || controls.hasLoadMoreFailed,
  );
}

/** Loads the pages of a server list. `pages` is undefined until the first one arrives. */
export function usePages<Item>({ queryKey, fetchPage, isItemVisible }: PagesOptions<Item>) {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, isError, isFetching, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: fetchPage ? ({ pageParam }) => fetchPage(pageParam) : skipToken,
      initialPageParam: null as PageCursor | null,
      getNextPageParam: (lastPage: Page<Item>) => lastPage.nextCursor,
      // A list that is opened again starts from a fresh first page, without visits that have turned private.
      gcTime: 0,
      staleTime: STALE_TIME_MS,
      // Refetching a longer list would read every page again and move it under the reader.
      refetchOnWindowFocus: ({ state }) => state.status === 'error' || state.data?.pages.length === 1,
      structuralSharing: false,
    });

  const canLoadMore = hasNextPage && !isFetching;
  const isLastPageBlank = data?.pages.at(-1)?.items.some(isItemVisible) === false;

  // A page of blocked or malformed items does not lengthen the list, so scrolling would not ask for the next.
  useEffect(() => {
    if (isLastPageBlank && canLoadMore && !isError) fetchNextPage();
  }, [data, isLastPageBlank, canLoadMore, isError, fetchNextPage]);

  async function refresh() {
    setIsRefreshing(true);
    // Loaded pages are refetched one after another, so only the first is kept.
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      queryKey,
      (loaded) => loaded && { pages: loaded.pages.slice(0, 1), pageParams: loaded.pageParams.slice(0, 1) },
    );
    await queryClient.refetchQueries({ queryKey, exact: true });
    setIsRefreshing(false);
  }

  const controls: PageControls = {
    hasMore: hasNextPage,
    isComplete: data !== undefined && !hasNextPage,
    isLoadingMore: isFetchingNextPage,
    hasLoadMoreFailed: isFetchNextPageError && !isFetching,
    hasRefreshFailed: isError && !isFetchNextPageError,
    isRefreshing,
    loadMore: () => {
      if (canLoadMore) fetchNextPage();
    },
    refresh,
  };
  return { pages: data?.pages, controls };
}
