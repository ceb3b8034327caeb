import type { SaveOutcome } from '@meguricho/domain/progress/saveOutcome';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { useFormat } from '../../hooks/useFormat';
import { RankSeal } from '../art/RankSeal';
import { Seal } from '../art/Seal';
import { OTHER_INSCRIPTIONS } from '../art/sealInscriptions';
import { RouteProgressRow } from '../routes/RouteProgressRow';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { MilestoneCard } from './MilestoneCard';
import { NewBadgesCard } from './NewBadgesCard';
import { NewPrefectureCard } from './NewPrefectureCard';
import { NextRankCard } from './NextRankCard';

const SEAL_SIZE = 56;
/** An import can touch every route. */
const MAX_LISTED_ROUTES = 8;

interface OutcomeCardsProps {
  outcome: SaveOutcome;
  /** The spot of a single visit, from which each route's next site is counted. */
  spotId?: string;
  onSelectRoute?: (routeId: string) => void;
}

/** The cards that follow a save. The parent sets the space between them. */
export function OutcomeCards({ outcome, spotId, onSelectRoute }: OutcomeCardsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { hasPremium } = useSession();
  const { routes, completedRoutes, newRank, newBadges } = outcome;

  return (
    <>
      {outcome.newPrefectureCodes.length > 0 && <NewPrefectureCard outcome={outcome} />}
      {completedRoutes.map((route) => (
        <MilestoneCard
          key={route.id}
          seal={<Seal inscription={OTHER_INSCRIPTIONS.routeComplete} color="accentText" size={SEAL_SIZE} />}
          label={t('record.result.routeComplete')}
          title={format.getName(route)}
          detail={hasPremium ? undefined : t('record.result.routeBadgeLocked')}
        />
      ))}
      {newRank && (
        <MilestoneCard
          seal={<RankSeal rank={newRank} size={SEAL_SIZE} />}
          label={t('record.result.rankUp')}
          title={t('record.result.newRank', { rank: t(`common.rank.${newRank.code}`) })}
        />
      )}
      {routes.length > 0 && (
        <RowGroup>
          {routes.slice(0, MAX_LISTED_ROUTES).map((route) => (
            <RouteProgressRow
              key={route.id}
              route={route}
              spotId={spotId}
              onPress={onSelectRoute && (() => onSelectRoute(route.id))}
            />
          ))}
        </RowGroup>
      )}
      {routes.length > MAX_LISTED_ROUTES && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('record.result.moreRoutes', { count: routes.length - MAX_LISTED_ROUTES })}
        </Text>
      )}
      {newBadges.length > 0 && <NewBadgesCard badges={newBadges} />}
      {!newRank && <NextRankCard spotCount={outcome.spotCount} />}
    </>
  );
}
