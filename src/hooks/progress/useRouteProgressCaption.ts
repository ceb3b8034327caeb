import type { Route } from '@meguricho/domain/catalog/route';
import { getDistanceMeters } from '@meguricho/domain/geography/coordinates';
import { countVisitedSites } from '@meguricho/domain/progress/progress';
import { findLatestSpotId, findNextSite } from '@meguricho/domain/routes/nextSite';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/createFormatter';
import { useCatalog } from '../catalog/useCatalog';
import { useFormat } from '../useFormat';
import { useProgress } from './useProgress';
import { useRouteCircuits } from './useRouteCircuits';

/**
 * Describes where to go next on the current circuit of `route`: "Next: No. 76 Konzō-ji · 3.7 km".
 * The distance is from `fromSpotId`. Empty for a route that is not started.
 */
export function useRouteProgressCaption(route: Route, fromSpotId?: string): string {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const progress = useProgress();
  const circuit = useRouteCircuits(route).at(-1);

  const { sites, visitedSpots } = circuit ?? { sites: route.sites, visitedSpots: progress.visitedSpots };
  const visitedCount = countVisitedSites(route, visitedSpots);
  if (!circuit && visitedCount === 0) return '';

  const circuitSummary =
    circuit &&
    `${t('routes.circuit.name', { number: circuit.circuitNumber })} ${t('routes.circuit.progress', { visitedCount, siteCount: route.siteCount })}`;
  const nextSite = findNextSite(sites, visitedSpots, fromSpotId ?? findLatestSpotId(sites, visitedSpots));
  if (!nextSite) return joinDetails(circuitSummary, t('routes.complete'));

  const nextSpot = catalog.getSpot(nextSite.spotId);
  if (!nextSpot) return joinDetails(circuitSummary);

  const siteName = [route.isNumbered && format.formatSiteLabel(nextSite), format.getName(nextSpot)];
  const fromSpot = fromSpotId === nextSpot.id ? undefined : catalog.getSpot(fromSpotId ?? '');
  return joinDetails(
    circuitSummary,
    t('routes.nextSite', { name: siteName.filter(Boolean).join(' ') }),
    fromSpot && format.formatDistance(getDistanceMeters(fromSpot, nextSpot)),
  );
}
