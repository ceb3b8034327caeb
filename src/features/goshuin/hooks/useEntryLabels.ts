import { getStampKind, type AlbumEntry } from '@meguricho/domain/goshuin/album';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useFormat } from '../../../hooks/useFormat';

export function useEntryLabels({ goshuin, visit }: AlbumEntry) {
  const { t } = useTranslation();
  const format = useFormat();
  const spot = useCatalog().getSpot(visit.spotId);
  return {
    spotName: format.getVisitTitle(visit, spot),
    secondaryName: spot && format.getSecondaryName(spot),
    typeLabel:
      getStampKind(visit) === 'castleStamp'
        ? t('goshuin.castleStamp')
        : t(`common.goshuinType.${goshuin.type}`),
  };
}
