import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { findLocation, type LocationResult } from '../../services/location/findLocation';
import { useOnForeground } from './useOnForeground';

export interface CurrentLocation {
  status: LocationResult['status'] | 'locating';
  coordinates: Coordinates | null;
  /** Looks again, and shows the permission prompt if the system still allows one. */
  retry: () => void;
}

const LOCATING = { status: 'locating', coordinates: null } as const;

/** `shouldRequest` shows the permission prompt on mount; without it the hook uses only a granted permission. */
export function useCurrentLocation({ shouldRequest }: { shouldRequest: boolean }): CurrentLocation {
  const { location } = useServices();
  const [result, setResult] = useState<LocationResult | typeof LOCATING>(LOCATING);
  const [attempt, setAttempt] = useState({ canPrompt: shouldRequest });

  useEffect(() => {
    let isCurrent = true;
    findLocation(location, attempt.canPrompt).then((nextResult) => {
      if (isCurrent) setResult(nextResult);
    });
    return () => {
      isCurrent = false;
    };
  }, [location, attempt]);

  // While the app was in the background, the user may have moved or changed the permission in Settings.
  // Closing the prompt is itself a return to the foreground, so this attempt must not prompt.
  useOnForeground(() => setAttempt({ canPrompt: false }));

  const retry = useCallback(() => {
    setResult(LOCATING);
    setAttempt({ canPrompt: true });
  }, []);

  return { ...result, retry };
}
