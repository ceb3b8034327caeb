import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { firestore } from '../firebase';
import { HttpError } from './HttpError';

export const DAILY_UPLOAD_COUNT = 1000;
export const DAILY_UPLOAD_BYTE_COUNT = 500_000_000;

const usageSchema = z.object({ date: z.string(), uploadCount: z.int(), byteCount: z.int() });

/** Adds one upload to the user's usage for the current UTC day. Throws when it exceeds the quota. */
export async function chargeUploadQuota(
  transaction: Transaction,
  userId: string,
  byteCount: number,
): Promise<void> {
  const usageRef = firestore.collection('mediaQuotas').doc(userId);
  const date = new Date().toISOString().slice(0, 10);
  const storedUsage = parseSnapshot(usageSchema, await transaction.get(usageRef));
  const previous = storedUsage?.date === date ? storedUsage : { uploadCount: 0, byteCount: 0 };

  const usage = { date, uploadCount: previous.uploadCount + 1, byteCount: previous.byteCount + byteCount };
  if (usage.uploadCount > DAILY_UPLOAD_COUNT || usage.byteCount > DAILY_UPLOAD_BYTE_COUNT) {
    throw new HttpError(
      429,
      `The quota of ${DAILY_UPLOAD_COUNT} uploads and ${DAILY_UPLOAD_BYTE_COUNT} bytes is used up for ${date}`,
    );
  }
  transaction.set(usageRef, usage);
}
