import type { Spot } from '@meguricho/domain/catalog/spot';
import type { SpotPin } from '@meguricho/domain/map/clusters';
import { useTranslation } from 'react-i18next';

import { SpotRow } from '../spots/SpotRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

interface PinChooserSheetProps {
  /** The sheet is closed while this is empty. */
  pins: readonly SpotPin[];
  onSelectSpot: (spot: Spot) => void;
  onClose: () => void;
}

/** Lists spots that are too close together to have a pin each. */
export function PinChooserSheet({ pins, onSelectSpot, onClose }: PinChooserSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet isVisible={pins.length > 0} title={t('map.sameGrounds', { count: pins.length })} onClose={onClose}>
      <RowGroup>
        {pins.map(({ spot, variant }) => (
          <SpotRow
            key={spot.id}
            spot={spot}
            isVisited={variant === 'visited'}
            isBookmarked={variant === 'bookmarked'}
            onPress={() => {
              onClose();
              onSelectSpot(spot);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
