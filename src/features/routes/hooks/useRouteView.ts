import type { Route, RouteSite } from '@meguricho/domain/catalog/route';
import type { Progress } from '@meguricho/domain/progress/progress';
import type { Circuit } from '@meguricho/domain/routes/circuits';
import { findLatestSpotId, findNextSite } from '@meguricho/domain/routes/nextSite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProgress } from '../../../hooks/progress/useProgress';
import { useRouteCircuits } from '../../../hooks/progress/useRouteCircuits';

/** A circuit's number, the newest circuit, or every visit ever made. */
export type CircuitChoice = number | 'latest' | 'allTime';

/** A route's ticks as they stand in the chosen circuit. */
export interface RouteView {
  circuits: readonly Circuit[];
  /** Undefined while the view covers all time. */
  circuit?: Circuit;
  circuitName?: string;
  chooseCircuit: (choice: CircuitChoice) => void;
  sites: readonly RouteSite[];
  visitedSpots: Progress['visitedSpots'];
  /** Null when the route is complete, and in a circuit that has ended. */
  nextSite: RouteSite | null;
}

export function useRouteView(route: Route, initialChoice: CircuitChoice): RouteView {
  const { t } = useTranslation();
  const progress = useProgress();
  const circuits = useRouteCircuits(route);
  const [choice, chooseCircuit] = useState(initialChoice);

  const latestCircuit = circuits.at(-1);
  const circuit =
    choice === 'latest' ? latestCircuit : circuits.find(({ circuitNumber }) => circuitNumber === choice);
  const { sites, visitedSpots } = circuit ?? { sites: route.sites, visitedSpots: progress.visitedSpots };
  const hasEnded = circuit !== undefined && circuit !== latestCircuit;

  return {
    circuits,
    circuit,
    circuitName: circuit && t('routes.circuit.name', { number: circuit.circuitNumber }),
    chooseCircuit,
    sites,
    visitedSpots,
    nextSite: hasEnded ? null : findNextSite(sites, visitedSpots, findLatestSpotId(sites, visitedSpots)),
  };
}
