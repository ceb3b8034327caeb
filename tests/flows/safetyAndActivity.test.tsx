import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readUserDocuments } from '../support/admin';
import { getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { pressButton, pressDialogButton, pressTab } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import { seedBlock, seedFollow, seedLike } from '../support/seedCommunity';
import { seedVisit } from '../support/seedVisit';
import { createTestUser, type TestUser } from '../support/testUsers';

const TEMPLE = getSpot('tokushima-ryozen-ji');

let user: TestUser;
let otherUser: TestUser;

beforeEach(async () => {
  [user, otherUser] = await Promise.all([createTestUser(), createTestUser({ displayName: 'Botan' })]);
});

async function openSettings(): Promise<void> {
  await pressTab('Profile');
  await pressButton('Settings');
}

function waitForOwnDocuments(collectionName: string, expectedDocuments: object[]) {
  return waitFor(async () =>
    expect(await readUserDocuments(collectionName, user.uid)).toMatchObject(expectedDocuments),
  );
}

describe('safety', () => {
  it('known fault 21: reports a visit with a reason', async () => {
    const visitId = await seedVisit(otherUser, TEMPLE);
    await launchApp({ user });
    await openDeepLink(`meguricho://visits/${visitId}`);

    await pressButton('Report or block');
    await pressButton('Report this visit');
    fireEvent.press(screen.getByText('Spam or advertising'));
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Links to a shop');
    await pressButton('Send report');

    await screen.findByText('Report sent');
    await waitForOwnDocuments('moderationReports', [
      { targetUserId: otherUser.uid, visitId, reason: 'spam', details: 'Links to a shop' },
    ]);
  });

  it("known fault 21: a block hides the user's visits at once", async () => {
    await Promise.all([seedVisit(otherUser, TEMPLE), seedFollow(user, otherUser)]);
    await launchApp({ user });
    await pressTab('Following');
    await pressButton('Botan’s profile');

    await pressButton('Report or block');
    await pressButton('Block this user');
    await pressDialogButton('Block');

    await screen.findByText('You blocked Botan');
    await pressButton('Back');
    expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
  });

  it("does not open a blocked user's visit from a link", async () => {
    const [visitId] = await Promise.all([seedVisit(otherUser, TEMPLE), seedBlock(user, otherUser)]);
    await launchApp({ user });

    await openDeepLink(`meguricho://visits/${visitId}`);

    expect(await screen.findByText('This visit isn’t available')).toBeOnTheScreen();
  });

  it('unblocks a user from Settings', async () => {
    await seedBlock(user, otherUser);
    await launchApp({ user });
    await openSettings();
    await pressButton('Blocked users');

    await pressButton('Unblock');
    await pressDialogButton('Unblock');

    await screen.findByText('You haven’t blocked anyone');
    await waitForOwnDocuments('blocks', []);
  });
});

describe('activity', () => {
  it('marks the bell for a like until the activity has been opened', async () => {
    await seedLike(otherUser, await seedVisit(user, TEMPLE));
    await launchApp({ user });

    await pressButton('Activity, unread');
    await screen.findByText('Botan liked your visit to Ryōzen-ji');
    await pressButton('Back');

    expect(await screen.findByLabelText('Activity')).toBeOnTheScreen();
  });
});

describe('push', () => {
  it('registers at the next launch after the provider was unreachable', async () => {
    const phone = await launchApp({ user, fakes: { isPushReachable: false } });
    await screen.findByLabelText('Activity');
    phone.setFakes({ isPushReachable: true });

    await relaunchApp(phone);

    await waitForOwnDocuments('pushTokens', [
      { token: phone.pushService.token, platform: 'ios', language: 'en' },
    ]);
  });

  it('removes the token at sign-out', async () => {
    await launchApp({ user });
    await waitForOwnDocuments('pushTokens', [{}]);
    await openSettings();

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    await waitForOwnDocuments('pushTokens', []);
  });

  it("opens the follower's profile from a message", async () => {
    const phone = await launchApp({ user });
    await screen.findByLabelText('Activity');

    act(() => phone.pushService.emitMessage({ userId: user.uid, kind: 'follow', actorId: otherUser.uid }));

    expect(await screen.findByRole('heading', { name: 'Botan' })).toBeOnTheScreen();
  });

  it('ignores a message for another account', async () => {
    const phone = await launchApp({ user });
    await screen.findByLabelText('Activity');

    act(() => phone.pushService.emitMessage({ userId: otherUser.uid, kind: 'spotRequestRejected' }));

    expect(screen.getByRole('tab', { name: 'Following' })).toBeOnTheScreen();
  });
});
