import type { Activity } from '@meguricho/domain/community/activity';
import { useEffect, useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useIsActivityVisible } from '../../../hooks/community/useIsActivityVisible';
import { subscribeToNewestActivity } from '../../../services/community/activities';

export function useHasUnreadActivity(): boolean {
  const { firestore } = useServices();
  const { uid } = useSession();
  const isActivityVisible = useIsActivityVisible();
  const [activity, setActivity] = useState<Activity | null>(null);

  useEffect(() => subscribeToNewestActivity(firestore, uid, setActivity), [firestore, uid]);

  return activity !== null && !activity.isRead && isActivityVisible(activity);
}
