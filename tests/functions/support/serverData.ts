import { randomBytes, randomUUID } from 'node:crypto';

import type { Spot } from '@meguricho/domain/catalog/spot';
import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { userSchema, type User } from '@meguricho/domain/users/user';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';

import { firestore } from '../../../functions/src/firebase';
import { storeMedia } from '../../../functions/src/media/storeMedia';
import { buildRoute, buildSpot, buildVisitContent } from '../../support/builders';
import { writeDocument, type DeliverEvent } from './documentEvents';

export const DAY_MS = 86_400_000;

export function buildEntitlement(remainingMs: number) {
  return { isPremium: true, premiumUntil: Timestamp.fromMillis(Date.now() + remainingMs) };
}

export async function seedUser(fields: DocumentData = {}): Promise<string> {
  const userId = randomUUID();
  await firestore.doc(`users/${userId}`).set({ authSubject: userId, displayName: 'Aoi', ...fields });
  return userId;
}

export async function seedSpot(overrides: Partial<Spot> = {}): Promise<Spot> {
  const spot = buildSpot(overrides);
  const { id, ...fields } = spot;
  await firestore.doc(`spots/${id}`).set(fields);
  return spot;
}

export async function seedRoute(spots: readonly Spot[]): Promise<string> {
  const { id, ...fields } = buildRoute(spots.map((spot) => spot.id));
  await firestore.doc(`routes/${id}`).set(fields);
  return id;
}

export interface SavedVisit {
  id: string;
  path: string;
  deliverCreate: DeliverEvent;
}

/** Writes a visit without delivering its event. */
export async function writeVisit(userId: string, spot: Spot, fields: DocumentData = {}): Promise<SavedVisit> {
  const id = randomUUID();
  const path = `visits/${id}`;
  return {
    id,
    path,
    deliverCreate: await writeDocument(path, { ...buildVisitContent(spot), userId, ...fields }),
  };
}

/** Writes a visit and delivers its event. */
export async function saveVisit(userId: string, spot: Spot, fields: DocumentData = {}): Promise<SavedVisit> {
  const visit = await writeVisit(userId, spot, fields);
  await visit.deliverCreate();
  return visit;
}

export function writeLike(userId: string, visitId: string): Promise<DeliverEvent> {
  return writeDocument(`likes/${userId}_${visitId}`, { userId, visitId });
}

export function writeFollow(followerId: string, followeeId: string): Promise<DeliverEvent> {
  return writeDocument(`follows/${followerId}_${followeeId}`, { followerId, followeeId });
}

export function writeBlock(userId: string, blockedUserId: string): Promise<DeliverEvent> {
  return writeDocument(`blocks/${userId}_${blockedUserId}`, { userId, blockedUserId });
}

/** Returns random bytes that start with the JPEG signature. */
export function buildJpeg(byteCount = 100): Buffer {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
}

export function seedMedia(userId: string, path: string = randomUUID()): Promise<string> {
  return storeMedia(userId, path, buildJpeg());
}

export async function readFields(path: string): Promise<DocumentData | undefined> {
  return (await firestore.doc(path).get()).data();
}

export async function readUser(userId: string): Promise<User | null> {
  return parseSnapshot(userSchema, await firestore.doc(`users/${userId}`).get());
}

export async function readBadgeCodes(userId: string): Promise<string[] | undefined> {
  return (await readUser(userId))?.badgeCodes;
}

export async function findDocuments(
  collection: string,
  field: string,
  value: string,
): Promise<DocumentData[]> {
  const { docs } = await firestore.collection(collection).where(field, '==', value).get();
  return docs.map((document) => document.data());
}

export function readActivities(userId: string): Promise<DocumentData[]> {
  return findDocuments('activities', 'userId', userId);
}
