import { useCallback, useState } from 'react';

export function useSiteSelection() {
  const [selectedSpotIds, setSelectedSpotIds] = useState<ReadonlySet<string>>(new Set());

  const toggleSpot = useCallback((spotId: string) => {
    setSelectedSpotIds((current) => {
      const next = new Set(current);
      if (!next.delete(spotId)) next.add(spotId);
      return next;
    });
  }, []);

  function selectSpots(spotIds: readonly string[]) {
    setSelectedSpotIds(new Set(spotIds));
  }

  return { selectedSpotIds, toggleSpot, selectSpots };
}
