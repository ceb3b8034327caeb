import type { Badge } from '@meguricho/domain/progress/badges';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../catalog/useCatalog';
import { useFormat } from '../useFormat';

export function useBadgeName(badge: Badge): string {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();

  switch (badge.kind) {
    case 'prefecture':
      return format.getPrefectureName(badge.prefectureCode);
    case 'count':
      return t('common.badge.count', { count: badge.spotCount });
    case 'route': {
      const route = catalog.getRoute(badge.routeId);
      return route ? format.getName(route) : t('common.badge.route');
    }
    case 'allPrefectures':
      return t('common.badge.allPrefectures');
  }
}
