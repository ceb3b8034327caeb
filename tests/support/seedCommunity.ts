import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { adminFirestore } from './admin';

interface Account {
  uid: string;
}

export function seedDocument(path: string, fields: object): Promise<void> {
  return setDoc(doc(adminFirestore, path), { ...fields, createdAt: serverTimestamp() });
}

export function seedFollow({ uid: followerId }: Account, { uid: followeeId }: Account): Promise<void> {
  return seedDocument(`follows/${followerId}_${followeeId}`, { followerId, followeeId });
}

export function seedLike({ uid: userId }: Account, visitId: string): Promise<void> {
  return seedDocument(`likes/${userId}_${visitId}`, { userId, visitId });
}

export function seedBlock({ uid: userId }: Account, { uid: blockedUserId }: Account): Promise<void> {
  return seedDocument(`blocks/${userId}_${blockedUserId}`, { userId, blockedUserId });
}
