import { screen, waitFor } from '@testing-library/react-native';

import { readDocument } from '../support/admin';
import { getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { pressButton, pressDialogButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { seedVisit } from '../support/seedVisit';
import { createTestUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';

it('acceptance 10: deleting the only visit, in Kagawa, gives 0/47 and keeps the Kagawa badge', async () => {
  const user = await createTestUser();
  const visitId = await seedVisit(user, getSpot('kagawa-zentsu-ji'));
  const readProfile = () => readDocument(`users/${user.uid}`);
  await waitUntil(async () => expect(await readProfile()).toMatchObject({ visitCount: 1 }));
  await launchApp({ user });
  await pressTab('Map');
  await screen.findByText('1/47');

  await openDeepLink(`meguricho://visits/${visitId}`);
  await pressButton('Delete visit');
  await pressDialogButton('Delete');

  expect(await screen.findByText('0/47')).toBeOnTheScreen();
  await pressTab('Profile');
  expect(await screen.findByRole('button', { name: 'Kagawa' })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readProfile()).toMatchObject({
      visitCount: 0,
      badgeCodes: expect.arrayContaining(['prefecture:37']),
    }),
  );
});
