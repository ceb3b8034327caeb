import type { JournalVisit } from '@meguricho/domain/visits/journalVisit';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { showToast } from '../../../components/ui/Toast';
import { RefusalPanel } from '../../../components/visits/RefusalPanel';
import { useSession } from '../../../contexts/SessionContext';
import { useJournal, useOutbox } from '../../../hooks/journal/useJournal';
import { useVisitTotals } from '../../../hooks/progress/useVisitTotals';
import { useConfirm } from '../../../hooks/useConfirm';
import { getEntryKey } from '../../../services/journal/outboxEntries';
import { VisitDetailBody } from './VisitDetailBody';

interface OwnVisitDetailProps {
  visit: JournalVisit;
  /** Called once the user has confirmed, before the visit leaves the journal. */
  onDelete: () => void;
}

export function OwnVisitDetail({ visit, onDelete }: OwnVisitDetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { profile } = useSession();
  const author = { ...profile, ...useVisitTotals() };
  const { deleteVisit } = useJournal();
  const entry = useOutbox().find((candidate) => getEntryKey(candidate) === visit.id);

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('visits.detail.deleteTitle'),
      message: t('visits.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    onDelete();
    try {
      await deleteVisit(visit.id);
      showToast('success', t('visits.detail.deleted'));
    } catch {
      showToast('error', t('common.saveFailed'));
    }
  }

  return (
    <Screen
      isScrollable
      header={
        <Header title={t('visits.detail.title')}>
          <IconButton
            icon="create-outline"
            label={t('visits.detail.edit')}
            onPress={() => navigation.navigate('EditVisit', { visitId: visit.id })}
          />
        </Header>
      }
    >
      {entry?.refusal && (
        <Card>
          <RefusalPanel entry={entry} refusal={entry.refusal} />
        </Card>
      )}
      <VisitDetailBody visit={visit} syncState={visit.syncState} author={author}>
        {visit.syncState === 'pending' && (
          <Notice icon="cloud-upload-outline" message={t('visits.detail.pending')} />
        )}
      </VisitDetailBody>
      <RowGroup>
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('visits.detail.delete')}
          trailing={null}
          onPress={confirmDelete}
        />
      </RowGroup>
    </Screen>
  );
}
