import { getPrefecture } from '@meguricho/domain/geography/prefectures';
import { screen, waitFor } from '@testing-library/react-native';

import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';
import { readDocument } from '../support/admin';
import { chooseFile, launchImport } from '../support/importFile';
import { pressButton } from '../support/interactions';
import { createTestUser } from '../support/testUsers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('imports, reviews and syncs 600 rows, with the server’s progress equal to the phone’s', async () => {
  const syncTimeoutMs = 580_000;
  const { spots } = loadBundledCatalog();
  const names = spots.flatMap(({ name, aliases }) => [name, ...aliases]);
  const visitedSpots = spots
    .filter(({ name, popularity }) => popularity >= 8 && names.indexOf(name) === names.lastIndexOf(name))
    .slice(0, 200);
  const rows = [2021, 2022, 2023].flatMap((year) =>
    visitedSpots.map(
      ({ name, prefectureCode }) => `${year}年5月3日,${name},${getPrefecture(prefectureCode).name}`,
    ),
  );
  const prefectureCount = new Set(visitedSpots.map(({ prefectureCode }) => prefectureCode)).size;
  const user = await createTestUser();

  await chooseFile(await launchImport(user), ['参拝日,寺社名,都道府県', ...rows].join('\r\n'));
  await screen.findByRole('button', { name: 'Matched 600' });
  await pressButton('Import 600 visits');

  expect(await screen.findByText('200 new places · 200 in all')).toBeOnTheScreen();
  expect(screen.getByText(`${prefectureCount}/47 coloured in`)).toBeOnTheScreen();
  expect(screen.getByText('You are now a Sage')).toBeOnTheScreen();
  const serverProfile = await waitFor(
    async () => {
      const profile = await readDocument(`users/${user.uid}`);
      expect(profile).toMatchObject({ visitCount: 600, spotCount: 200, rankLevel: 5 });
      return profile!;
    },
    { timeout: syncTimeoutMs, interval: 1000 },
  );
  expect(serverProfile.badgeCodes.filter((code: string) => code.startsWith('prefecture:'))).toHaveLength(
    prefectureCount,
  );
}, 600_000);
