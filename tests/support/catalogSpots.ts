import type { Route } from '@meguricho/domain/catalog/route';
import type { Spot } from '@meguricho/domain/catalog/spot';

import { getRouteId, getSpotId } from '../../catalog/lib/catalogIds';
import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';

export function getSpot(key: string): Spot {
  const spot = loadBundledCatalog().getSpot(getSpotId(key));
  if (!spot) throw new RangeError(`catalog/spots.csv has no key "${key}"`);
  return spot;
}

export function getRoute(key: string): Route {
  const route = loadBundledCatalog().getRoute(getRouteId(key));
  if (!route) throw new RangeError(`catalog/routes.csv has no key "${key}"`);
  return route;
}
