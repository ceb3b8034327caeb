import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../../constants/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { getLoadStatus } from '../../../hooks/getLoadStatus';
import { useStoredCopy } from '../../../hooks/useStoredCopy';
import { articleSummarySchema, fetchArticleSummary } from '../../../services/wikipedia/articleSummary';

/** Shows the stored copy until Wikipedia answers. `article` is null with status `ready` when there is none. */
export function useArticleSummary(wikiTitle: string) {
  const services = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.articleSummary(wikiTitle),
    queryFn: () => fetchArticleSummary(services, wikiTitle),
    staleTime: Infinity,
  });
  const storedArticle = useStoredCopy(`articles/${wikiTitle}`, articleSummarySchema, data ?? undefined);
  const article = data === undefined ? (storedArticle ?? undefined) : data;

  return {
    article,
    status: getLoadStatus(article !== undefined, isError && storedArticle === null),
    retry: () => refetch(),
  };
}
