import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyMenu } from '../../../components/community/SafetyMenu';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { NotAvailableState } from '../../../components/ui/NotAvailableState';
import { Screen } from '../../../components/ui/Screen';
import { useSession } from '../../../contexts/SessionContext';
import { usePublicVisit } from '../../../hooks/community/usePublicVisits';
import { useJournal, useJournalStatus } from '../../../hooks/journal/useJournal';
import { VisitDetailBody } from './VisitDetailBody';
import { VisitDetailSkeleton } from './VisitDetailSkeleton';

/** A visit that is not in the user's journal: another user's, or one that is no longer available. */
export function PublicVisitDetail({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const { uid } = useSession();
  const isJournalLoading = useJournalStatus() === 'loading';
  // The server still has a visit whose deletion is in the outbox.
  const isDeleted = useJournal().isVisitDeleted(visitId);
  const { visit, status, retry } = usePublicVisit(visitId);
  const [isSafetyMenuVisible, setIsSafetyMenuVisible] = useState(false);
  const canReport = visit !== null && visit.userId !== uid;

  function renderContent() {
    const notAvailableState = <NotAvailableState title={t('visits.detail.notAvailable')} />;
    if (isDeleted) return notAvailableState;
    if (visit) return <VisitDetailBody visit={visit} syncState="synced" author={visit.author} />;
    if (status === 'loading' || isJournalLoading) return <VisitDetailSkeleton />;
    return status === 'error' ? <ErrorState onRetry={retry} /> : notAvailableState;
  }

  return (
    <Screen
      isScrollable
      header={
        <Header title={t('visits.detail.title')}>
          {canReport && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('visits.detail.reportOrBlock')}
              onPress={() => setIsSafetyMenuVisible(true)}
            />
          )}
        </Header>
      }
    >
      {renderContent()}
      {canReport && (
        <SafetyMenu
          userId={visit.userId}
          visitId={visitId}
          isVisible={isSafetyMenuVisible}
          onClose={() => setIsSafetyMenuVisible(false)}
        />
      )}
    </Screen>
  );
}
