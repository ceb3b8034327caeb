import {
  EMPTY_ALBUM_FILTER,
  filterAlbumEntries,
  listAlbumEntries,
  NO_STAMP_BOOK,
} from '@meguricho/domain/goshuin/album';
import { useMemo, useState } from 'react';

import { useVisits } from '../../../hooks/journal/useJournal';
import { useStampBooks } from '../../../hooks/journal/useStampBooks';

export function useAlbum() {
  const visits = useVisits();
  const stampBooks = useStampBooks();
  const [chosenFilter, setFilter] = useState(EMPTY_ALBUM_FILTER);

  // The chosen book can be deleted while the album is open.
  const filter = useMemo(() => {
    const { stampBookId } = chosenFilter;
    const isSelectable =
      stampBookId === NO_STAMP_BOOK ? stampBooks.length > 0 : stampBooks.some(({ id }) => id === stampBookId);
    return isSelectable ? chosenFilter : { ...chosenFilter, stampBookId: null };
  }, [chosenFilter, stampBooks]);

  const entries = useMemo(() => listAlbumEntries(visits, stampBooks), [visits, stampBooks]);
  const filteredEntries = useMemo(() => filterAlbumEntries(entries, filter), [entries, filter]);
  return { stampBooks, entries, filteredEntries, filter, setFilter };
}
