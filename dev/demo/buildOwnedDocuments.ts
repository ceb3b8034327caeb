import type { Spot } from '@meguricho/domain/catalog/spot';
import { getPrefecture } from '@meguricho/domain/geography/prefectures';
import type { OwnedCollection, OwnedDocument } from '@meguricho/domain/visits/ownedDocuments';

import { getRouteId, getSpotId } from '../../catalog/lib/catalogIds';
import { getDateBefore, getTimeBefore, type DemoDocument } from './demoDocument';
import { getDemoId } from './demoIds';
import { DEMO_LOGINS } from './demoLogins';

const OWNER_UID = DEMO_LOGINS.premium.uid;

/** A goshuin goes into the first book that accepts its spot, and into none if no book does. */
const STAMP_BOOKS: { name: string; acceptsSpot: (spot: Spot) => boolean }[] = [
  { name: 'Castle stamps', acceptsSpot: (spot) => spot.category === 'castle' },
  {
    name: 'Shikoku nōkyōchō',
    acceptsSpot: (spot) => getPrefecture(spot.prefectureCode).region === 'shikoku',
  },
  {
    name: 'Kansai, my first book',
    acceptsSpot: (spot) => getPrefecture(spot.prefectureCode).region === 'kinki',
  },
];

const BOOKMARKED_SPOT_KEYS = [
  'kagawa-zentsu-ji',
  'kagawa-kotohira-gu',
  'kagawa-marugame-castle',
  'tokushima-unpen-ji',
  'wakayama-kumano-nachi-taisha',
  'kyoto-byodo-in',
  'fukui-eihei-ji',
  'nagano-zenko-ji',
  'yamagata-dewa-sanzan-shrine',
  'aomori-hirosaki-castle',
  'kumamoto-kumamoto-castle',
  'okinawa-naminoue-gu',
];

export function getStampBookId(uid: string, spot: Spot): string | null {
  const book = STAMP_BOOKS.find(({ acceptsSpot }) => acceptsSpot(spot));
  return book && uid === OWNER_UID ? getDemoId('stampBook', book.name) : null;
}

/** Returns the stamp books, bookmarks and circuit of the Premium login. */
export function buildOwnedDocuments(now: Date): DemoDocument[] {
  function buildDocument<Collection extends OwnedCollection>(
    collection: Collection,
    id: string,
    daysAgo: number,
    fields: Omit<OwnedDocument<Collection>, 'id' | 'createdAt'>,
  ): DemoDocument {
    const time = getTimeBefore(now, daysAgo);
    return {
      path: `${collection}/${id}`,
      data: { ...fields, userId: OWNER_UID, isDeleted: false, createdAt: time.getTime(), updatedAt: time },
    };
  }

  return [
    ...STAMP_BOOKS.map(({ name }, index) =>
      buildDocument('stampBooks', getDemoId('stampBook', name), 750 + index, { name }),
    ),
    ...BOOKMARKED_SPOT_KEYS.map(getSpotId).map((spotId, index) =>
      buildDocument('bookmarks', `${OWNER_UID}_${spotId}`, 2 + index * 9, { spotId }),
    ),
    buildDocument('routeCircuits', getDemoId('routeCircuit', 'kyoto-gozan'), 45, {
      routeId: getRouteId('kyoto-gozan'),
      startDate: getDateBefore(now, 45),
      direction: 'forward',
    }),
  ];
}
