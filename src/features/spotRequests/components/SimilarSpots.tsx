import type { Spot } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { findSimilarSpots } from '@meguricho/domain/spotRequests/similarSpots';
import { useTranslation } from 'react-i18next';

import { SpotRow } from '../../../components/spots/SpotRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useNearbySpots } from '../../../hooks/catalog/useNearbySpots';
import { useSelectSpot } from '../../../hooks/catalog/useSelectSpot';

interface SimilarSpotsProps {
  pin: Coordinates;
  name: string;
  onSelect: (spot: Spot) => void;
}

export function SimilarSpots({ pin, name, onSelect }: SimilarSpotsProps) {
  const { t } = useTranslation();
  const selectSpot = useSelectSpot(onSelect);
  const similarSpots = findSimilarSpots(useNearbySpots(pin).spots, name);
  if (similarSpots.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('spotRequests.form.similarSpots')} />
      <RowGroup>
        {similarSpots.map((row) => (
          <SpotRow key={row.spot.id} {...row} onPress={() => selectSpot(row.spot)} />
        ))}
      </RowGroup>
    </>
  );
}
