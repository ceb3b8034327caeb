import { computeProgress } from '@meguricho/domain/progress/progress';
import { visitContentSchema } from '@meguricho/domain/visits/visit';

import { buildDemoDocuments } from './buildDemoDocuments';
import { DEMO_LOGINS } from './demoLogins';

const NOW = new Date(2027, 0, 10, 0, 30);
const documents = buildDemoDocuments(NOW, 'http://127.0.0.1/images');

function listDocuments(collection: string) {
  return documents.filter(({ path }) => path.startsWith(`${collection}/`));
}

it('gives every document its own path', () => {
  expect(new Set(documents.map(({ path }) => path)).size).toBe(documents.length);
});

it('dates nothing in the future', () => {
  const times = documents.flatMap(({ data }) => [data.createdAt, data.updatedAt, data.earnedAt]);

  expect(times.filter((time) => time instanceof Date && time > NOW)).toEqual([]);
});

it('gives each user the totals that a phone computes from their visits', () => {
  for (const { data: user } of listDocuments('users')) {
    const visits = listDocuments('visits').filter(({ data }) => data.userId === user.authSubject);
    const { visitCount, spotCount, rank } = computeProgress(
      visits.map(({ data }) => visitContentSchema.parse(data)),
    );

    expect(user).toMatchObject({ visitCount, spotCount, rankLevel: rank.level });
  }
});

it('gives each visit the count of its likes', () => {
  const likedPaths = listDocuments('likes').map(({ data }) => `visits/${data.visitId}`);

  for (const { path, data } of listDocuments('visits')) {
    expect(data.likeCount).toBe(likedPaths.filter((likedPath) => likedPath === path).length);
  }
});

it('gives the free login a completed route', () => {
  const progress = documents.find(({ path }) => path === `progress/${DEMO_LOGINS.free.uid}`);

  expect(progress?.data.completedRouteIds).toHaveLength(1);
});
