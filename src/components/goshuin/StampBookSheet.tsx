import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStampBooks } from '../../hooks/journal/useStampBooks';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Overlay } from '../ui/Overlay';
import { RowGroup } from '../ui/RowGroup';
import { SheetPanel } from '../ui/Sheet';
import { StampBookFormPanel } from './StampBookFormSheet';
import { useStampBookForm } from './useStampBookForm';

interface StampBookSheetProps {
  title: string;
  /** The book to tick, or null to tick "Not in a book". */
  stampBookId?: string | null;
  onSelect: (stampBookId: string | null) => void;
  onClose: () => void;
}

/** Chooses a book, no book or a new book. Open for as long as it is mounted. */
export function StampBookSheet(props: StampBookSheetProps) {
  const [isCreating, setIsCreating] = useState(false);
  const form = useStampBookForm({ onSaved: props.onSelect, onClose: () => setIsCreating(false) });

  // One overlay holds both steps, because saving a book ends both and nested modals cannot close together.
  return (
    <Overlay onClose={isCreating ? form.requestClose : props.onClose}>
      {isCreating ? (
        <StampBookFormPanel form={form} />
      ) : (
        <StampBookListPanel {...props} onCreate={() => setIsCreating(true)} />
      )}
    </Overlay>
  );
}

function StampBookListPanel({
  title,
  stampBookId,
  onSelect,
  onCreate,
  onClose,
}: StampBookSheetProps & { onCreate: () => void }) {
  const { t } = useTranslation();
  const stampBooks = useStampBooks();

  return (
    <SheetPanel
      title={title}
      onClose={onClose}
      footer={<Button variant="outline" icon="add" label={t('goshuin.books.create')} onPress={onCreate} />}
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
    </SheetPanel>
  );
}
