import { activitySubjectSchema, type ActivitySubject } from '@meguricho/domain/community/activity';
import dayjs from 'dayjs';

import type { DemoVisit } from './buildVisits';
import { createRandom } from './createRandom';
import { getTimeBefore, type DemoDocument } from './demoDocument';
import { getDemoId } from './demoIds';
import { DEMO_LOGINS } from './demoLogins';
import { AUTHORS, READERS } from './demoUsers';

const ACTIVE_USERS = [...AUTHORS, ...READERS];
const UNREAD_HOURS = 18;
const RECENT_VISIT_DAYS = 10;

export interface DemoLike {
  userId: string;
  visit: DemoVisit;
  createdAt: Date;
}

export interface DemoFollow {
  followerId: string;
  followeeId: string;
  createdAt: Date;
}

const SPOT_REQUESTS = [
  {
    name: '石鎚山 星ヶ森遥拝所',
    lat: 33.8331,
    lng: 133.1075,
    prefectureCode: 38,
    status: 'pending',
    daysAgo: 1,
  },
  { name: 'Roadside Jizō', lat: 33.7942, lng: 132.8351, prefectureCode: 38, status: 'rejected', daysAgo: 2 },
] as const;

export function buildLikes(visits: readonly DemoVisit[], now: Date): DemoLike[] {
  return visits
    .filter(({ content }) => !content.isPrivate)
    .flatMap((visit) => {
      const random = createRandom(`likes/${visit.id}`);
      const ageMinutes = dayjs(now).diff(visit.createdAt, 'minute');
      const isRecent = dayjs(now).diff(visit.createdAt, 'day') < RECENT_VISIT_DAYS;
      const probability = random.getNumber(0.3, 1) * (visit.content.note ? 1 : 0.3) * (isRecent ? 0.8 : 0.25);
      return ACTIVE_USERS.filter(
        ({ uid }) => uid !== visit.userId && random.getNumber(0, 1) < probability,
      ).map(({ uid }) => {
        const delayMinutes = random.getNumber(0, Math.min(ageMinutes, 36 * 60));
        return { userId: uid, visit, createdAt: dayjs(visit.createdAt).add(delayMinutes, 'minute').toDate() };
      });
    });
}

export function buildFollows(now: Date): DemoFollow[] {
  return ACTIVE_USERS.flatMap(({ uid: followerId }) =>
    ACTIVE_USERS.flatMap((followee) => {
      const random = createRandom(`follows/${followerId}/${followee.uid}`);
      const probability = AUTHORS.includes(followee) ? 0.7 : 0.2;
      if (followee.uid === followerId || random.getNumber(0, 1) > probability) return [];
      // Cubing makes recent follows common enough to appear among the latest activity.
      const hoursAgo = random.getNumber(0.1, 1) ** 3 * 200 * 24;
      return [
        { followerId, followeeId: followee.uid, createdAt: dayjs(now).subtract(hoursAgo, 'hour').toDate() },
      ];
    }),
  );
}

/** Returns the likes, follows and spot requests, each with the activity that the server would write for it. */
export function buildCommunityDocuments(
  likes: readonly DemoLike[],
  follows: readonly DemoFollow[],
  now: Date,
): DemoDocument[] {
  function buildActivity(
    eventId: string,
    userId: string,
    createdAt: Date,
    subject: Pick<ActivitySubject, 'kind'> & Partial<ActivitySubject>,
  ): DemoDocument {
    const isRead = dayjs(now).diff(createdAt, 'hour') >= UNREAD_HOURS;
    return {
      path: `activities/${subject.kind}_${eventId}`,
      data: { ...activitySubjectSchema.parse(subject), userId, isRead, createdAt },
    };
  }

  const likeDocuments = likes.flatMap(({ userId, visit, createdAt }) => {
    const id = `${userId}_${visit.id}`;
    const subject = {
      actorId: userId,
      visitId: visit.id,
      spotId: visit.content.spotId,
      spotName: visit.spotName,
    };
    return [
      { path: `likes/${id}`, data: { userId, visitId: visit.id, createdAt } },
      buildActivity(id, visit.userId, createdAt, { kind: 'like', ...subject }),
    ];
  });

  const followDocuments = follows.flatMap(({ followerId, followeeId, createdAt }) => {
    const id = `${followerId}_${followeeId}`;
    return [
      { path: `follows/${id}`, data: { followerId, followeeId, createdAt } },
      buildActivity(id, followeeId, createdAt, { kind: 'follow', actorId: followerId }),
    ];
  });

  const requestDocuments = SPOT_REQUESTS.flatMap(({ daysAgo, ...request }) => {
    const id = getDemoId('spotRequest', request.name);
    const userId = DEMO_LOGINS.premium.uid;
    const createdAt = getTimeBefore(now, daysAgo);
    const document = {
      path: `spotRequests/${id}`,
      data: { ...request, category: 'temple', userId, createdAt },
    };
    if (request.status === 'pending') return [document];

    const decidedAt = dayjs(now).subtract(5, 'hour').toDate();
    const subject = { spotRequestId: id, spotName: request.name };
    return [document, buildActivity(id, userId, decidedAt, { kind: 'spotRequestRejected', ...subject })];
  });

  return [...likeDocuments, ...followDocuments, ...requestDocuments];
}
