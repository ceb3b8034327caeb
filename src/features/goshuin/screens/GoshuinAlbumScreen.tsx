import { EMPTY_ALBUM_FILTER } from '@meguricho/domain/goshuin/album';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StampBookSheet } from '../../../components/goshuin/StampBookSheet';
import { JournalGate } from '../../../components/JournalGate';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { AlbumFilterBar } from '../components/AlbumFilterBar';
import { AlbumGrid } from '../components/AlbumGrid';
import { TileSkeleton } from '../components/TileSkeleton';
import { useAlbum } from '../hooks/useAlbum';
import { useGoshuinSelection } from '../hooks/useGoshuinSelection';

export function GoshuinAlbumScreen({ navigation }: RootScreenProps<'GoshuinAlbum'>) {
  const { t } = useTranslation();
  const { stampBooks, entries, filteredEntries, filter, setFilter } = useAlbum();
  const selection = useGoshuinSelection();
  const { selectedIds } = selection;
  const [isChoosingBook, setIsChoosingBook] = useState(false);

  const header = selectedIds ? (
    <Header
      kind="modal"
      title={
        selectedIds.size > 0
          ? t('goshuin.selection.count', { count: selectedIds.size })
          : t('goshuin.selection.start')
      }
      onBack={selection.stopSelecting}
    />
  ) : (
    <Header title={t('goshuin.album.title')}>
      {entries.length > 0 && (
        <IconButton
          icon="checkmark-circle-outline"
          label={t('goshuin.selection.start')}
          onPress={selection.startSelecting}
        />
      )}
      <IconButton
        icon="book-outline"
        label={t('goshuin.books.title')}
        onPress={() => navigation.navigate('StampBooks')}
      />
    </Header>
  );

  const footer = selectedIds && (
    <Button
      icon="book-outline"
      label={t('goshuin.selection.move')}
      isDisabled={selectedIds.size === 0}
      isLoading={selection.isMoving}
      onPress={() => setIsChoosingBook(true)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <JournalGate skeleton={<TileSkeleton />}>
        {entries.length === 0 ? (
          <ScrollableBody>
            <EmptyState
              picture="book"
              title={t('goshuin.album.emptyTitle')}
              message={t('goshuin.album.emptyMessage')}
              action={{ label: t('common.tabs.record'), onPress: () => navigation.navigate('Record') }}
            />
          </ScrollableBody>
        ) : (
          <>
            <AlbumFilterBar entries={entries} stampBooks={stampBooks} filter={filter} onChange={setFilter} />
            {filteredEntries.length === 0 ? (
              <ScrollableBody>
                <EmptyState
                  picture="search"
                  title={t('goshuin.album.noMatchTitle')}
                  message={t('goshuin.album.noMatchMessage')}
                  action={{
                    label: t('goshuin.album.clearFilters'),
                    onPress: () => setFilter(EMPTY_ALBUM_FILTER),
                  }}
                />
              </ScrollableBody>
            ) : (
              // The key returns the grid to its top when the filter changes.
              <AlbumGrid
                key={JSON.stringify(filter)}
                entries={filteredEntries}
                selectedIds={selectedIds}
                onToggle={selection.toggleEntries}
              />
            )}
          </>
        )}
      </JournalGate>
      {isChoosingBook && (
        <StampBookSheet
          title={t('goshuin.selection.move')}
          onSelect={(stampBookId) => {
            setIsChoosingBook(false);
            selection.moveToStampBook(stampBookId);
          }}
          onClose={() => setIsChoosingBook(false)}
        />
      )}
    </Screen>
  );
}
