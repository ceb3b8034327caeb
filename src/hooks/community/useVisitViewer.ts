import { useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import type { VisitViewer } from '../../services/community/publicVisits';
import { useCatalog } from '../catalog/useCatalog';

export function useVisitViewer(): VisitViewer {
  const { firestore } = useServices();
  const { uid } = useSession();
  const catalog = useCatalog();
  return useMemo(
    () => ({ firestore, uid, isSpotOnDevice: (spotId) => catalog.getSpot(spotId) !== undefined }),
    [firestore, uid, catalog],
  );
}
