import { useTranslation } from 'react-i18next';

import { JournalGate } from '../../../components/JournalGate';
import { Header } from '../../../components/ui/Header';
import { NotAvailableState } from '../../../components/ui/NotAvailableState';
import { Screen } from '../../../components/ui/Screen';
import { useVisit } from '../../../hooks/journal/useJournal';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { FormSkeleton } from '../components/FormSkeleton';
import { SavedVisitEditor } from '../components/SavedVisitEditor';

export function EditVisitScreen({ route }: RootScreenProps<'EditVisit'>) {
  const { t } = useTranslation();
  const visit = useVisit(route.params.visitId);

  if (visit) return <SavedVisitEditor key={visit.id} visit={visit} />;

  return (
    <Screen header={<Header kind="modal" title={t('record.editTitle')} />}>
      <JournalGate skeleton={<FormSkeleton />}>
        <NotAvailableState />
      </JournalGate>
    </Screen>
  );
}
