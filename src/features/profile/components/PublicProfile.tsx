import type { User } from '@meguricho/domain/users/user';
import { useTranslation } from 'react-i18next';

import { VisitCardList } from '../../../components/community/VisitCardList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { usePublicVisits } from '../../../hooks/community/usePublicVisits';
import { PublicProfileHeader } from './PublicProfileHeader';

export function PublicProfile({ user }: { user: User }) {
  const { t } = useTranslation();
  const list = usePublicVisits({ userId: user.id });

  return (
    <VisitCardList
      list={list}
      hasNavyHeader
      header={<PublicProfileHeader user={user} />}
      emptyState={
        <EmptyState
          picture="gate"
          title={t('profile.empty.title')}
          message={t('profile.empty.other', { name: user.displayName })}
        />
      }
    />
  );
}
