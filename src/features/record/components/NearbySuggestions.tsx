import type { Spot } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { useTranslation } from 'react-i18next';

import { SpotRow } from '../../../components/spots/SpotRow';
import type { Action } from '../../../components/ui/Notice';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useNearbySpots } from '../../../hooks/catalog/useNearbySpots';
import { useSelectSpot } from '../../../hooks/catalog/useSelectSpot';
import { useProgress } from '../../../hooks/progress/useProgress';

const MAX_SUGGESTION_COUNT = 6;

interface NearbySuggestionsProps {
  origin: Coordinates;
  /** Defaults to a title for the user's own position. */
  title?: string;
  action?: Action;
  onSelect: (spot: Spot) => void;
}

export function NearbySuggestions({ origin, title, action, onSelect }: NearbySuggestionsProps) {
  const { t } = useTranslation();
  const { visitedSpots } = useProgress();
  const selectSpot = useSelectSpot(onSelect);
  const { spots, nearestSpots } = useNearbySpots(origin);
  const isAnyInRange = spots.length > 0;

  return (
    <>
      <SectionHeader
        title={title ?? t(isAnyInRange ? 'record.chooser.nearby' : 'record.chooser.nearest')}
        action={action}
      />
      <RowGroup>
        {(isAnyInRange ? spots : nearestSpots).slice(0, MAX_SUGGESTION_COUNT).map((row) => (
          <SpotRow
            key={row.spot.id}
            {...row}
            isVisited={visitedSpots.has(row.spot.id)}
            onPress={() => selectSpot(row.spot)}
          />
        ))}
      </RowGroup>
    </>
  );
}
