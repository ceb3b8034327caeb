import { screen, waitFor } from '@testing-library/react-native';
import type { VisitContent } from '@meguricho/domain/visits/visit';

import { buildGoshuin, buildImage } from '../support/builders';
import { getSpot } from '../support/catalogSpots';
import { openDeepLink } from '../support/deepLinks';
import { fillField, pressButton, pressDialogButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { seedVisit } from '../support/seedVisit';
import { createTestUser } from '../support/testUsers';

const spot = getSpot('kagawa-zentsu-ji');

async function openOwnVisit(overrides: Partial<VisitContent> = {}) {
  const user = await createTestUser({ plan: 'premium' });
  const link = `meguricho://visits/${await seedVisit(user, spot, overrides)}`;
  const phone = await launchApp({ user });
  await openDeepLink(link);
  await screen.findByRole('button', { name: 'Edit visit' });
  return { phone, link };
}

async function openOtherUsersVisit(overrides: Partial<VisitContent> = {}) {
  const visitId = await seedVisit(await createTestUser({ displayName: 'Ren' }), spot, overrides);
  await launchApp({ user: await createTestUser() });
  await openDeepLink(`meguricho://visits/${visitId}`);
}

describe('visit detail', () => {
  it('opens a goshuin in the viewer, after the photos', async () => {
    await openOwnVisit({ photos: [buildImage(), buildImage()], goshuin: [buildGoshuin()] });

    await pressButton('Goshuin · Handwritten');

    expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
  });

  it('shares a public visit as an image and offers its link', async () => {
    const { phone } = await openOwnVisit();

    await pressButton('Share');
    await pressButton('Share image');

    await waitFor(() =>
      expect(phone.shareSheet.shareFile).toHaveBeenCalledWith('file:///cache/card.png', 'image/png'),
    );
    expect(screen.getByRole('button', { name: 'Share a link' })).toBeOnTheScreen();
  });

  it('offers no link to a private visit', async () => {
    await openOwnVisit({ isPrivate: true });

    await pressButton('Share');

    await screen.findByRole('button', { name: 'Share image' });
    expect(screen.queryByRole('button', { name: 'Share a link' })).toBeNull();
  });

  it('is not available once deleted, although the delete is still waiting for signal', async () => {
    const { phone, link } = await openOwnVisit();
    phone.setNetwork('offline');
    await pressButton('Delete visit');
    await pressDialogButton('Delete');
    await screen.findByText('Visit deleted');

    await openDeepLink(link);

    expect(await screen.findByText('This visit isn’t available')).toBeOnTheScreen();
  });

  it('lets another user report a visit but not edit it', async () => {
    await openOtherUsersVisit();

    expect(await screen.findByRole('button', { name: 'Report or block' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit visit|Delete visit/ })).toBeNull();
  });

  it('does not show another user’s private visit', async () => {
    await openOtherUsersVisit({ isPrivate: true });

    expect(await screen.findByText('This visit isn’t available')).toBeOnTheScreen();
  });
});

it('searches the journal by note without a connection', async () => {
  const user = await createTestUser();
  await seedVisit(user, spot, { note: 'Udon for lunch' });
  await seedVisit(user, getSpot('hyogo-himeji-castle'));
  const phone = await launchApp({ user });
  await pressTab('Profile');
  await pressButton('Search your visits');
  await screen.findByRole('heading', { name: '2 visits' });
  phone.setNetwork('offline');

  await fillField('Search places and notes', 'udon');

  expect(await screen.findByRole('heading', { name: '1 visit' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Zentsū-ji/ })).toBeOnTheScreen();
});

it('loads a visit that failed offline as soon as the connection returns', async () => {
  const visitId = await seedVisit(await createTestUser(), getSpot('kagawa-zentsu-ji'), {
    note: 'Morning mist',
  });
  const phone = await launchApp({ user: await createTestUser() });
  await screen.findByRole('tab', { name: 'Timeline' });
  phone.setNetwork('offline');
  await openDeepLink(`meguricho://visits/${visitId}`);
  await screen.findByRole('button', { name: 'Retry' });

  phone.setNetwork('online');

  expect(await screen.findByText('Morning mist')).toBeOnTheScreen();
});
