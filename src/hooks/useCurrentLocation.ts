import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { findLocation, type LocationResult } from '../services/location/findLocation';
import { useOnForeground } from './useOnForeground';

export interface CurrentLocation {
  status: LocationResult['status'] | 'locating';
  coordinates: Coordinates | null;
  /** Looks again, and shows the permission prompt if the user has not answered it yet. */
  retry: () => void;
}

const LOCATING = { status: 'locating', coordinates: null } as const;

/** `shouldRequest` shows the permission prompt on mount; without it the hook uses only a granted permission. */
export function useCurrentLocation({ shouldRequest }: { shouldRequest: boolean }): CurrentLocation {
  const { location } = useServices();
  const [result, setResult] = useState<LocationResult | typeof LOCATING>(LOCATING);
  const [attempt, setAttempt] = useState({ isUserInitiated: false });

  useEffect(() => {
    let isCurrent = true;
    findLocation(location, shouldRequest || attempt.isUserInitiated).then((nextResult) => {
      if (isCurrent) setResult(nextResult);
    });
    return () => {
      isCurrent = false;
    };
  }, [location, shouldRequest, attempt]);

  // While the app was in the background, the user may have moved or changed the permission in Settings.
  useOnForeground(() => setAttempt({ isUserInitiated: false }));

  const retry = useCallback(() => {
    setResult(LOCATING);
    setAttempt({ isUserInitiated: true });
  }, []);

  return { ...result, retry };
}
