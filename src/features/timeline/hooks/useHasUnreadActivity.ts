import type { Activity } from '@meguricho/domain/community/activity';
import { useEffect, useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useIsActivityVisible } from '../../../hooks/community/useIsActivityVisible';
import { subscribeToLatestActivities } from '../../../services/community/activities';

export function useHasUnreadActivity(): boolean {
  const { firestore } = useServices();
  const { uid } = useSession();
  const isActivityVisible = useIsActivityVisible();
  const [latestActivities, setLatestActivities] = useState<Activity[]>([]);

  useEffect(() => subscribeToLatestActivities(firestore, uid, setLatestActivities), [firestore, uid]);

  return latestActivities.some((activity) => !activity.isRead && isActivityVisible(activity));
}
