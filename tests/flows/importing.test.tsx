import { formatVisitsCsv } from '@meguricho/domain/transfer/exportCsv';
import { screen, waitFor } from '@testing-library/react-native';

import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';
import { readUserDocuments } from '../support/admin';
import { buildVisit, buildVisitContent } from '../support/builders';
import { getSpot } from '../support/catalogSpots';
import { chooseFile, launchImport } from '../support/importFile';
import { pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createTestUser, type TestUser } from '../support/testUsers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const TWO_VISITS_CSV = 'Place,Date\nHimeji Castle,2022/4/2\n伏見稲荷大社,令和6年5月3日\n';

function waitForVisits({ uid }: TestUser, expectedCount: number) {
  return waitFor(
    async () => {
      const visits = await readUserDocuments('visits', uid);
      expect(visits.length).toBe(expectedCount);
      return visits;
    },
    { interval: 200 },
  );
}

it('imports a row of a shared name only once the user has chosen its place', async () => {
  const user = await createTestUser();
  await chooseFile(await launchImport(user), 'Place,Date\n長谷寺,2023/6/20\n');
  expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await pressButton(/places have this name/);
  await pressButton(/Temple, Kamakura/);
  await pressButton('Import 1 visit');

  expect(await waitForVisits(user, 1)).toMatchObject([{ prefectureCode: 14 }]);
});

it('asks which way round a date is', async () => {
  const user = await createTestUser();
  await chooseFile(await launchImport(user), 'Place,Date\nHimeji Castle,03/05/2024\n');

  await pressButton('5 March 2024');
  await pressButton('Import 1 visit');

  expect(await waitForVisits(user, 1)).toMatchObject([{ visitDate: '2024-03-05' }]);
});

it('holds back an exported private visit without Premium', async () => {
  const visit = buildVisit(buildVisitContent(getSpot('kagawa-zentsu-ji'), { isPrivate: true }));

  await chooseFile(
    await launchImport(await createTestUser()),
    formatVisitsCsv([visit], loadBundledCatalog().getSpot),
  );

  expect(await screen.findByText(/^These visits are private, which needs Premium/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

it('refuses a file over 5 MB with a message', async () => {
  await chooseFile(await launchImport(await createTestUser()), TWO_VISITS_CSV, 6_000_000);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});

it('adds each visit once when two phones import the same file', async () => {
  const user = await createTestUser();
  const offlinePhone = await launchImport(user);
  await chooseFile(offlinePhone, TWO_VISITS_CSV);
  offlinePhone.setNetwork('offline');
  await pressButton('Import 2 visits');
  await screen.findByText('2 visits recorded');
  screen.unmount();
  await offlinePhone.restart();
  await chooseFile(await launchImport(user), TWO_VISITS_CSV);
  await pressButton('Import 2 visits');
  await waitForVisits(user, 2);
  screen.unmount();

  offlinePhone.setNetwork('online');
  await launchApp({ phone: offlinePhone });
  await pressTab('Profile');
  await screen.findByLabelText('Visits 2');
  await waitFor(() =>
    expect(screen.queryAllByText(/^(Pending|Not synced)$/).map(({ props }) => props.children)).toEqual([]),
  );

  expect(await readUserDocuments('visits', user.uid)).toHaveLength(2);
});
