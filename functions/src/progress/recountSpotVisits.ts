import { prefectureCodeSchema } from '@meguricho/domain/geography/prefectures';
import { FieldValue } from 'firebase-admin/firestore';

import { runAccountTransaction } from '../accountDeletion/runAccountTransaction';
import { firestore } from '../firebase';
import type { SpotLocation } from './storedProgress';

/** Counts the user's visits at one spot and stores the entry in `progress/{uid}`. */
export async function recountSpotVisits(userId: string, location: SpotLocation): Promise<void> {
  const { spotId } = location;
  const visits = firestore.collection('visits').where('userId', '==', userId).where('spotId', '==', spotId);

  await runAccountTransaction([userId], async (transaction) => {
    const [visitAggregate, spot] = await Promise.all([
      transaction.get(visits.count()),
      transaction.get(firestore.collection('spots').doc(spotId)),
    ]);
    const visitCount = visitAggregate.data().count;
    // The event can predate a correction of the spot, so its prefecture counts only if the spot is deleted.
    const prefectureCode = prefectureCodeSchema
      .catch(location.prefectureCode)
      .parse(spot.get('prefectureCode'));

    // Reading the progress document would lock it, and concurrent events would then abort each other.
    transaction.set(
      firestore.collection('progress').doc(userId),
      { spots: { [spotId]: visitCount > 0 ? { visitCount, prefectureCode } : FieldValue.delete() } },
      { merge: true },
    );
  });
}
