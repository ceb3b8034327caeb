import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDeepLink } from '../../src/navigation/linking';
import { readUserDocuments } from '../support/admin';
import { getRoute, getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { pressButton, pressDialogButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { pickDate } from '../support/recordVisit';
import { seedVisit } from '../support/seedVisit';
import { createTestUser, type Plan, type TestUser } from '../support/testUsers';

const KAMAKURA_GOZAN = ['kencho-ji', 'engaku-ji', 'jufuku-ji', 'jochi-ji', 'jomyo-ji'];

/** Each visit is on 3 May 2024. */
async function createKamakuraPilgrim(plan: Plan, templeKeys: readonly string[]): Promise<TestUser> {
  const user = await createTestUser({ plan });
  await Promise.all(templeKeys.map((key) => seedVisit(user, getSpot(`kanagawa-${key}`))));
  return user;
}

async function openRoutesTab(options: Parameters<typeof launchApp>[0]) {
  const phone = await launchApp(options);
  await pressTab('Routes');
  await screen.findByLabelText('Search routes');
  return phone;
}

async function openRoute(user: TestUser, routeKey: string, expectedProgress: string) {
  const phone = await launchApp({ user });
  await openDeepLink(getDeepLink('routes', getRoute(routeKey).id));
  await screen.findByLabelText(`${expectedProgress} sites visited`);
  return phone;
}

describe('Routes tab', () => {
  it.each([
    ['free', '5 sites'],
    ['premium', '0/5'],
  ] as const)('shows a %s user "%s" for a route that is not started', async (plan, expectedFigure) => {
    await openRoutesTab({ user: await createTestUser({ plan }) });

    fireEvent.changeText(screen.getByLabelText('Search routes'), '鎌倉五山');

    expect(await screen.findByText(expectedFigure)).toBeOnTheScreen();
  });

  it('opens with the route that is closest to completion', async () => {
    await openRoutesTab({ user: await createKamakuraPilgrim('free', KAMAKURA_GOZAN.slice(1)) });

    expect(await screen.findByText('1 to go')).toBeOnTheScreen();
  });

  it('offers all routes again when the filters match none', async () => {
    await openRoutesTab({ user: await createTestUser() });
    fireEvent.changeText(screen.getByLabelText('Search routes'), '鎌倉五山');

    await pressButton('All regions');
    fireEvent.press(screen.getByRole('radio', { name: 'Shikoku' }));

    expect(await screen.findByLabelText('Show all routes')).toBeOnTheScreen();
  });

  it('asks for the location only when the user looks for routes nearby', async () => {
    const phone = await openRoutesTab({
      user: await createTestUser(),
      fakes: { locationPermission: 'undetermined' },
    });
    const findButton = await screen.findByText('Find routes near me');
    expect(phone.fakeSettings.getState().locationPermission).toBe('undetermined');

    fireEvent.press(findButton);

    expect(await screen.findByText('Near you')).toBeOnTheScreen();
  });
});

describe('Route detail', () => {
  it('says that a linked route is not available when it does not exist', async () => {
    await launchApp({ user: await createTestUser() });

    await openDeepLink(getDeepLink('routes', 'missing'));

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });

  it('shares the progress as an image', async () => {
    const phone = await openRoute(
      await createKamakuraPilgrim('free', ['kencho-ji']),
      'kamakura-gozan',
      '1 of 5',
    );

    await pressButton('Share my progress');
    await pressButton('Share image');

    await waitFor(() =>
      expect(phone.shareSheet.shareFile).toHaveBeenCalledWith(expect.any(String), 'image/png'),
    );
  });

  it('shows a Premium user the statistics', async () => {
    await openRoute(
      await createKamakuraPilgrim('premium', ['kencho-ji', 'engaku-ji']),
      'kamakura-gozan',
      '2 of 5',
    );

    expect(screen.getByLabelText('Complete 40%')).toBeOnTheScreen();
  });

  it.each([
    ['free', 'Your completion is recorded. Premium unlocks its badge.'],
    ['premium', 'Route badge earned'],
  ] as const)('tells a %s user who completed the route: %s', async (plan, expectedText) => {
    await openRoute(await createKamakuraPilgrim(plan, KAMAKURA_GOZAN), 'kamakura-gozan', '5 of 5');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('starts a reverse circuit with no ticks, at the last site', async () => {
    await openRoute(await createKamakuraPilgrim('free', KAMAKURA_GOZAN), 'kamakura-gozan', '5 of 5');

    await pressButton('Start a new circuit');
    await pressTab('Reverse');
    await pressButton('Start circuit');

    expect(await screen.findByLabelText('0 of 5 sites visited')).toBeOnTheScreen();
    expect(screen.getByText('1 completed')).toBeOnTheScreen();
    await pressButton('Next');
    expect(screen.getByRole('heading', { name: /Jōmyō-ji/ })).toBeOnTheScreen();
  });

  it('keeps the visits when a circuit is deleted', async () => {
    await openRoute(await createKamakuraPilgrim('free', ['kencho-ji']), 'kamakura-gozan', '1 of 5');
    await pressButton('Start a new circuit');
    await pressButton('Start circuit');

    await pressButton('Delete this circuit');
    await pressDialogButton('Delete');

    expect(await screen.findByLabelText('1 of 5 sites visited')).toBeOnTheScreen();
  });
});

describe('Tick sites', () => {
  it('known fault 22: completes a route that lists temples twice, with one visit for each', async () => {
    const user = await createTestUser();
    await openRoute(user, 'kamakura-24-jizo', '0 of 20');

    await pressButton('Tick sites');
    await pressButton('Select unvisited');
    await pressButton('Save 20 visits');
    await pressButton('Done');

    expect(await screen.findByText('Route complete')).toBeOnTheScreen();
  });

  it('saves the chosen sites on the chosen date, privately for a Premium user', async () => {
    const user = await createTestUser({ plan: 'premium' });
    await openRoute(user, 'kamakura-gozan', '0 of 5');

    await pressButton('Tick sites');
    fireEvent.press(await screen.findByRole('checkbox', { name: /Engaku-ji/ }));
    pickDate('2019-05-01');
    fireEvent(screen.getByLabelText('Private'), 'valueChange', true);
    await pressButton('Save 1 visit');

    await waitFor(async () =>
      expect(await readUserDocuments('visits', user.uid)).toMatchObject([
        { spotId: getSpot('kanagawa-engaku-ji').id, visitDate: '2019-05-01', isPrivate: true },
      ]),
    );
  });

  it('warns of a site that is already recorded on that date, and can leave it out', async () => {
    await openRoute(await createKamakuraPilgrim('free', ['kencho-ji']), 'kamakura-gozan', '1 of 5');
    await pressButton('Tick sites');
    fireEvent.press(await screen.findByRole('checkbox', { name: /Kenchō-ji/ }));
    fireEvent.press(screen.getByRole('checkbox', { name: /Engaku-ji/ }));
    pickDate('2024-05-03');

    await pressButton('Leave it out');

    expect(screen.getByLabelText('Save 1 visit')).toBeOnTheScreen();
  });
});
