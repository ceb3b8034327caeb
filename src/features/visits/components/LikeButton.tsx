import type { Visit } from '@meguricho/domain/visits/visit';

import { LikeToggle } from '../../../components/community/LikeToggle';
import { usePublicVisit } from '../../../hooks/community/usePublicVisits';

/** Reads the visit's current likes. Renders nothing for a private visit, or one that the server does not have. */
export function LikeButton({ visit }: { visit: Visit }) {
  return visit.isPrivate ? null : <PublicLikeButton visitId={visit.id} />;
}

function PublicLikeButton({ visitId }: { visitId: string }) {
  const { visit } = usePublicVisit(visitId);
  return visit && <LikeToggle visit={visit} />;
}
