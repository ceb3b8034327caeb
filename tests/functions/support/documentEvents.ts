import './checkAdminIndexes';

import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';

import * as functions from '../../../functions/src/commonFunctions';
import { firestore } from '../../../functions/src/firebase';

interface Trigger {
  run: (event: never) => unknown;
}

/** Delivers the event of one write to its trigger. Calling it again repeats the delivery. */
export type DeliverEvent = () => Promise<void>;

const TRIGGERS: Record<string, { trigger: Trigger; idParameter: string; isCreateOnly?: true }> = {
  visits: { trigger: functions.onVisitWritten, idParameter: 'visitId' },
  users: { trigger: functions.onUserUpdated, idParameter: 'userId' },
  likes: { trigger: functions.onLikeWritten, idParameter: 'likeId' },
  follows: { trigger: functions.onFollowWritten, idParameter: 'followId' },
  pushTokens: { trigger: functions.onPushTokenWritten, idParameter: 'pushTokenId' },
  blocks: { trigger: functions.onBlockCreated, idParameter: 'blockId', isCreateOnly: true },
  deletionRequests: {
    trigger: functions.onDeletionRequestCreated,
    idParameter: 'userId',
    isCreateOnly: true,
  },
};

afterAll(() => firestore.terminate());

/** The triggers read no field of an event besides `data` and `params`. */
export async function runTrigger(
  trigger: Trigger,
  event: { data?: unknown; params?: object },
): Promise<void> {
  await trigger.run(event as never);
}

async function captureEvent(
  path: string,
  write: (ref: DocumentReference) => Promise<unknown>,
): Promise<DeliverEvent> {
  const ref = firestore.doc(path);
  const registration = TRIGGERS[ref.parent.id];
  if (!registration) throw new RangeError(`path must be in a collection with a trigger, received ${path}`);

  const before = await ref.get();
  await write(ref);
  const after = await ref.get();

  const { trigger, idParameter, isCreateOnly } = registration;
  return () =>
    runTrigger(trigger, {
      data: isCreateOnly ? after : { before, after },
      params: { [idParameter]: ref.id },
    });
}

export function writeDocument(path: string, fields: DocumentData): Promise<DeliverEvent> {
  return captureEvent(path, (ref) => ref.set(fields, { merge: true }));
}

export function deleteDocument(path: string): Promise<DeliverEvent> {
  return captureEvent(path, (ref) => ref.delete());
}

export async function deliverInOrder(...events: (DeliverEvent | Promise<DeliverEvent>)[]): Promise<void> {
  for (const event of events) await (await event)();
}

export async function deliverConcurrently(events: readonly DeliverEvent[]): Promise<void> {
  await Promise.all(events.map((deliverEvent) => deliverEvent()));
}
