import { getDemoId } from '../../../dev/demo/demoIds';
import type { OpenedApp } from '../../browser/openApp';
import { createJournalScenes } from '../journalScenes';
import type { Scene } from '../Scene';

const SHIKOKU_BOOK_NAME = 'Shikoku nōkyōchō';

const openAlbum = (app: OpenedApp) => app.navigate('GoshuinAlbum');
const openBooks = (app: OpenedApp) => app.navigate('StampBooks');
const openReader = (app: OpenedApp) =>
  app.navigate('StampBookReader', { stampBookId: getDemoId('stampBook', SHIKOKU_BOOK_NAME) });

async function showCastleStamps(app: OpenedApp): Promise<void> {
  await openAlbum(app);
  await app.press(app.t('goshuin.album.allKinds'));
  await app.press(app.t('goshuin.album.kind.castleStamp'));
}

async function selectGoshuin(app: OpenedApp): Promise<void> {
  await openAlbum(app);
  await app.press(app.t('goshuin.selection.start'));
  await app.page.getByRole('checkbox').first().click();
}

async function createBook(app: OpenedApp, name: string): Promise<void> {
  await openBooks(app);
  await app.waitUntilLoaded();
  await app.setOffline(true);
  await app.press(app.t('goshuin.books.create'));
  await app.fill(app.t('goshuin.books.name'), name);
  await app.press(app.t('goshuin.books.createAction'));
}

export const scenes: Scene[] = [
  ...createJournalScenes('album', openAlbum),
  { name: 'album-empty', user: 'empty', run: openAlbum },
  { name: 'album-castle-stamps', user: 'premium', run: showCastleStamps },
  {
    name: 'album-no-match',
    user: 'premium',
    async run(app) {
      await showCastleStamps(app);
      await app.press(`${app.t('common.goshuinType.handwritten')} 0`);
    },
  },
  { name: 'album-selection', user: 'premium', run: selectGoshuin },
  {
    name: 'album-move',
    user: 'premium',
    async run(app) {
      await selectGoshuin(app);
      await app.press(app.t('goshuin.selection.move'));
    },
  },

  ...createJournalScenes('books', openBooks),
  { name: 'books-empty', user: 'empty', run: openBooks },
  { name: 'books-none-created', user: 'free', run: openBooks },
  { name: 'books-name-missing', user: 'premium', run: (app) => createBook(app, '') },
  {
    name: 'books-edit',
    user: 'premium',
    async run(app) {
      await openBooks(app);
      await app.press(app.t('goshuin.books.editNamed', { name: SHIKOKU_BOOK_NAME }));
    },
  },

  ...createJournalScenes('reader', openReader),
  {
    name: 'reader-second-page',
    user: 'premium',
    async run(app) {
      await openReader(app);
      await app.press(app.t('goshuin.reader.next'));
      await app.waitFor(app.t('goshuin.reader.page', { pageNumber: 2, pageCount: 60 }));
    },
  },
  {
    name: 'reader-empty',
    user: 'free',
    async run(app) {
      await createBook(app, '西国三十三所');
      await app.press('西国三十三所');
    },
  },
  { name: 'reader-deleted', user: 'free', run: openReader },
];
