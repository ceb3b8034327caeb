import { buildAccountDocuments } from './buildAccountDocuments';
import { buildCommunityDocuments, buildFollows, buildLikes } from './buildCommunity';
import { buildOwnedDocuments } from './buildOwnedDocuments';
import { buildVisits } from './buildVisits';
import type { DemoDocument } from './demoDocument';
import { DEMO_USERS } from './demoUsers';

/** Includes the counts, progress and activity that the triggers would write, because seeding disables them. */
export function buildDemoDocuments(now: Date, imageBaseUrl: string): DemoDocument[] {
  const visits = buildVisits(now, imageBaseUrl);
  const likes = buildLikes(visits, now);
  const follows = buildFollows(now);

  const visitDocuments = visits.map(({ id, userId, content, createdAt }) => {
    const likeCount = likes.filter(({ visit }) => visit.id === id).length;
    return { path: `visits/${id}`, data: { ...content, userId, likeCount, createdAt, updatedAt: createdAt } };
  });

  return [
    ...DEMO_USERS.flatMap((user) => buildAccountDocuments(user, visits, follows, now)),
    ...visitDocuments,
    ...buildCommunityDocuments(likes, follows, now),
    ...buildOwnedDocuments(now),
  ];
}
