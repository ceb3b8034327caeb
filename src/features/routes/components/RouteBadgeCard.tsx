import type { Route } from '@meguricho/domain/catalog/route';
import { getBadgeCode, type Badge } from '@meguricho/domain/progress/badges';
import { isRouteComplete } from '@meguricho/domain/progress/progress';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BadgeSeal } from '../../../components/art/BadgeSeal';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useEarnedBadgeCodes, useProgress } from '../../../hooks/progress/useProgress';

/** Shown once the route is complete. An earned badge stays after a visit is deleted or Premium lapses. */
export function RouteBadgeCard({ route }: { route: Route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badge: Badge = { kind: 'route', routeId: route.id };
  const isEarned = useEarnedBadgeCodes().has(getBadgeCode(badge));
  const isComplete = isRouteComplete(route, useProgress().visitedSpots);

  if (!isEarned && !isComplete) return null;

  const state = isEarned ? 'earned' : 'locked';
  return (
    <Card isFlush>
      <ListRow
        leading={<BadgeSeal badge={badge} isLocked={!isEarned} size={52} />}
        title={t(`routes.badge.${state}Title`)}
        subtitle={t(`routes.badge.${state}Message`)}
        onPress={() => navigation.navigate(isEarned ? 'Badges' : 'Premium')}
      />
    </Card>
  );
}
