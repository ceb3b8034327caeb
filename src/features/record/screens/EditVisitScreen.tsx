import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/ui/ErrorState';
import { Header } from '../../../components/ui/Header';
import { NotAvailableState } from '../../../components/ui/NotAvailableState';
import { Screen } from '../../../components/ui/Screen';
import { useJournal, useJournalStatus, useVisit } from '../../../hooks/useJournal';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { FormSkeleton } from '../components/FormSkeleton';
import { SavedVisitEditor } from '../components/SavedVisitEditor';

export function EditVisitScreen({ route }: RootScreenProps<'EditVisit'>) {
  const { t } = useTranslation();
  const journal = useJournal();
  const status = useJournalStatus();
  const visit = useVisit(route.params.visitId);

  if (visit) return <SavedVisitEditor key={visit.id} visit={visit} />;

  return (
    <Screen isScrollable header={<Header kind="modal" title={t('record.editTitle')} />}>
      {status === 'loading' && <FormSkeleton />}
      {status === 'error' && <ErrorState onRetry={() => void journal.reload()} />}
      {status === 'ready' && <NotAvailableState />}
    </Screen>
  );
}
