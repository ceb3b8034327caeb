import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import type { Page, PageCursor } from '../../services/community/paging';
import { usePages } from './usePages';

/** Serves one item a page. The cursor's id is the index of the next page. */
function renderPages(items: readonly string[]) {
  const fetchPage = jest.fn(async (cursor: PageCursor | null): Promise<Page<string>> => {
    const index = Number(cursor?.id ?? 0);
    const nextCursor = index + 1 < items.length ? ({ id: String(index + 1) } as PageCursor) : null;
    return { items: items.slice(index, index + 1), nextCursor };
  });
  const client = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const { result } = renderHook(
    () => usePages({ queryKey: ['pages'], fetchPage, isItemVisible: (item) => item !== 'blocked' }),
    { wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider> },
  );
  const waitForItems = (expectedItems: string[]) =>
    waitFor(() => expect(result.current.pages?.flatMap((page) => page.items)).toEqual(expectedItems));
  return { result, fetchPage, waitForItems };
}

it('reads past pages that hold only blocked items, and no further', async () => {
  const { waitForItems, fetchPage } = renderPages(['blocked', 'blocked', 'first', 'second']);

  await waitForItems(['blocked', 'blocked', 'first']);

  expect(fetchPage).toHaveBeenCalledTimes(3);
});

it('reads only the first page on a refresh', async () => {
  const { result, waitForItems, fetchPage } = renderPages(['first', 'second']);
  await waitForItems(['first']);
  act(() => result.current.controls.loadMore());
  await waitForItems(['first', 'second']);
  fetchPage.mockClear();

  await act(() => result.current.controls.refresh());

  expect(fetchPage.mock.calls).toEqual([[null]]);
});

it('keeps its items when a refresh fails', async () => {
  const { result, waitForItems, fetchPage } = renderPages(['first']);
  await waitForItems(['first']);
  fetchPage.mockRejectedValue(new Error('offline'));

  await act(() => result.current.controls.refresh());

  await waitFor(() => expect(result.current.controls.hasRefreshFailed).toBe(true));
  await waitForItems(['first']);
});
