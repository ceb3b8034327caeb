import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { strFromU8, unzipSync } from 'fflate';
import { doc, updateDoc } from 'firebase/firestore';

import { adminFirestore, readDocument } from '../support/admin';
import { buildImage } from '../support/builders';
import { getSpot } from '../support/catalogSpots';
import { fillField, pressButton, pressTab } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import { openZentsujiForm, saveVisit } from '../support/recordVisit';
import { seedVisit } from '../support/seedVisit';
import type { TestPhone } from '../support/testPhone';
import { createTestUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';

const ZENTSU_JI = getSpot('kagawa-zentsu-ji');

async function openFromProfile(linkName: string | RegExp): Promise<void> {
  await pressTab('Profile');
  await pressButton(linkName);
}

describe('Export', () => {
  async function openExport(): Promise<void> {
    await openFromProfile('Settings');
    await pressButton(/^Export/);
  }

  async function createExport(): Promise<void> {
    await openExport();
    await pressButton('Create export');
  }

  async function shareExport({ shareSheet, fileStore }: TestPhone) {
    await pressButton('Save or share');
    await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
    return unzipSync(await fileStore.readBytes(shareSheet.shareFile.mock.calls[0]![0]));
  }

  it('shares an archive that has a pending visit and its photo', async () => {
    const phone = await launchApp({ user: await createTestUser() });
    await pressButton('Record a visit');
    phone.setNetwork('offline');
    await fillField('Search for a place', '金刀比羅宮');
    await pressButton(/^Kotohira/);
    const photoBytes = await phone.fileStore.readBytes(phone.imageLibrary.queueImages(1)[0]!.uri);
    await pressButton('Photos: add from library');
    await screen.findByText('1/4');
    await pressButton('Save visit');
    await pressButton('Done');

    await createExport();
    const entries = await shareExport(phone);

    const [visit] = JSON.parse(strFromU8(entries['journal.json']!)).visits;
    expect([...entries[visit.photos[0].file]!]).toEqual([...photoBytes]);
  });

  it('warns when the phone has fewer visits than the account', async () => {
    const user = await createTestUser();
    await seedVisit(user, ZENTSU_JI);
    await waitUntil(async () =>
      expect(await readDocument(`users/${user.uid}`)).toMatchObject({ visitCount: 1 }),
    );
    await updateDoc(doc(adminFirestore, 'users', user.uid), { visitCount: 3 });
    await launchApp({ user });

    await openExport();

    expect(await screen.findByText(/^2 visits haven’t reached this phone/)).toBeOnTheScreen();
  });

  it('warns about those visits also while another one is pending', async () => {
    const user = await createTestUser();
    await updateDoc(doc(adminFirestore, 'users', user.uid), { visitCount: 2 });
    const phone = await launchApp({ user });
    await openZentsujiForm();
    phone.setNetwork('offline');
    await saveVisit();
    await pressButton('Done');

    await openExport();

    expect(await screen.findByText(/^2 visits haven’t reached this phone/)).toBeOnTheScreen();
  });

  it('says how many images are missing', async () => {
    const user = await createTestUser();
    await seedVisit(user, ZENTSU_JI, { photos: [buildImage()] });
    await launchApp({ user });

    await createExport();

    expect(await screen.findByText('1 image is missing')).toBeOnTheScreen();
  });
});

describe('Statistics', () => {
  it('shows a free user what Premium adds instead of the charts', async () => {
    await launchApp({ user: await createTestUser() });

    await openFromProfile('Statistics');

    expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(screen.queryByTestId('month-chart')).toBeNull();
  });

  it('gives screen readers the figures of a chart', async () => {
    const user = await createTestUser({ plan: 'premium' });
    await seedVisit(user, ZENTSU_JI, { visitDate: '2024-05-03' });
    await launchApp({ user });

    await openFromProfile('Statistics');

    expect(await screen.findByTestId('year-chart')).toHaveAccessibleName(/^2024: 1 visit, 2025: 0 visits/);
  });
});

describe('Badges', () => {
  it('shows a free user that a completed route’s badge comes with Premium', async () => {
    const user = await createTestUser();
    for (const name of ['hongu', 'hayatama', 'nachi'])
      await seedVisit(user, getSpot(`wakayama-kumano-${name}-taisha`));
    await launchApp({ user });
    await openFromProfile(/^See all \d/);

    await pressButton('Routes');
    await pressButton('Kumano Sanzan · Premium');

    expect(await screen.findByText(/^You’ve completed this route/)).toBeOnTheScreen();
  });

  it('shows the date earned after a cold start in airplane mode', async () => {
    const user = await createTestUser();
    await seedVisit(user, ZENTSU_JI);
    await waitUntil(async () =>
      expect(await readDocument(`userBadges/${user.uid}_prefecture:37`)).toBeTruthy(),
    );
    const datedBadgeLabel = `Kagawa · ${dayjs().format('D MMM')}`;
    const phone = await launchApp({ user });
    await openFromProfile(/^See all \d/);
    await screen.findByLabelText(datedBadgeLabel);

    phone.setNetwork('offline');
    await relaunchApp(phone);
    await openFromProfile(/^See all \d/);

    expect(await screen.findByLabelText(datedBadgeLabel)).toBeOnTheScreen();
  });
});
