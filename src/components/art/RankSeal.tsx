import type { Rank } from '@meguricho/domain/progress/rank';

import { Seal } from './Seal';
import { RANK_INSCRIPTIONS } from './sealInscriptions';

export function RankSeal({
  rank,
  isLocked = false,
  size,
}: {
  rank: Rank;
  isLocked?: boolean;
  size?: number;
}) {
  return (
    <Seal
      inscription={RANK_INSCRIPTIONS[rank.code]}
      color={isLocked ? 'borderStrong' : 'accentText'}
      size={size}
    />
  );
}
