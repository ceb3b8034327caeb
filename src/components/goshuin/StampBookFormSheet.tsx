import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_STAMP_BOOK_NAME_LENGTH,
  OWNED_DOCUMENT_SCHEMAS,
  type StampBook,
} from '@meguricho/domain/visits/ownedDocuments';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useJournal } from '../../hooks/journal/useJournal';
import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { SheetPanel } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { showToast } from '../ui/Toast';

const stampBookFormSchema = OWNED_DOCUMENT_SCHEMAS.stampBooks.pick({ name: true });

interface StampBookFormSheetProps {
  /** The book to rename. Without it, the sheet creates one. */
  stampBook?: StampBook;
  onSaved: (stampBookId: string) => void;
  onClose: () => void;
  /** Shown below the name. */
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function StampBookFormSheet(props: StampBookFormSheetProps) {
  return (
    <Overlay onClose={props.onClose}>
      <StampBookFormPanel {...props} />
    </Overlay>
  );
}

export function StampBookFormPanel({ stampBook, onSaved, onClose, children }: StampBookFormSheetProps) {
  const { t } = useTranslation();
  const { putDocument } = useJournal();
  // Fixed when the sheet opens, so that a double tap saves one book.
  const [{ id, createdAt }] = useState(() => stampBook ?? { id: randomUUID(), createdAt: Date.now() });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(stampBookFormSchema),
    defaultValues: { name: stampBook?.name ?? '' },
  });

  const saveBook = handleSubmit(async ({ name }) => {
    try {
      await putDocument('stampBooks', { id, createdAt, name });
      onSaved(id);
    } catch {
      showToast('error', t('common.saveFailed'));
    }
  });

  const nameError =
    formState.errors.name?.type === 'too_big'
      ? t('goshuin.books.nameTooLong', { max: MAX_STAMP_BOOK_NAME_LENGTH })
      : t('goshuin.books.nameRequired');

  return (
    <SheetPanel
      title={t(stampBook ? 'goshuin.books.edit' : 'goshuin.books.create')}
      onClose={onClose}
      footer={
        <Button
          label={t(stampBook ? 'common.save' : 'goshuin.books.createAction')}
          isLoading={formState.isSubmitting}
          onPress={saveBook}
        />
      }
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label={t('goshuin.books.name')}
            placeholder={t('goshuin.books.namePlaceholder')}
            value={field.value}
            error={fieldState.invalid ? nameError : undefined}
            autoFocus={!stampBook}
            returnKeyType="done"
            onChangeText={field.onChange}
            onSubmitEditing={saveBook}
          />
        )}
      />
      {children}
    </SheetPanel>
  );
}
