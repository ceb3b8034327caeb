import type { Spot } from '@meguricho/domain/catalog/spot';
import type { SpotPin } from '@meguricho/domain/map/clusters';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SpotMarker } from './SpotMarker';

interface PinChooserSheetProps {
  /** The sheet is closed while this is empty. */
  pins: readonly SpotPin[];
  onSelectSpot: (spot: Spot) => void;
  onClose: () => void;
}

/** Lists spots that are too close together to have a pin each. */
export function PinChooserSheet({ pins, onSelectSpot, onClose }: PinChooserSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Sheet isVisible={pins.length > 0} title={t('map.sameGrounds', { count: pins.length })} onClose={onClose}>
      <RowGroup>
        {pins.map(({ spot, variant }) => (
          <ListRow
            key={spot.id}
            title={format.getName(spot)}
            subtitle={format.formatSpotSubtitle(spot)}
            leading={<SpotMarker category={spot.category} variant={variant} />}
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
