import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readDocument } from '../support/admin';
import { getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { seedVisit } from '../support/seedVisit';
import { createTestUser } from '../support/testUsers';

it("acceptance 7: a like raises the count by 1, and a follow puts the author's visit in Following", async () => {
  const author = await createTestUser({ displayName: 'Botan' });
  const visitId = await seedVisit(author, getSpot('tokushima-ryozen-ji'));
  await launchApp({ user: await createTestUser() });
  await openDeepLink(`meguricho://visits/${visitId}`);

  fireEvent.press(await screen.findByLabelText('Like, 0 likes'));

  expect(await screen.findByLabelText('Unlike, 1 like')).toBeOnTheScreen();
  await waitFor(async () => expect(await readDocument(`visits/${visitId}`)).toMatchObject({ likeCount: 1 }));

  fireEvent.press(screen.getByLabelText('Botan’s profile'));
  fireEvent.press(await screen.findByRole('button', { name: 'Follow', disabled: false }));
  await screen.findByLabelText('Followers 1');
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByLabelText('Back'));
  await pressTab('Following');

  expect(await screen.findByTestId(`visit-card-${visitId}`)).toHaveTextContent(/Ryōzen-ji/);
  expect(screen.getByLabelText('Unlike, 1 like')).toBeOnTheScreen();
});
