import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { doc, setDoc } from 'firebase/firestore';

import { POSITIONS } from '../../dev/fakes/fakeSettings';
import { adminFirestore, readUserDocuments } from '../support/admin';
import { buildSpot } from '../support/builders';
import { getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { pressButton, pressTab } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import { seedVisit } from '../support/seedVisit';
import type { TestPhoneOptions } from '../support/testPhone';
import { createTestUser } from '../support/testUsers';
import { startWikipediaMock } from '../support/wikipediaMock';

const ZENTSUJI = getSpot('kagawa-zentsu-ji');

async function openSpot(spotId: string, options: TestPhoneOptions = {}) {
  const user = await createTestUser();
  const phone = await launchApp({ user, ...options });
  await openDeepLink(`meguricho://spots/${spotId}`);
  return { user, phone };
}

describe('Spot detail', () => {
  it('lists the spot’s routes', async () => {
    await openSpot(ZENTSUJI.id);

    expect(await screen.findByText('Shikoku 88 Temples')).toBeOnTheScreen();
  });

  it('opens again above its route instead of reordering the stack', async () => {
    await openSpot(getSpot('tokushima-ryozen-ji').id);
    await pressButton(/^Shikoku 88 Temples/);

    await pressButton(/^Ryōzen-ji, No\. 1,/);

    expect(screen.getAllByText('Record a visit', { includeHiddenElements: true })).toHaveLength(2);
  });

  it('lists another user’s public visit', async () => {
    const spot = getSpot('gunma-yomei-ji');
    const visitId = await seedVisit(await createTestUser(), spot);

    await openSpot(spot.id);

    expect(await screen.findByTestId(`visit-card-${visitId}`)).toBeOnTheScreen();
  });

  it('says when the pin is approximate', async () => {
    await openSpot(getSpot('hokkaido-tenyu-ji').id);

    expect(await screen.findByText(/This pin is approximate/)).toBeOnTheScreen();
  });

  it.each(['no-such-spot', 'a%2Fb'])('shows "Not available" for a link to %s', async (spotId) => {
    await openSpot(spotId);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});

describe('a spot that the app does not bundle', () => {
  async function seedSpot() {
    // Far from every other test's position, because the spot stays in the shared emulator.
    const spot = buildSpot({ name: '岬の観音堂', lat: 45.4, lng: 141.0, prefectureCode: 1 });
    const { id, ...fields } = spot;
    await setDoc(doc(adminFirestore, 'spots', id), { ...fields, isBundled: false });
    return spot;
  }

  it('can be recorded after it was opened from a link', async () => {
    await openSpot((await seedSpot()).id);
    await screen.findByText('岬の観音堂');

    fireEvent.press(screen.getAllByRole('button', { name: 'Record a visit' }).at(-1)!);

    expect(await screen.findByRole('button', { name: 'Save visit' })).toBeOnTheScreen();
  });

  it('is named offline on a second phone that downloaded a visit to it', async () => {
    const user = await createTestUser({ plan: 'premium' });
    await seedVisit(user, await seedSpot(), { isPrivate: true });
    const phone = await launchApp({ user });
    await pressTab('Profile');
    await screen.findByText('岬の観音堂');

    phone.setNetwork('offline');
    await relaunchApp(phone);
    await pressTab('Profile');

    expect(await screen.findByText('岬の観音堂')).toBeOnTheScreen();
  });
});

describe('Want to go', () => {
  it('lists a spot that was bookmarked offline', async () => {
    const { phone } = await openSpot(ZENTSUJI.id);
    phone.setNetwork('offline');
    await pressButton('Want to go');
    await screen.findByRole('button', { name: 'Remove from Want to go' });

    await pressButton('Back');
    await pressTab('Profile');
    await pressButton(/^Want to go/);

    expect(await screen.findByText('Zentsū-ji')).toBeOnTheScreen();
  });

  it('syncs a bookmark to the server', async () => {
    const { user } = await openSpot(ZENTSUJI.id);

    await pressButton('Want to go');

    await waitFor(async () =>
      expect(await readUserDocuments('bookmarks', user.uid)).toMatchObject([{ spotId: ZENTSUJI.id }]),
    );
  });
});

describe('History', () => {
  async function openHistory(spotId: string, mockOptions?: { isFailing: boolean }) {
    const wikipedia = await startWikipediaMock(mockOptions);
    const { phone } = await openSpot(spotId, { services: { wikipediaOrigin: wikipedia.origin } });
    await pressButton('History');
    return { wikipedia, phone };
  }

  it('shows the stored article with its credit when Wikipedia is unreachable', async () => {
    const { wikipedia, phone } = await openHistory(ZENTSUJI.id);
    await screen.findByText(/弘法大師空海/);

    wikipedia.isFailing = true;
    await relaunchApp(phone);
    await openDeepLink(`meguricho://spots/${ZENTSUJI.id}`);
    await pressButton('History');

    expect(await screen.findByText(/under CC BY-SA 4.0/)).toBeOnTheScreen();
  });

  it('known fault 19: shows "No article found" for a failure and loads the article on Retry', async () => {
    const { wikipedia } = await openHistory(ZENTSUJI.id, { isFailing: true });
    await screen.findByText('No article found');

    wikipedia.isFailing = false;
    await pressButton('Retry');

    expect(await screen.findByText(/弘法大師空海/)).toBeOnTheScreen();
  });

  it('known fault 20: makes no request for a spot without a title', async () => {
    const { wikipedia } = await openHistory(getSpot('hokkaido-tenyu-ji').id);

    await screen.findByText('No article found');

    expect(wikipedia.requests).toEqual([]);
  });
});

describe('Nearby', () => {
  async function openNearby(options: TestPhoneOptions = {}) {
    await launchApp({ user: await createTestUser(), ...options });
    await pressTab('Map');
    await pressButton('Nearby');
  }

  it('lists the nearest spot first', async () => {
    await openNearby();

    const [firstRow] = await screen.findAllByRole('button', { name: /\d k?m/ });

    expect(firstRow).toHaveTextContent(/Zentsū-ji/);
  });

  it('hides temples when Shrine is chosen', async () => {
    await openNearby();
    await screen.findByText('Zentsū-ji');

    await pressButton('Shrine');

    expect(screen.queryByText('Zentsū-ji')).toBeNull();
  });

  it('hides visited spots when Not yet visited is chosen', async () => {
    const user = await createTestUser();
    await seedVisit(user, ZENTSUJI);
    await openNearby({ user });
    await screen.findByText('Zentsū-ji');

    await pressButton('Not yet visited');

    await waitFor(() => expect(screen.queryByText('Zentsū-ji')).toBeNull());
  });

  it('offers the nearest spots when none is within 5 km', async () => {
    await openNearby({ fakes: { position: POSITIONS.tokachi } });

    expect(await screen.findByText(/Nothing within 5 km/)).toBeOnTheScreen();
  });
});
