import { useTranslation } from 'react-i18next';

import { PagedRowList } from '../../../components/community/PagedRowList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { UnblockButton } from '../components/UnblockButton';
import { UserRow } from '../components/UserRow';
import { useBlockedUserList } from '../hooks/useBlockedUserList';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const list = useBlockedUserList();

  return (
    <Screen header={<Header title={t('profile.blocked.title')} />}>
      <PagedRowList
        list={list}
        renderRow={(user) => (
          <UserRow user={user}>
            <UnblockButton isCompact user={user} />
          </UserRow>
        )}
        emptyState={
          <EmptyState
            picture="pilgrims"
            title={t('profile.blocked.emptyTitle')}
            message={t('profile.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
