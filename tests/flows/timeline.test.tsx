import * as publicVisit from '@meguricho/domain/community/publicVisit';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { doc, updateDoc } from 'firebase/firestore';
import { BackHandler, RefreshControl } from 'react-native';

import { adminFirestore, readUserDocuments } from '../support/admin';
import { getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { pressButton, pressTab } from '../support/interactions';
import { launchApp, relaunchApp } from '../support/launchApp';
import { seedFollow } from '../support/seedCommunity';
import { seedVisit } from '../support/seedVisit';
import { createTestUser, type TestUser } from '../support/testUsers';

const TEMPLE = getSpot('tokushima-ryozen-ji');
const CASTLE = getSpot('okinawa-katsuren-castle');

let user: TestUser;
let author: TestUser;
let visitId: string;

beforeEach(async () => {
  [user, author] = await Promise.all([createTestUser(), createTestUser({ displayName: 'Botan' })]);
  [visitId] = await Promise.all([seedVisit(author, TEMPLE), seedFollow(user, author)]);
});

const findCard = async (id: string) => within(await screen.findByTestId(`visit-card-${id}`));
const queryCard = (id: string) => screen.queryByTestId(`visit-card-${id}`);

/** Following holds only this test's visits, while All is shared with other tests. */
async function openFollowing() {
  await pressTab('Following');
  return findCard(visitId);
}

it('shows the place, route number and author on a card', async () => {
  await launchApp({ user });

  const card = await openFollowing();

  expect(card.getByText('Ryōzen-ji')).toBeOnTheScreen();
  expect(card.getByText(/No\. 1$/)).toBeOnTheScreen();
  expect(card.getByText('Botan')).toBeOnTheScreen();
});

it("adds a followee's new visit without a refresh", async () => {
  await launchApp({ user });
  await openFollowing();

  const newVisitId = await seedVisit(author, CASTLE);

  expect((await findCard(newVisitId)).getByText('Katsuren Castle')).toBeOnTheScreen();
});

it('filters by category and prefecture', async () => {
  const castleVisitId = await seedVisit(author, CASTLE);
  await launchApp({ user });
  await openFollowing();

  fireEvent.press(screen.getByLabelText('Filter'));
  for (const label of ['Castle', 'Kyushu', 'Okinawa', 'Show visits'])
    fireEvent.press(screen.getByLabelText(label));

  await findCard(castleVisitId);
  expect(queryCard(visitId)).toBeNull();
});

it('known fault 11: keeps the cards through two cold starts offline', async () => {
  const phone = await launchApp({ user });
  await openFollowing();
  phone.setNetwork('offline');
  await relaunchApp(phone);
  await openFollowing();
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await relaunchApp(phone);

  expect((await openFollowing()).getByText('Botan')).toBeOnTheScreen();
});

it('shows a visit saved offline as pending at the top of All', async () => {
  const phone = await launchApp({ user });
  await screen.findAllByTestId(/^visit-card-/);
  phone.setNetwork('offline');
  await openDeepLink(`meguricho://spots/${CASTLE.id}`);
  fireEvent.press((await screen.findAllByLabelText('Record a visit'))[0]!);
  fireEvent.press(await screen.findByLabelText('Save visit'));
  await screen.findByLabelText('Done');

  await relaunchApp(phone);

  await waitFor(() =>
    expect(screen.getAllByTestId(/^visit-card-/)[0]).toHaveTextContent(/Katsuren.*Pending/),
  );
});

it('renders only the liked card again', async () => {
  await seedVisit(author, CASTLE);
  await launchApp({ user });
  const card = await openFollowing();
  const renderSpy = jest.spyOn(publicVisit, 'getDisplayedLikeCount');

  fireEvent.press(card.getByLabelText('Like, 0 likes'));
  await waitFor(async () => expect(await readUserDocuments('activities', author.uid)).toHaveLength(2));

  expect(renderSpy).toHaveBeenCalled();
  for (const [visit] of renderSpy.mock.calls) expect(visit).toMatchObject({ id: visitId });
});

it('rolls a like back with a message when it fails', async () => {
  const phone = await launchApp({ user });
  const card = await openFollowing();
  phone.setNetwork('offline');

  fireEvent.press(card.getByLabelText('Like, 0 likes'));

  expect(await screen.findByText(/Couldn’t update your like/)).toBeOnTheScreen();
  expect(await card.findByLabelText('Like, 0 likes')).toBeOnTheScreen();
});

it("removes a visit that turned private from its author's profile at the next refresh", async () => {
  await launchApp({ user });
  await openDeepLink(`meguricho://users/${author.uid}`);
  await findCard(visitId);
  await updateDoc(doc(adminFirestore, 'visits', visitId), { isPrivate: true });

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());

  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});

it('finds visits by the name of their place', async () => {
  const searchedVisitId = await seedVisit(author, getSpot('hokkaido-funadama-shrine'));
  await launchApp({ user });

  fireEvent.press(await screen.findByLabelText('Search visits'));
  fireEvent.changeText(await screen.findByLabelText('Shrine, temple or castle'), 'funadama');
  fireEvent.press(await screen.findByText('Funadama Shrine'));

  expect((await findCard(searchedVisitId)).getByText('Botan')).toBeOnTheScreen();
});

it('returns from a place’s visits to the search results on Android’s back button', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp({ user });
  fireEvent.press(await screen.findByLabelText('Search visits'));
  fireEvent.changeText(await screen.findByLabelText('Shrine, temple or castle'), 'jitsugyo');
  await pressButton(/^Jitsugyō-ji/);
  await screen.findByText('No visits yet');

  const [, backListener] = addBackListener.mock.calls.at(-1)!;
  await act(async () => backListener({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByLabelText('Shrine, temple or castle')).toBeOnTheScreen();
  expect(screen.queryByText('No visits yet')).toBeNull();
});

it('says that a deep link to an unknown user is not available', async () => {
  await launchApp({ user });

  await openDeepLink('meguricho://users/nobody');

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
