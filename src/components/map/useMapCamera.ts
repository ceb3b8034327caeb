import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { fitViewport, type Viewport } from '@meguricho/domain/map/viewport';
import { useState } from 'react';

/** About 2 km, so that a single pin is shown with its surroundings. */
const MIN_OVERVIEW_DELTA = 0.02;

/** Tracks where a map is sent and what it shows. It frames `points` again only when their extent changes. */
export function useMapCamera(points: readonly Coordinates[]) {
  const overview = fitViewport(points, MIN_OVERVIEW_DELTA);
  const overviewKey = JSON.stringify(overview);
  const [framedOverviewKey, setFramedOverviewKey] = useState(overviewKey);
  const [targetViewport, setTargetViewport] = useState(overview);
  const [visibleViewport, setVisibleViewport] = useState(overview);

  function moveTo(viewport: Viewport) {
    // A copy, because the map moves when the object's identity changes.
    setTargetViewport({ ...viewport });
    setVisibleViewport(viewport);
  }

  if (overviewKey !== framedOverviewKey) {
    setFramedOverviewKey(overviewKey);
    moveTo(overview);
  }

  return {
    targetViewport,
    visibleViewport,
    moveTo,
    showOverview: () => moveTo(overview),
    reportViewport: setVisibleViewport,
  };
}
