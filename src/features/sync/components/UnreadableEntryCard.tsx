import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { showToast } from '../../../components/ui/Toast';
import { FixButtons } from '../../../components/visits/FixButtons';
import { SPACING } from '../../../constants/theme';
import { useJournal } from '../../../hooks/journal/useJournal';
import { useConfirm } from '../../../hooks/useConfirm';
import type { UnreadableEntry } from '../../../services/journal/outboxEntries';

/** Offers the stored text of a damaged outbox entry, from which the user can recover a note. */
export function UnreadableEntryCard({ entry }: { entry: UnreadableEntry }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { discardUnreadableEntry } = useJournal();

  function shareEntry() {
    Share.share({ message: entry.json }).catch(() => showToast('error', t('sharing.failed')));
  }

  async function discardEntry() {
    const isConfirmed = await confirm({
      title: t('sync.confirm.discardChangeTitle'),
      message: t('sync.confirm.discardChangeMessage'),
      confirmLabel: t('sync.fixes.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardUnreadableEntry(entry.id).catch(() => showToast('error', t('common.saveFailed')));
  }

  return (
    <Card style={styles.card}>
      <Notice tone="danger" title={t('sync.unreadable.title')} message={t('sync.unreadable.message')} />
      <FixButtons
        fixes={[
          { label: t('sync.fixes.saveCopy'), onPress: shareEntry },
          { label: t('sync.fixes.discard'), onPress: discardEntry },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
