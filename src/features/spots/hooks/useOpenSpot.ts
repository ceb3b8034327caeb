import type { Spot } from '@meguricho/domain/catalog/spot';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { usePersistSpot } from '../../../hooks/catalog/useSpot';

/** Returns a function that opens a spot and keeps it on the device, so that it opens offline afterwards. */
export function useOpenSpot(): (spot: Spot) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const persistSpot = usePersistSpot();

  return (spot) => {
    persistSpot(spot).catch(() => showToast('error', t('common.saveFailed')));
    navigation.navigate('SpotDetail', { spotId: spot.id });
  };
}
