import { listedActivitySchema, type ListedActivity } from '@meguricho/domain/community/listedActivity';
import { useEffect } from 'react';
import { z } from 'zod';

import { queryKeys } from '../../../constants/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useIsActivityVisible } from '../../../hooks/community/useIsActivityVisible';
import { getPagedListStatus, usePages, type PagedList } from '../../../hooks/community/usePages';
import { useStoredCopy } from '../../../hooks/useStoredCopy';
import { fetchActivityPage, markActivitiesRead } from '../../../services/community/activities';

const storedActivitiesSchema = z.array(listedActivitySchema);

/** Marks each page as read on the server when it loads. Its rows keep their unread mark until the next refresh. */
export function useActivities(): PagedList<ListedActivity> {
  const { firestore } = useServices();
  const { uid } = useSession();
  const isActivityVisible = useIsActivityVisible();

  function isItemVisible(activity: ListedActivity): boolean {
    const isActorDeleted = activity.actorId !== null && activity.actor === null;
    return !isActorDeleted && isActivityVisible(activity);
  }

  const { pages, controls } = usePages({
    queryKey: queryKeys.activities(),
    fetchPage: (cursor) => fetchActivityPage(firestore, uid, cursor),
    isItemVisible,
  });
  const storedActivities = useStoredCopy('activities', storedActivitiesSchema, pages?.[0]?.items);

  const lastPage = pages?.at(-1);
  useEffect(() => {
    const unreadActivities = lastPage?.items.filter((activity) => !activity.isRead) ?? [];
    markActivitiesRead(
      firestore,
      unreadActivities.map((activity) => activity.id),
    );
  }, [firestore, lastPage]);

  // A stored activity has been on screen before.
  const activities =
    pages?.flatMap((page) => page.items) ??
    storedActivities?.map((activity) => ({ ...activity, isRead: true }));
  const items = activities?.filter(isItemVisible) ?? [];
  return { ...controls, items, status: getPagedListStatus(items, controls) };
}
