import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StampBookSheet } from '../../../components/goshuin/StampBookSheet';
import { Chip } from '../../../components/ui/Chip';
import { useStampBooks } from '../../../hooks/journal/useStampBooks';
import { useSetDefaultStampBookId } from '../hooks/useDefaultStampBookId';

interface StampBookPickerProps {
  stampBookId: string | null;
  onChange: (stampBookId: string | null) => void;
}

/** A chip that names a goshuin's book. The chosen book becomes the default for the next goshuin. */
export function StampBookPicker({ stampBookId, onChange }: StampBookPickerProps) {
  const { t } = useTranslation();
  const stampBook = useStampBooks().find(({ id }) => id === stampBookId);
  const setDefaultStampBookId = useSetDefaultStampBookId();
  const [isOpen, setIsOpen] = useState(false);

  function selectBook(selectedId: string | null) {
    setIsOpen(false);
    if (selectedId) setDefaultStampBookId(selectedId);
    onChange(selectedId);
  }

  return (
    <>
      <Chip
        icon="book-outline"
        trailingIcon="chevron-down"
        label={stampBook?.name ?? t('goshuin.books.pickerTitle')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StampBookSheet
          title={t('goshuin.books.choose')}
          stampBookId={stampBook?.id ?? null}
          onSelect={selectBook}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
