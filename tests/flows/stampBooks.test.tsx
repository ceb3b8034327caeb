import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { Dimensions, Modal } from 'react-native';

import { adminFirestore, readDocument } from '../support/admin';
import { buildGoshuin } from '../support/builders';
import { getSpot } from '../support/catalogSpots';
import { fillField, pressButton, pressDialogButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { seedVisit } from '../support/seedVisit';
import { createTestUser } from '../support/testUsers';

/** The book "Shikoku" has Ryōzen-ji and then Zentsū-ji. Himeji Castle is in no book. */
async function openAlbum() {
  const user = await createTestUser();
  const stampBookId = randomUUID();
  await setDoc(doc(adminFirestore, 'stampBooks', stampBookId), {
    name: 'Shikoku',
    userId: user.uid,
    isDeleted: false,
    createdAt: 0,
    updatedAt: serverTimestamp(),
  });
  const seedGoshuin = (spotKey: string, visitDate: string, bookId: string | null) =>
    seedVisit(user, getSpot(spotKey), {
      visitDate,
      note: `Note on ${spotKey}`,
      goshuin: [buildGoshuin({ stampBookId: bookId, mediaId: randomUUID() })],
    });
  await seedGoshuin('kagawa-zentsu-ji', '2024-05-09', stampBookId);
  await seedGoshuin('tokushima-ryozen-ji', '2024-05-03', stampBookId);
  const castleVisitId = await seedGoshuin('hyogo-himeji-castle', '2024-05-01', null);

  const phone = await launchApp({ user });
  await pressTab('Profile');
  await pressButton(/^Goshuin album/);
  await screen.findByRole('button', { name: 'All books' });
  return { phone, stampBookId, castleVisitId };
}

async function chooseOption(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

it('opens the visit of a goshuin', async () => {
  await openAlbum();

  await pressButton(/^Zentsū-ji · 9 May 2024/);

  expect(await screen.findByText('Note on kagawa-zentsu-ji')).toBeOnTheScreen();
});

it('shows castle stamps apart', async () => {
  await openAlbum();

  await pressButton('All stamps');
  await chooseOption('Castle stamps');

  expect(await screen.findByTestId('goshuin-tile')).toHaveAccessibleName(
    'Himeji Castle · 1 May 2024 · Castle stamp',
  );
});

it('moves a goshuin into a new book offline, and syncs the move afterwards', async () => {
  const { phone, castleVisitId } = await openAlbum();
  phone.setNetwork('offline');

  fireEvent(screen.getByRole('button', { name: /^Himeji Castle · 1 May 2024 · Castle stamp/ }), 'longPress');
  await pressButton('Move to a book');
  await pressButton('New stamp book');
  await fillField('Name', '御城印帳');
  await pressButton('Create');
  await pressButton('Stamp books');
  expect(await screen.findByLabelText('御城印帳 · 1 page · 2024')).toBeOnTheScreen();

  phone.setNetwork('online');
  await waitFor(async () => {
    const visit = await readDocument(`visits/${castleVisitId}`);
    expect(await readDocument(`stampBooks/${visit?.goshuin[0].stampBookId}`)).toMatchObject({
      name: '御城印帳',
    });
  });
});

it('chooses and creates a book in one modal, because iOS cannot close two together', async () => {
  await openAlbum();

  fireEvent(screen.getByRole('button', { name: /^Himeji Castle/ }), 'longPress');
  await pressButton('Move to a book');
  await pressButton('New stamp book');
  await screen.findByLabelText('Name');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('renames a book', async () => {
  await openAlbum();
  await pressButton('Stamp books');

  await pressButton('Edit Shikoku');
  await fillField('Name', ' 納経帳 ');
  await pressButton('Save');

  expect(await screen.findByLabelText('納経帳 · 2 pages · 2024')).toBeOnTheScreen();
});

it('asks before discarding a typed name', async () => {
  await openAlbum();
  await pressButton('Stamp books');
  await pressButton('New stamp book');
  await fillField('Name', '納経帳');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('refuses a name of more than 40 characters', async () => {
  await openAlbum();
  await pressButton('Stamp books');

  await pressButton('New stamp book');
  await fillField('Name', '帳'.repeat(41));
  await pressButton('Create');

  expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
});

it('keeps the goshuin of a deleted book', async () => {
  await openAlbum();
  await pressButton('Stamp books');

  await pressButton('Edit Shikoku');
  await pressButton('Delete this book');
  await pressDialogButton('Delete');

  expect(await screen.findByLabelText('Not in a book · 3 pages · 2024')).toBeOnTheScreen();
});

it('turns a book’s pages in date order', async () => {
  await openAlbum();
  await pressButton('Stamp books');
  await pressButton(/^Shikoku · 2 pages/);
  expect(await screen.findByRole('button', { name: /^Ryōzen-ji.*令和6年5月3日/ })).toBeOnTheScreen();

  const pageSize = Dimensions.get('window');
  fireEvent.scroll(screen.getByTestId('stamp-book-pages'), {
    nativeEvent: {
      contentOffset: { x: pageSize.width, y: 0 },
      layoutMeasurement: pageSize,
      contentSize: { ...pageSize, width: pageSize.width * 2 },
    },
  });

  expect(await screen.findByRole('button', { name: /^Zentsū-ji.*令和6年5月9日/ })).toBeOnTheScreen();
});

it('puts a new goshuin in the book used last', async () => {
  const { phone } = await openAlbum();
  await pressButton('Back');
  await pressButton('Record a visit');
  await fillField('Search for a place', '金刀比羅宮');
  await pressButton(/^Kotohira/);

  phone.imageLibrary.queueImages(1);
  await pressButton('Goshuin: add from library');

  expect(await screen.findByRole('button', { name: 'Shikoku' })).toBeOnTheScreen();
});
