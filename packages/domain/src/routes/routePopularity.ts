import { sumBy } from 'es-toolkit/math';

import type { Catalog } from '../catalog/catalog';
import type { Route } from '../catalog/route';
import { memoizeWeakly } from '../memoizeWeakly';

/** Returns the routes with the best-known first, by the total popularity of their spots. */
export const sortRoutesByPopularity = memoizeWeakly((catalog: Catalog): readonly Route[] =>
  catalog.routes
    .map((route) => ({
      route,
      popularity: sumBy(route.spotIds, (spotId) => catalog.getSpot(spotId)?.popularity ?? 0),
    }))
    .sort((a, b) => b.popularity - a.popularity)
    .map(({ route }) => route),
);
