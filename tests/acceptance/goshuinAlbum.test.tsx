import { screen } from '@testing-library/react-native';

import { buildGoshuin } from '../support/builders';
import { getSpot } from '../support/catalogSpots';
import { pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { seedVisit } from '../support/seedVisit';
import { createTestUser } from '../support/testUsers';

it('acceptance 6: filtering the album to Handwritten shows 1 of 2 goshuin', async () => {
  const user = await createTestUser();
  await seedVisit(user, getSpot('kagawa-zentsu-ji'), {
    goshuin: [buildGoshuin({ type: 'handwritten' }), buildGoshuin({ type: 'preprinted' })],
  });
  await launchApp({ user });
  await pressTab('Profile');
  await pressButton(/^Goshuin album/);
  expect(await screen.findAllByTestId('goshuin-tile')).toHaveLength(2);

  await pressButton('Handwritten 1');

  expect(await screen.findByTestId('goshuin-tile')).toHaveAccessibleName(
    'Zentsū-ji · 3 May 2024 · Handwritten',
  );
});
