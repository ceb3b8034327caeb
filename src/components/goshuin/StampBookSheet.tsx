import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStampBooks } from '../../hooks/useStampBooks';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { StampBookFormSheet } from './StampBookFormSheet';

interface StampBookSheetProps {
  title: string;
  /** The book to tick, or null to tick "Not in a book". */
  stampBookId?: string | null;
  onSelect: (stampBookId: string | null) => void;
  onClose: () => void;
}

/** Chooses a book, no book or a new book. Open for as long as it is mounted. */
export function StampBookSheet({ title, stampBookId, onSelect, onClose }: StampBookSheetProps) {
  const { t } = useTranslation();
  const stampBooks = useStampBooks();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon="add"
          label={t('goshuin.books.create')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <RowGroup>
        {stampBooks.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="book-outline"
            title={name}
            isSelected={id === stampBookId}
            onPress={() => onSelect(id)}
          />
        ))}
        <ListRow
          icon="documents-outline"
          title={t('goshuin.books.none')}
          isSelected={stampBookId === null}
          onPress={() => onSelect(null)}
        />
      </RowGroup>
      {isCreating && <StampBookFormSheet onSaved={onSelect} onClose={() => setIsCreating(false)} />}
    </Sheet>
  );
}
