import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { adminFirestore } from '../support/admin';
import { getSpot } from '../support/catalogSpots';
import { pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { seedVisit } from '../support/seedVisit';
import { createTestUser, type TestUser } from '../support/testUsers';

async function createUserWithVisits(...spotKeys: string[]): Promise<TestUser> {
  const user = await createTestUser();
  await Promise.all(spotKeys.map((key) => seedVisit(user, getSpot(key))));
  return user;
}

async function openMap(user: TestUser, expectedCounter: string) {
  const phone = await launchApp({ user });
  await pressTab('Map');
  await screen.findByText(expectedCounter);
  return phone;
}

async function openPins(user: TestUser): Promise<void> {
  await openMap(user, '1/47');
  await pressTab('Pins');
}

describe('prefectures', () => {
  it('names the visited prefectures for a screen reader', async () => {
    await openMap(await createUserWithVisits('kagawa-zentsu-ji', 'tokushima-ryozen-ji'), '2/47');

    expect(
      screen.getByLabelText('Map of Japan. 2 of 47 prefectures visited. Tokushima, Kagawa'),
    ).toBeOnTheScreen();
  });

  it('reaches a small prefecture from the list of its region', async () => {
    await openMap(await createUserWithVisits('kagawa-zentsu-ji'), '1/47');

    await pressButton('Shikoku, 1 of 4 prefectures');
    await pressButton('Kagawa · 1');

    expect(await screen.findByRole('button', { name: /Zentsū-ji/ })).toBeOnTheScreen();
  });

  it('shares the map as an image', async () => {
    const phone = await openMap(await createUserWithVisits(), '0/47');

    await pressButton('Share my map');
    await pressButton('Share image');

    await waitFor(() =>
      expect(phone.shareSheet.shareFile).toHaveBeenCalledWith('file:///cache/card.png', 'image/png'),
    );
  });
});

describe('pins', () => {
  it('known fault 16: shows repeat visits as one pin that opens all of them', async () => {
    await openPins(await createUserWithVisits('kagawa-zentsu-ji', 'kagawa-zentsu-ji'));

    fireEvent.press(screen.getByTestId('map-marker'));

    for (const detail of ['善通寺 ·', 'Kagawa ·', '2 visits'])
      expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  it.each(['kagawa-jinne-in', 'kagawa-kannon-ji'])(
    'known fault 16: lets %s be chosen on the grounds that Shikoku 68 and 69 share',
    async (spotKey) => {
      const name = getSpot(spotKey).nameEn ?? '';
      await openPins(await createUserWithVisits('kagawa-jinne-in', 'kagawa-kannon-ji'));

      fireEvent.press(screen.getByLabelText('Group of 2 places'));
      fireEvent.press(screen.getByText(name));

      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    },
  );

  it('shows bookmarks among the pins', async () => {
    const user = await createUserWithVisits('kagawa-zentsu-ji');
    const spotId = getSpot('hokkaido-goryokaku').id;
    const bookmark = {
      userId: user.uid,
      spotId,
      createdAt: 1,
      isDeleted: false,
      updatedAt: serverTimestamp(),
    };
    await setDoc(doc(adminFirestore, 'bookmarks', `${user.uid}_${spotId}`), bookmark);

    await openPins(user);

    expect(await screen.findByLabelText('Goryōkaku, want to go')).toBeOnTheScreen();
  });
});
