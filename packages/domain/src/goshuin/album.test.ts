import fc from 'fast-check';

import { buildGoshuin, buildVisit } from '../../../../tests/support/builders';
import {
  EMPTY_ALBUM_FILTER,
  filterAlbumEntries,
  layOutAlbum,
  listAlbumEntries,
  NO_STAMP_BOOK,
  type AlbumFilter,
} from './album';

const stampBook = { id: 'book', name: '四国', createdAt: 0 };

describe('filterAlbumEntries', () => {
  const handwritten = buildGoshuin({ stampBookId: stampBook.id });
  const preprinted = buildGoshuin({ type: 'preprinted', stampBookId: 'deleted-book' });
  const castleStamp = buildGoshuin({ type: 'preprinted' });
  const entries = listAlbumEntries(
    [
      buildVisit({ goshuin: [handwritten, preprinted] }),
      buildVisit({ category: 'castle', goshuin: [castleStamp] }),
    ],
    [stampBook],
  );

  function findGoshuin(filter: Partial<AlbumFilter>) {
    return filterAlbumEntries(entries, { ...EMPTY_ALBUM_FILTER, ...filter }).map(({ goshuin }) => goshuin);
  }

  it('keeps every goshuin without a filter', () => {
    expect(findGoshuin({})).toEqual([handwritten, preprinted, castleStamp]);
  });

  it('filters by type', () => {
    expect(findGoshuin({ type: 'handwritten' })).toEqual([handwritten]);
  });

  it('shows castle stamps apart', () => {
    expect(findGoshuin({ kind: 'castleStamp' })).toEqual([castleStamp]);
  });

  it('filters by book', () => {
    expect(findGoshuin({ stampBookId: stampBook.id })).toEqual([handwritten]);
  });

  it('counts a goshuin of a deleted book as in no book', () => {
    expect(findGoshuin({ stampBookId: NO_STAMP_BOOK })).toEqual([preprinted, castleStamp]);
  });

  it('applies all filters together', () => {
    expect(findGoshuin({ type: 'preprinted', kind: 'goshuin' })).toEqual([preprinted]);
  });
});

describe('layOutAlbum', () => {
  function buildEntries(visitDates: string[]) {
    return listAlbumEntries(
      visitDates.map((visitDate) => buildVisit({ visitDate, goshuin: [buildGoshuin()] })),
      [],
    );
  }

  it('starts each month with a heading and a new row', () => {
    const entries = buildEntries(['2027-01-10', '2027-01-06', '2027-01-01', '2026-01-31']);

    const rows = layOutAlbum(entries, 2);

    expect(rows.map((row) => (row.kind === 'month' ? row.month : row.entries.length))).toEqual([
      '2027-01',
      2,
      1,
      '2026-01',
      1,
    ]);
  });

  it('shows every entry once and in order, for any dates and column count', () => {
    const dateArbitrary = fc.constantFrom(
      '2025-12-31',
      '2026-01-01',
      '2026-01-31',
      '2026-02-01',
      '2027-01-15',
    );
    fc.assert(
      fc.property(fc.array(dateArbitrary), fc.integer({ min: 1, max: 5 }), (dates, columnCount) => {
        const entries = buildEntries(dates.sort().reverse());

        const rows = layOutAlbum(entries, columnCount);

        expect(rows.filter(({ kind }) => kind === 'tiles').flatMap((row) => row.entries)).toEqual(entries);
      }),
      { seed: 1 },
    );
  });
});
