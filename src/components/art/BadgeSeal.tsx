import type { Catalog } from '@meguricho/domain/catalog/catalog';
import { getPrefecture, getShortPrefectureName } from '@meguricho/domain/geography/prefectures';
import type { Badge } from '@meguricho/domain/progress/badges';

import type { ColorName } from '../../constants/theme';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { Seal } from './Seal';
import { COUNT_INSCRIPTIONS, OTHER_INSCRIPTIONS, ROUTE_INSCRIPTIONS } from './sealInscriptions';

const BADGE_COLORS: Record<Badge['kind'], ColorName> = {
  prefecture: 'seal',
  route: 'accentText',
  count: 'temple',
  allPrefectures: 'castle',
};

function getInscription(badge: Badge, catalog: Catalog): string {
  switch (badge.kind) {
    case 'prefecture':
      return getShortPrefectureName(getPrefecture(badge.prefectureCode));
    case 'count':
      return COUNT_INSCRIPTIONS[badge.spotCount] ?? OTHER_INSCRIPTIONS.app;
    case 'route':
      return ROUTE_INSCRIPTIONS[catalog.getRoute(badge.routeId)?.kind ?? 'mixed'];
    case 'allPrefectures':
      return OTHER_INSCRIPTIONS.allPrefectures;
  }
}

export function BadgeSeal({
  badge,
  isLocked = false,
  size,
}: {
  badge: Badge;
  isLocked?: boolean;
  size?: number;
}) {
  const catalog = useCatalog();
  return (
    <Seal
      inscription={getInscription(badge, catalog)}
      color={isLocked ? 'borderStrong' : BADGE_COLORS[badge.kind]}
      size={size}
    />
  );
}
