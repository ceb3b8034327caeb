import './support/isolatedProject';
import './support/checkAdminIndexes';

import { EMPTY_VISIT_FILTER, type VisitFilter } from '@meguricho/domain/visits/visitFilter';
import { collection, documentId, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';

import { firestore } from '../../functions/src/firebase';
import { buildVisitQueries } from '../../src/services/community/visitQueries';
import { adminFirestore } from '../support/admin';
import { takeUnindexedQueries } from '../support/indexes/queryShapes';

// Every test checks the queries that it causes. These add the combinations that no other test walks through.
describe('public visits', () => {
  const areas: Partial<VisitFilter>[] = [
    {},
    { region: 'shikoku' },
    { region: 'shikoku', prefectureCode: 37 },
  ];
  const filters = areas.flatMap((area): Partial<VisitFilter>[] => [area, { ...area, category: 'temple' }]);

  it.each(filters)('have an index with the filter %j, for all users and for some', (changes) => {
    const filter = { ...EMPTY_VISIT_FILTER, ...changes };

    buildVisitQueries(adminFirestore, { filter });
    buildVisitQueries(adminFirestore, { filter, userIds: ['a', 'b'] });

    expect(takeUnindexedQueries()).toEqual([]);
  });

  it('have an index by spot', () => {
    buildVisitQueries(adminFirestore, { spotId: 'a' });

    expect(takeUnindexedQueries()).toEqual([]);
  });
});

describe('the index check', () => {
  const byUser = where('userId', '==', 'a');

  it.each<[string, string, QueryConstraint[]]>([
    ['a filter with a sort on another field', 'likes', [byUser, orderBy('createdAt')]],
    ['a filter with a range on another field', 'likes', [byUser, where('createdAt', '>', 0)]],
    ['a sort against the direction of the index', 'visits', [byUser, orderBy('updatedAt', 'desc')]],
    ['a reversed tie-break', 'visits', [byUser, orderBy('updatedAt'), orderBy(documentId(), 'desc')]],
    ['an exempt field', 'visits', [where('note', '==', '')]],
    ['a field of an exempt collection', 'media', [orderBy('uploadedAt')]],
  ])('reports %s', (_description, collectionId, constraints) => {
    query(collection(adminFirestore, collectionId), ...constraints);

    expect(takeUnindexedQueries()).toHaveLength(1);
  });

  it('reports a query of the Admin SDK', () => {
    firestore.collection('likes').where('userId', '==', 'a').orderBy('createdAt');

    expect(takeUnindexedQueries()).toEqual(['likes: userId ==, createdAt asc']);
  });
});
