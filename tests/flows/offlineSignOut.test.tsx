import { screen, waitFor } from '@testing-library/react-native';

import { readUserDocuments } from '../support/admin';
import { pressButton, pressDialogButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createTestUser } from '../support/testUsers';

it('removes the push token of an offline sign-out on reconnecting', async () => {
  const user = await createTestUser();
  const waitForTokenCount = (count: number) =>
    waitFor(async () => expect(await readUserDocuments('pushTokens', user.uid)).toHaveLength(count));
  const phone = await launchApp({ user });
  await waitForTokenCount(1);
  phone.setNetwork('offline');
  await pressTab('Profile');
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressDialogButton('Sign out');
  await screen.findByLabelText('Password');

  phone.setNetwork('online');

  await waitForTokenCount(0);
});
