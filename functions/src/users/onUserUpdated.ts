import { isDeepStrictEqual } from 'node:util';

import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { removeMedia } from '../media/removeMedia';
import { TRIGGER_OPTIONS } from '../options';
import { hasActivePremium, parseEntitlement } from '../premium/storedEntitlement';
import { refreshProgress } from '../progress/refreshProgress';

async function removeReplacedAvatar(
  before: QueryDocumentSnapshot,
  after: QueryDocumentSnapshot,
): Promise<void> {
  const mediaId: unknown = before.get('avatarMediaId');
  if (typeof mediaId !== 'string' || mediaId === after.get('avatarMediaId')) return;

  const isRestored = (await after.ref.get()).get('avatarMediaId') === mediaId;
  if (!isRestored) await removeMedia(after.id, mediaId, after.updateTime);
}

export const onUserUpdated = onDocumentUpdated(
  { ...TRIGGER_OPTIONS, document: 'users/{userId}' },
  async ({ data: change, params: { userId } }) => {
    if (!change) return;
    const { before, after } = change;

    // Route badges unlock here rather than in verifyPurchase, so that a grant in the console unlocks them too.
    if (hasActivePremium(after) && !isDeepStrictEqual(parseEntitlement(before), parseEntitlement(after))) {
      await refreshProgress(userId, { routes: [], savedSpot: null });
    }
    await removeReplacedAvatar(before, after);
  },
);
