import './support/isolatedProject';

import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import { firestore } from '../../functions/src/firebase';
import { createPushTrigger } from '../../functions/src/push/createPushTrigger';
import type { PushNotification } from '../../functions/src/push/PushSender';
import { deliverInOrder, runTrigger, writeDocument, type DeliverEvent } from './support/documentEvents';
import { findDocuments, seedUser, writeFollow } from './support/serverData';

jest.mock('firebase-functions/logger');

const send = jest.fn<Promise<void>, [PushNotification]>();
const onActivityCreated = createPushTrigger({ send });

let userId: string;
let actorId: string;
beforeEach(async () => {
  send.mockReset();
  [userId, actorId] = await Promise.all([seedUser(), seedUser({ displayName: 'Ren' })]);
});

function writePushToken(ownerId: string, token: string, language = 'en'): Promise<DeliverEvent> {
  return writeDocument(`pushTokens/${ownerId}_${token}`, {
    userId: ownerId,
    token,
    platform: 'ios',
    language,
  });
}

async function createFollowActivity(): Promise<DeliverEvent> {
  await deliverInOrder(writeFollow(actorId, userId));
  const data = await firestore.doc(`activities/follow_${actorId}_${userId}`).get();
  return () => runTrigger(onActivityCreated, { data });
}

describe('an activity', () => {
  it("goes to each of the recipient's phones in its language", async () => {
    await Promise.all([
      writePushToken(userId, 'a', 'en'),
      writePushToken(userId, 'b', 'ja'),
      writePushToken(actorId, 'c'),
    ]);

    await deliverInOrder(createFollowActivity());

    const payload = { userId, kind: 'follow', actorId };
    expect(send.mock.calls.flat()).toEqual([
      { token: 'a', platform: 'ios', body: 'Ren started following you.', payload },
      { token: 'b', platform: 'ios', body: 'Renさんがあなたをフォローしました。', payload },
    ]);
  });

  it('is pushed once when its event is repeated', async () => {
    await writePushToken(userId, 'a');
    const deliverEvent = await createFollowActivity();

    await deliverInOrder(deliverEvent, deliverEvent);

    expect(send).toHaveBeenCalledTimes(1);
  });

  it('is not pushed after it was deleted', async () => {
    await writePushToken(userId, 'a');
    const deliverEvent = await createFollowActivity();
    await firestore.doc(`activities/follow_${actorId}_${userId}`).delete();

    await deliverEvent();

    expect(send).not.toHaveBeenCalled();
  });

  it('reaches the second phone when the push to the first fails', async () => {
    await Promise.all([writePushToken(userId, 'a'), writePushToken(userId, 'b')]);
    send.mockRejectedValueOnce(new Error('token is not registered'));

    await deliverInOrder(createFollowActivity());

    expect(send).toHaveBeenCalledTimes(2);
    expect(logger.warn).toHaveBeenCalledTimes(1);
  });
});

it('moves a token to the account that registered it last, even if the older event is late', async () => {
  const token = randomUUID();
  const deliverOlderEvent = await writePushToken(userId, token);

  await deliverInOrder(writePushToken(actorId, token), deliverOlderEvent);

  expect(await findDocuments('pushTokens', 'token', token)).toMatchObject([{ userId: actorId }]);
});
