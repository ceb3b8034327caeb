import { randomUUID } from 'node:crypto';

import type { Spot } from '@meguricho/domain/catalog/spot';
import type { VisitContent } from '@meguricho/domain/visits/visit';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { adminFirestore } from './admin';
import { buildVisitContent } from './builders';

/** Writes a visit to the server, where it fires the triggers, and returns its id. */
export async function seedVisit(
  { uid }: { uid: string },
  spot: Spot,
  overrides: Partial<VisitContent> = {},
): Promise<string> {
  const visitId = randomUUID();
  await setDoc(doc(adminFirestore, 'visits', visitId), {
    ...buildVisitContent(spot, overrides),
    userId: uid,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  });
  return visitId;
}
