import { zodResolver } from '@hookform/resolvers/zod';
import { OWNED_DOCUMENT_SCHEMAS, type StampBook } from '@meguricho/domain/visits/ownedDocuments';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useJournal } from '../../hooks/journal/useJournal';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardDialog } from '../../hooks/useDiscardGuard';
import { showToast } from '../ui/Toast';

const stampBookFormSchema = OWNED_DOCUMENT_SCHEMAS.stampBooks.pick({ name: true });

export interface StampBookFormOptions {
  /** The book to rename. Without it, the form creates one. */
  stampBook?: StampBook;
  onSaved: (stampBookId: string) => void;
  onClose: () => void;
}

export function useStampBookForm({ stampBook, onSaved, onClose }: StampBookFormOptions) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const discardDialog = useDiscardDialog();
  const { putDocument } = useJournal();
  // Fixed on mount, so that a double tap saves one book.
  const [{ id, createdAt }] = useState(() => stampBook ?? { id: randomUUID(), createdAt: Date.now() });
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(stampBookFormSchema),
    defaultValues: { name: stampBook?.name ?? '' },
  });
  const { errors, isDirty, isSubmitting } = formState;

  const saveBook = handleSubmit(async ({ name }) => {
    try {
      await putDocument('stampBooks', { id, createdAt, name });
      onSaved(id);
    } catch {
      showToast('error', t('common.saveFailed'));
    }
  });

  async function requestClose() {
    if (isDirty && !(await confirm(discardDialog))) return;
    reset();
    onClose();
  }

  return {
    control,
    isNewBook: !stampBook,
    isNameTooLong: errors.name?.type === 'too_big',
    isSaving: isSubmitting,
    saveBook,
    requestClose,
  };
}

export type StampBookForm = ReturnType<typeof useStampBookForm>;
