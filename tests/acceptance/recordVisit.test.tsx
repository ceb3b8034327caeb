import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { readUserDocuments } from '../support/admin';
import { getSpot } from '../support/catalogSpots';
import { pressButton, pressDialogButton, pressTab } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import { addFirstImages, openZentsujiForm, saveVisit, searchAndChooseSpot } from '../support/recordVisit';
import { seedVisit } from '../support/seedVisit';
import type { TestPhone } from '../support/testPhone';
import { createTestUser, type TestUser } from '../support/testUsers';

async function recordShikokuNumberOne(): Promise<void> {
  await launchApp({ user: await createTestUser() });
  await pressButton('Record a visit');
  await searchAndChooseSpot('shikoku 1', /^Ryōzen-ji, Temple/);
  await saveVisit();
}

async function waitForSyncedVisit({ uid }: TestUser) {
  return waitFor(async () => {
    const visits = await readUserDocuments('visits', uid);
    expect(visits).toHaveLength(1);
    return visits[0]!;
  });
}

async function launchAndGoOffline(user: TestUser): Promise<TestPhone> {
  const phone = await launchApp({ user });
  await screen.findByRole('tab', { name: 'Timeline' });
  phone.setNetwork('offline');
  return phone;
}

async function recordZentsujiWithPhoto(phone: TestPhone): Promise<void> {
  await openZentsujiForm();
  await addFirstImages(phone, 'Photos', 1);
  await saveVisit();
  await pressButton('Done');
}

async function expectPendingUntilReconnect(phone: TestPhone, user: TestUser): Promise<void> {
  await pressTab('Profile');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await readUserDocuments('visits', user.uid)).toEqual([]);

  phone.setNetwork('online');

  expect(await waitForSyncedVisit(user)).toMatchObject({ photos: [{ url: expect.any(String) }] });
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
}

it('acceptance 1: a first visit with 2 photos in Kagawa gives 1 pin, Kagawa coloured, 1/47 and Beginner', async () => {
  const user = await createTestUser();
  const phone = await launchApp({ user });

  await openZentsujiForm();
  await addFirstImages(phone, 'Photos', 2);
  await saveVisit();
  await pressButton('Done');

  await pressTab('Map');
  expect(await screen.findByText('1/47')).toBeOnTheScreen();
  expect(screen.getByLabelText('Map of Japan. 1 of 47 prefectures visited. Kagawa')).toBeOnTheScreen();
  await pressTab('Pins');
  expect(await screen.findAllByTestId('map-marker')).toHaveLength(1);
  await pressTab('Profile');
  expect(await screen.findByText('Beginner · Level 1')).toBeOnTheScreen();
  expect((await waitForSyncedVisit(user)).photos).toHaveLength(2);
});

it('acceptance 2: the result sheet for Shikoku No. 1 lists the Shikoku 88 route at 1/88', async () => {
  await recordShikokuNumberOne();

  const routeRow = screen.getByRole('button', { name: /Shikoku 88 Temples/ });

  expect(within(routeRow).getByText('1/88')).toBeOnTheScreen();
});

it('acceptance 3: the route then lists 88 sites with only No. 1 ticked', async () => {
  await recordShikokuNumberOne();

  await pressButton(/Shikoku 88 Temples/);

  expect(await screen.findByText('88 sites')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 88 sites visited')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/, Visited /)).toHaveAccessibleName(/^Ryōzen-ji, No\. 1,/);
  expect(screen.getByLabelText('Konsen-ji, No. 3, Not visited')).toBeOnTheScreen();
});

it('acceptance 4: a free user’s 5th photo is blocked and the Premium screen is offered', async () => {
  const phone = await launchApp({ user: await createTestUser() });
  await openZentsujiForm();
  await addFirstImages(phone, 'Photos', 4);

  phone.imageLibrary.queueImages(1);
  await pressButton('Photos: add from library');
  await pressDialogButton('See Premium');

  expect(await screen.findByText('Meguricho Premium')).toBeOnTheScreen();
  await pressButton(/^(Back|Close)$/);
  expect(await screen.findByText('4/4')).toBeOnTheScreen();
});

it('acceptance 5: a private visit counts for its owner and is not on a second user’s timeline', async () => {
  const owner = await createTestUser({ plan: 'premium' });
  await launchApp({ user: owner });
  await openZentsujiForm();

  // Testing Library's role query does not recognise Android's native switch.
  fireEvent(screen.getByLabelText('Private'), 'valueChange', true);
  await saveVisit();
  await pressButton('Done');

  await pressTab('Map');
  expect(await screen.findByText('1/47')).toBeOnTheScreen();

  // The public visit sorts directly before the private one, so its card shows that the page has loaded.
  const privateVisit = await waitForSyncedVisit(owner);
  const publicVisitId = await seedVisit(owner, getSpot('tokushima-ryozen-ji'), {
    visitDate: privateVisit.visitDate,
  });
  screen.unmount();
  await launchApp({ user: await createTestUser() });
  expect(await screen.findByTestId(`visit-card-${publicVisitId}`)).toBeOnTheScreen();
  expect(screen.queryByTestId(`visit-card-${privateVisit.id}`)).toBeNull();
});

it('acceptance 9: a visit saved in airplane mode is pending and syncs after reconnecting', async () => {
  const user = await createTestUser();
  const phone = await launchAndGoOffline(user);

  await recordZentsujiWithPhoto(phone);

  await expectPendingUntilReconnect(phone, user);
});

it('acceptance 9: the same holds with a cold start offline before and after saving', async () => {
  const user = await createTestUser();
  const phone = await launchAndGoOffline(user);

  await relaunchApp(phone);
  await recordZentsujiWithPhoto(phone);
  await relaunchApp(phone);

  await expectPendingUntilReconnect(phone, user);
});
