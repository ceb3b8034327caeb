import type { CardVisit } from '@meguricho/domain/community/overlayOwnVisits';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildGoshuin, buildImage, buildSpot, buildUser, buildVisit } from '../../../tests/support/builders';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { AccountProviders } from '../../contexts/AccountProviders';
import { VisitCard } from './VisitCard';

const MEDIA_ORIGIN = 'https://media.example';

function buildUrls(name: string) {
  return { url: `${MEDIA_ORIGIN}/${name}.full`, thumbnailUrl: `${MEDIA_ORIGIN}/${name}.thumbnail` };
}

function renderCard(overrides: Partial<CardVisit>) {
  const visit = { ...buildVisit(), author: buildUser(), spot: null, isLiked: false, ...overrides };
  const mediaStore = {
    upload: jest.fn(),
    remove: jest.fn(),
    isTrustedUrl: (url: string) => url.startsWith(`${MEDIA_ORIGIN}/`),
  };
  return renderWithProviders(
    <AccountProviders>
      <VisitCard visit={visit} />
    </AccountProviders>,
    { services: { mediaStore } },
  );
}

function getImageSources(): unknown[] {
  return screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source);
}

it('loads only the thumbnails of the first photo and the first goshuin', async () => {
  await renderCard({
    photos: [buildImage(buildUrls('cover')), buildImage(buildUrls('second'))],
    goshuin: [buildGoshuin(buildUrls('goshuin')), buildGoshuin(buildUrls('other'))],
  });

  expect(getImageSources()).toEqual([`${MEDIA_ORIGIN}/cover.thumbnail`, `${MEDIA_ORIGIN}/goshuin.thumbnail`]);
});

it('loads no photo or avatar from outside the media store', async () => {
  await renderCard({
    photos: [buildImage({ thumbnailUrl: 'https://tracker.example/photo' })],
    author: buildUser({ avatarUrl: 'https://tracker.example/avatar' }),
  });

  expect(getImageSources()).toEqual([]);
});

it("names a spot that is not in the device's catalogue", async () => {
  await renderCard({ spot: buildSpot({ name: '星ヶ森遥拝所' }) });

  expect(screen.getByText('星ヶ森遥拝所')).toBeOnTheScreen();
});
