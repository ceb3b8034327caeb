import type { Spot } from '@meguricho/domain/catalog/spot';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui/Toast';
import { usePersistSpot } from './useSpot';

/** Returns a press handler that stores a spot on the device and then calls `onSelect`, or reports the failure. */
export function useSelectSpot(onSelect: (spot: Spot) => void): (spot: Spot) => void {
  const { t } = useTranslation();
  const persistSpot = usePersistSpot();
  return (spot) => {
    persistSpot(spot).then(
      () => onSelect(spot),
      () => showToast('error', t('common.saveFailed')),
    );
  };
}
