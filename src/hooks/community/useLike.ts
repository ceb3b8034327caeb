import { getDisplayedLikeCount, type PublicVisit } from '@meguricho/domain/community/publicVisit';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { setLike } from '../../services/community/likes';
import { useToggle } from './useToggle';

export type LikeableVisit = Pick<PublicVisit, 'id' | 'likeCount' | 'isLiked'>;

export function useLike(visit: LikeableVisit) {
  const { t } = useTranslation();
  const { firestore } = useServices();
  const { uid } = useSession();
  const { toggleState, flipValue } = useToggle({
    kind: 'like',
    id: visit.id,
    writeValue: (isLiked) => setLike(firestore, uid, visit.id, isLiked),
    failureMessage: t('community.like.failed'),
  });

  const isLiked = toggleState?.value ?? visit.isLiked;
  return { isLiked, likeCount: getDisplayedLikeCount(visit, isLiked), toggleLike: () => flipValue(isLiked) };
}
