import { NO_STAMP_BOOK } from '@meguricho/domain/goshuin/album';
import type { StampBook } from '@meguricho/domain/visits/ownedDocuments';
import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StampBookFormSheet } from '../../../components/goshuin/StampBookFormSheet';
import { JournalGate } from '../../../components/JournalGate';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import { useStampBooks } from '../../../hooks/journal/useStampBooks';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { EditStampBookSheet } from '../components/EditStampBookSheet';
import { MIN_PAGE_WIDTH } from '../components/pageDimensions';
import { StampBookTile, type StampBookItem } from '../components/StampBookTile';
import { TileRow } from '../components/TileRow';
import { TileSkeleton } from '../components/TileSkeleton';
import { usePagesByStampBook } from '../hooks/usePagesByStampBook';
import { useStampBooksStatus } from '../hooks/useStampBooksStatus';

export function StampBooksScreen() {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const columnCount = useColumnCount(MIN_PAGE_WIDTH);
  const status = useStampBooksStatus();
  const stampBooks = useStampBooks();
  const pagesByStampBook = usePagesByStampBook();
  const [isCreating, setIsCreating] = useState(false);
  const [editedBook, setEditedBook] = useState<StampBook | null>(null);

  const items = [...stampBooks, null]
    .map((stampBook): StampBookItem => ({
      stampBook,
      pages: pagesByStampBook[stampBook?.id ?? NO_STAMP_BOOK] ?? [],
    }))
    .filter(({ stampBook, pages }) => stampBook !== null || pages.length > 0);
  const createAction = { label: t('goshuin.books.create'), onPress: () => setIsCreating(true) };
  const closeCreateSheet = () => setIsCreating(false);

  function renderRow({ item: rowItems }: { item: StampBookItem[] }) {
    return (
      <TileRow
        columnCount={columnCount}
        renderTile={(index) =>
          rowItems[index] && <StampBookTile {...rowItems[index]} onEdit={setEditedBook} />
        }
      />
    );
  }

  return (
    <Screen
      header={
        <Header title={t('goshuin.books.title')}>
          <IconButton icon="add" {...createAction} />
        </Header>
      }
    >
      <JournalGate status={status} skeleton={<TileSkeleton />}>
        {items.length === 0 ? (
          <ScrollableBody>
            <EmptyState
              picture="book"
              title={t('goshuin.books.emptyTitle')}
              message={t('goshuin.books.emptyMessage')}
              action={createAction}
            />
          </ScrollableBody>
        ) : (
          <FlashList
            data={chunk(items, columnCount)}
            renderItem={renderRow}
            ListFooterComponent={
              stampBooks.length === 0 ? (
                <Notice icon="book-outline" message={t('goshuin.books.emptyMessage')} action={createAction} />
              ) : null
            }
            contentContainerStyle={contentStyle}
          />
        )}
      </JournalGate>
      {isCreating && <StampBookFormSheet onSaved={closeCreateSheet} onClose={closeCreateSheet} />}
      {editedBook && <EditStampBookSheet stampBook={editedBook} onClose={() => setEditedBook(null)} />}
    </Screen>
  );
}
