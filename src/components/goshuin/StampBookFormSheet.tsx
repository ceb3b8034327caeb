import { MAX_STAMP_BOOK_NAME_LENGTH } from '@meguricho/domain/visits/ownedDocuments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Overlay } from '../ui/Overlay';
import { SheetPanel } from '../ui/Sheet';
import { useStampBookForm, type StampBookForm, type StampBookFormOptions } from './useStampBookForm';

/** Open for as long as it is mounted. `children` are shown below the name. */
export function StampBookFormSheet({
  children,
  ...options
}: StampBookFormOptions & { children?: ReactNode }) {
  const form = useStampBookForm(options);

  return (
    <Overlay onClose={form.requestClose}>
      <StampBookFormPanel form={form}>{children}</StampBookFormPanel>
    </Overlay>
  );
}

export function StampBookFormPanel({ form, children }: { form: StampBookForm; children?: ReactNode }) {
  const { t } = useTranslation();

  return (
    <SheetPanel
      title={t(form.isNewBook ? 'goshuin.books.create' : 'goshuin.books.edit')}
      onClose={form.requestClose}
      footer={
        <Button
          label={t(form.isNewBook ? 'goshuin.books.createAction' : 'common.save')}
          isLoading={form.isSaving}
          onPress={form.saveBook}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label={t('goshuin.books.name')}
        placeholder={t('goshuin.books.namePlaceholder')}
        invalidMessage={
          form.isNameTooLong
            ? t('goshuin.books.nameTooLong', { max: MAX_STAMP_BOOK_NAME_LENGTH })
            : t('goshuin.books.nameRequired')
        }
        autoFocus={form.isNewBook}
        returnKeyType="done"
        onSubmitEditing={form.saveBook}
      />
      {children}
    </SheetPanel>
  );
}
