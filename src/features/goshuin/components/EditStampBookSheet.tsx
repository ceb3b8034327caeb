import type { StampBook } from '@meguricho/domain/visits/ownedDocuments';
import { useTranslation } from 'react-i18next';

import { StampBookFormSheet } from '../../../components/goshuin/StampBookFormSheet';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { showToast } from '../../../components/ui/Toast';
import { useJournal } from '../../../hooks/journal/useJournal';
import { useConfirm } from '../../../hooks/useConfirm';

/** Renames or deletes a book. Open for as long as it is mounted. */
export function EditStampBookSheet({ stampBook, onClose }: { stampBook: StampBook; onClose: () => void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { removeDocument } = useJournal();

  async function deleteBook() {
    const isConfirmed = await confirm({
      title: t('goshuin.books.deleteTitle', { name: stampBook.name }),
      message: t('goshuin.books.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeDocument('stampBooks', stampBook.id).then(onClose, () =>
      showToast('error', t('common.saveFailed')),
    );
  }

  return (
    <StampBookFormSheet stampBook={stampBook} onSaved={onClose} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          title={t('goshuin.books.delete')}
          isDestructive
          trailing={null}
          onPress={deleteBook}
        />
      </RowGroup>
    </StampBookFormSheet>
  );
}
