import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  createClient,
  createUserWithoutProfile,
  seedDeletionRequest,
  seedDocument,
  type RulesClient,
} from './support/rulesEnvironment';
import {
  buildDocument,
  createDocument,
  DOCUMENT_BUILDERS,
  seedValidDocument,
  type ClientCollection,
  type TestDocument,
} from './support/validDocuments';

type Audience = 'everyone' | 'owner' | 'nobody';

/** Who reads each collection. A visit here is public; visits.test.ts covers private ones. */
const READERS: Record<string, Audience> = {
  users: 'everyone',
  visits: 'everyone',
  follows: 'everyone',
  spots: 'everyone',
  routes: 'everyone',
  'routes/route/routeSites': 'everyone',
  likes: 'owner',
  blocks: 'owner',
  moderationReports: 'owner',
  pushTokens: 'owner',
  spotRequests: 'owner',
  deletionRequests: 'owner',
  bookmarks: 'owner',
  stampBooks: 'owner',
  routeCircuits: 'owner',
  activities: 'owner',
  progress: 'owner',
  userBadges: 'owner',
  visitTombstones: 'owner',
  media: 'nobody',
  mediaChunks: 'nobody',
  mediaQuotas: 'nobody',
  subscriptions: 'nobody',
  disabledUsers: 'nobody',
  unknownCollection: 'nobody',
};

const isClientCollection = (collection: string): collection is ClientCollection =>
  collection in DOCUMENT_BUILDERS;
const COLLECTIONS = Object.keys(READERS);
const CLIENT_COLLECTIONS = COLLECTIONS.filter(isClientCollection);
const SERVER_COLLECTIONS = COLLECTIONS.filter((collection) => !isClientCollection(collection));
const getCollections = (audience: Audience) =>
  COLLECTIONS.filter((collection) => READERS[collection] === audience);

const DELETABLE_COLLECTIONS: ClientCollection[] = [
  'visits',
  'likes',
  'follows',
  'blocks',
  'pushTokens',
  'bookmarks',
  'stampBooks',
  'routeCircuits',
];

function buildAnyDocument(collection: string, userId: string): TestDocument {
  if (isClientCollection(collection)) return buildDocument(collection, userId);
  const id = collection === 'userBadges' ? `${userId}_count:1` : userId;
  return { path: `${collection}/${id}`, data: { userId } };
}

async function seedAnyDocument(collection: string, userId: string = randomUUID()): Promise<string> {
  const { path, data } = buildAnyDocument(collection, userId);
  await seedDocument(path, data);
  return path;
}

async function assertCannotWrite(client: RulesClient, { path, data }: TestDocument): Promise<void> {
  await assertFails(client.set(path, data));
  await seedDocument(path, data);
  await assertFails(client.set(path, data));
  await assertFails(client.delete(path));
}

let user: ReturnType<typeof createUserWithoutProfile>;
beforeEach(() => {
  user = createUserWithoutProfile();
});

it('covers every collection that the rules name', () => {
  const rules = readFileSync(`${__dirname}/../../firestore.rules`, 'utf8');
  const ruleCollections = [...rules.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map(([, name]) => name);

  const testedCollections = COLLECTIONS.map((collection) => collection.split('/').at(-1));

  expect(testedCollections).toEqual(expect.arrayContaining(ruleCollections));
});

describe('a signed-out client', () => {
  it.each(COLLECTIONS)('cannot read %s', async (collection) => {
    const client = createClient(null);

    await assertFails(client.get(await seedAnyDocument(collection, user.uid)));
    await assertFails(client.list(collection, { userId: user.uid }));
  });

  it.each(COLLECTIONS)('cannot write %s', async (collection) => {
    await assertCannotWrite(createClient(null), buildAnyDocument(collection, user.uid));
  });
});

describe('a stranger', () => {
  it.each(getCollections('everyone'))('reads %s', async (collection) => {
    await assertSucceeds(user.get(await seedAnyDocument(collection)));
    await assertSucceeds(user.list(collection, collection === 'visits' ? { isPrivate: false } : {}));
  });

  it.each([...getCollections('owner'), ...getCollections('nobody')])('cannot read %s', async (collection) => {
    const ownerId = randomUUID();

    await assertFails(user.get(await seedAnyDocument(collection, ownerId)));
    await assertFails(user.list(collection, { userId: ownerId }));
    await assertFails(user.list(collection));
  });

  it.each(['likes', 'blocks', 'bookmarks', 'userBadges', 'deletionRequests'])(
    'cannot learn that a document of %s is missing',
    async (collection) => {
      await assertFails(user.get(buildAnyDocument(collection, randomUUID()).path));
    },
  );

  it.each(COLLECTIONS)('cannot write %s', async (collection) => {
    await assertCannotWrite(user, buildAnyDocument(collection, randomUUID()));
  });

  it.each(CLIENT_COLLECTIONS)('cannot take over a document of %s', async (collection) => {
    const path = await seedValidDocument(collection, randomUUID());

    await assertFails(user.set(path, buildDocument(collection, user.uid).data));
  });
});

describe('the owner', () => {
  it.each(getCollections('owner'))('reads their document of %s', async (collection) => {
    await assertSucceeds(user.get(await seedAnyDocument(collection, user.uid)));
  });

  it.each(
    getCollections('owner').filter((collection) => !['progress', 'deletionRequests'].includes(collection)),
  )('lists their %s', async (collection) => {
    await assertSucceeds(user.list(collection, { userId: user.uid }));
  });

  it.each([...CLIENT_COLLECTIONS, 'visitTombstones', 'progress'])(
    'reads their missing document of %s, as a transaction does before a create',
    async (collection) => {
      await assertSucceeds(user.get(buildAnyDocument(collection, user.uid).path));
    },
  );

  it.each(getCollections('nobody'))('cannot read %s', async (collection) => {
    await assertFails(user.get(await seedAnyDocument(collection, user.uid)));
  });

  it.each(CLIENT_COLLECTIONS)('creates a document of %s', async (collection) => {
    await assertSucceeds(createDocument(user, collection));
  });

  it.each(CLIENT_COLLECTIONS)('cannot add an unknown field to %s', async (collection) => {
    await assertFails(createDocument(user, collection, { role: 'operator' }));
  });

  it.each(CLIENT_COLLECTIONS)('cannot omit any field of %s', async (collection) => {
    const { path, data } = buildDocument(collection, user.uid);

    for (const omittedField of Object.keys(data)) {
      const fields = Object.entries(data).filter(([field]) => field !== omittedField);
      await assertFails(user.set(path, Object.fromEntries(fields)));
    }
  });

  it.each(CLIENT_COLLECTIONS)('cannot store a map in any field of %s', async (collection) => {
    const { path, data } = buildDocument(collection, user.uid);

    for (const field of Object.keys(data)) await assertFails(user.set(path, { ...data, [field]: {} }));
  });

  it.each(DELETABLE_COLLECTIONS)(
    'deletes their document of %s, twice if the response is lost',
    async (collection) => {
      const path = await seedValidDocument(collection, user.uid);

      await assertSucceeds(user.delete(path));
      await assertSucceeds(user.delete(path));
    },
  );

  it.each(CLIENT_COLLECTIONS.filter((collection) => !DELETABLE_COLLECTIONS.includes(collection)))(
    'cannot delete their document of %s',
    async (collection) => {
      await assertFails(user.delete(await seedValidDocument(collection, user.uid)));
    },
  );

  it.each(SERVER_COLLECTIONS)('cannot write %s', async (collection) => {
    const { path, data } = buildAnyDocument(collection, user.uid);

    await assertFails(user.set(path, data));
    await seedDocument(path, data);
    await assertFails(user.update(path, { name: 'changed' }));
    await assertFails(user.delete(path));
  });
});

describe('a user who requested deletion', () => {
  it.each(CLIENT_COLLECTIONS)('cannot write %s', async (collection) => {
    await seedDeletionRequest(user);

    await assertCannotWrite(user, buildDocument(collection, user.uid));
  });
});

describe('a disabled user whose token has not expired', () => {
  it.each(CLIENT_COLLECTIONS.filter((collection) => collection !== 'deletionRequests'))(
    'cannot write %s',
    async (collection) => {
      await seedDocument(`disabledUsers/${user.uid}`, { reason: 'spam' });

      await assertFails(createDocument(user, collection));
    },
  );
});
