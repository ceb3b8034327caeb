import { doc, setDoc, Timestamp } from 'firebase/firestore';

import type { OpenedApp } from '../../browser/openApp';
import { adminFirestore } from '../../support/admin';
import { getSpot } from '../../support/catalogSpots';
import { seedVisit } from '../../support/seedVisit';
import { createTestUser } from '../../support/testUsers';
import type { Scene } from '../Scene';

const HOUR_MS = 3_600_000;

/** Opening the screen marks activities as read, so these scenes leave the demo users alone. */
async function createUserWithActivity() {
  const user = await createTestUser();
  const visitId = await seedVisit(user, getSpot('kagawa-zentsu-ji'), { visitDate: '2001-04-01' });
  const subjects = [
    { kind: 'like', actorId: 'demo-haruka', visitId },
    { kind: 'follow', actorId: 'demo-sakura' },
    { kind: 'spotRequestApproved', spotName: '星ヶ森遥拝所' },
    { kind: 'like', actorId: 'demo-emma', visitId },
    { kind: 'follow', actorId: 'demo-jun' },
    { kind: 'spotRequestRejected', spotName: 'Roadside Jizō' },
  ];
  await Promise.all(
    subjects.map((subject, index) =>
      setDoc(doc(adminFirestore, 'activities', `${user.uid}_${index}`), {
        ...subject,
        userId: user.uid,
        isRead: index > 1,
        createdAt: Timestamp.fromMillis(Date.now() - index * 14 * HOUR_MS),
      }),
    ),
  );
  return user;
}

async function openActivities(app: OpenedApp) {
  await app.navigate('Activity');
  await app.waitFor(app.t('activity.unread'));
}

export const scenes: Scene[] = [
  { name: 'list', user: createUserWithActivity, run: openActivities },
  {
    name: 'offline',
    user: createUserWithActivity,
    async run(app) {
      await openActivities(app);
      await app.setOffline(true);
    },
  },
  { name: 'empty', user: 'empty', run: (app) => app.navigate('Activity') },
  {
    name: 'loading',
    user: 'empty',
    showsLoading: true,
    async run(app) {
      await app.hangFirestore();
      await app.navigate('Activity');
    },
  },
  {
    name: 'error',
    user: 'empty',
    async run(app) {
      await app.failFirestore();
      await app.navigate('Activity');
    },
  },
];
