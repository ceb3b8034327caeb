import type { Route } from '@meguricho/domain/catalog/route';

import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useFormat } from '../../../hooks/useFormat';

/** Returns the prefecture of a route that stays within one, and otherwise its region. */
export function useRouteAreaName(route: Route): string {
  const catalog = useCatalog();
  const format = useFormat();
  const [firstCode, ...otherCodes] = new Set(
    route.spotIds.flatMap((spotId) => catalog.getSpot(spotId)?.prefectureCode ?? []),
  );

  return firstCode !== undefined && otherCodes.length === 0
    ? format.getPrefectureName(firstCode)
    : format.getRegionName(route.region);
}
