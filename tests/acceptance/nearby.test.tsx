import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createTestUser } from '../support/testUsers';

it('acceptance 8: Nearby without location shows the permission message, and search still works', async () => {
  await launchApp({ user: await createTestUser(), fakes: { locationPermission: 'denied' } });

  await pressTab('Map');
  await pressButton('Nearby');
  expect(await screen.findByText('Enable location to find nearby spots')).toBeOnTheScreen();

  await fillField('Search by name', '善通寺');
  expect(await screen.findByText('Zentsū-ji')).toBeOnTheScreen();
});
