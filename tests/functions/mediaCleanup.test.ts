import './support/isolatedProject';

import type { Spot } from '@meguricho/domain/catalog/spot';
import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../../functions/src/firebase';
import { readMedia } from '../../functions/src/media/readMedia';
import { removeUnusedMedia } from '../../functions/src/media/removeUnusedMedia';
import { CHUNK_BYTE_COUNT } from '../../functions/src/media/storedMedia';
import { storeMedia } from '../../functions/src/media/storeMedia';
import { buildImage } from '../support/builders';
import { deleteDocument, deliverInOrder, runTrigger, writeDocument } from './support/documentEvents';
import {
  buildJpeg,
  findDocuments,
  readFields,
  seedMedia,
  seedSpot,
  seedUser,
  writeVisit,
} from './support/serverData';

let userId: string;
let spot: Spot;
beforeEach(async () => {
  [userId, spot] = await Promise.all([seedUser(), seedSpot()]);
});

const isStored = async (mediaId: string) => (await readMedia(mediaId)) !== null;

async function seedImage(uploaderId = userId) {
  const image = buildImage();
  const mediaId = await seedMedia(uploaderId, image.id);
  return { ...image, mediaId, thumbnailMediaId: await seedMedia(uploaderId) };
}

describe('a visit', () => {
  it('takes its photos, goshuin and thumbnails with it when it is deleted', async () => {
    const visit = await writeVisit(userId, spot, {
      photos: [await seedImage()],
      goshuin: [await seedImage()],
    });

    await deliverInOrder(deleteDocument(visit.path));

    expect(await findDocuments('media', 'userId', userId)).toEqual([]);
    expect(await findDocuments('mediaChunks', 'userId', userId)).toEqual([]);
  });

  it('loses only the media of the photo that an edit removes', async () => {
    const [keptPhoto, removedPhoto] = [await seedImage(), await seedImage()];
    const visit = await writeVisit(userId, spot, { photos: [removedPhoto, keptPhoto] });

    await deliverInOrder(writeDocument(visit.path, { photos: [keptPhoto] }));

    expect([await isStored(keptPhoto.mediaId), await isStored(removedPhoto.mediaId)]).toEqual([true, false]);
  });

  it("cannot delete another user's media by referring to it", async () => {
    const photo = await seedImage(await seedUser());
    const visit = await writeVisit(userId, spot, { photos: [photo] });

    await deliverInOrder(deleteDocument(visit.path));

    expect(await isStored(photo.mediaId)).toBe(true);
  });

  it('loses its media despite malformed items', async () => {
    const photo = await seedImage();
    const visit = await writeVisit(userId, spot, {
      photos: [null, { mediaId: 'a/b' }, { mediaId: 1 }, photo],
    });

    await deliverInOrder(deleteDocument(visit.path));

    expect(await isStored(photo.mediaId)).toBe(false);
  });

  it('keeps a removed photo that a later edit restored', async () => {
    const photo = await seedImage();
    const visit = await writeVisit(userId, spot, { photos: [photo] });
    const deliverRemoval = await writeDocument(visit.path, { photos: [] });
    await writeDocument(visit.path, { photos: [photo] });

    await deliverRemoval();

    expect(await isStored(photo.mediaId)).toBe(true);
  });

  it('keeps a removed photo that was uploaded again for a pending edit', async () => {
    const photo = await seedImage();
    const visit = await writeVisit(userId, spot, { photos: [photo] });
    const deliverRemoval = await writeDocument(visit.path, { photos: [] });
    await seedMedia(userId, photo.id);

    await deliverRemoval();

    expect(await isStored(photo.mediaId)).toBe(true);
  });
});

describe('an avatar', () => {
  const writeAvatar = (avatarMediaId: string | null) => writeDocument(`users/${userId}`, { avatarMediaId });

  it('is deleted when it is replaced', async () => {
    const [oldMediaId, newMediaId] = [await seedMedia(userId), await seedMedia(userId)];
    await writeAvatar(oldMediaId);

    await deliverInOrder(writeAvatar(newMediaId));

    expect([await isStored(oldMediaId), await isStored(newMediaId)]).toEqual([false, true]);
  });

  it('is kept when the name changes', async () => {
    const mediaId = await seedMedia(userId);
    await writeAvatar(mediaId);

    await deliverInOrder(writeDocument(`users/${userId}`, { displayName: 'Ren' }));

    expect(await isStored(mediaId)).toBe(true);
  });

  it('is kept when another user uploaded it', async () => {
    const mediaId = await seedMedia(await seedUser());
    await writeAvatar(mediaId);

    await deliverInOrder(writeAvatar(null));

    expect(await isStored(mediaId)).toBe(true);
  });
});

describe('the daily check of uploads', () => {
  async function seedDueMedia(path?: string) {
    const mediaId = await seedMedia(userId, path);
    await firestore.doc(`media/${mediaId}`).update({ usageCheckAt: Timestamp.fromMillis(0) });
    return mediaId;
  }

  it('deletes an old upload that nothing refers to', async () => {
    await seedDueMedia();

    await runTrigger(removeUnusedMedia, {});

    expect(await findDocuments('mediaChunks', 'userId', userId)).toEqual([]);
  });

  it('keeps a recent upload, which a pending visit can need', async () => {
    const mediaId = await seedMedia(userId);

    await runTrigger(removeUnusedMedia, {});

    expect(await isStored(mediaId)).toBe(true);
  });

  it('keeps an old upload that was sent again', async () => {
    const mediaId = await seedDueMedia('photo.jpg');
    await seedMedia(userId, 'photo.jpg');

    await runTrigger(removeUnusedMedia, {});

    expect(await isStored(mediaId)).toBe(true);
  });

  it('keeps photos, goshuin, thumbnails and the avatar', async () => {
    await writeVisit(userId, spot, {
      photos: [{ mediaId: await seedDueMedia(), thumbnailMediaId: await seedDueMedia() }],
      goshuin: [{ mediaId: await seedDueMedia(), thumbnailMediaId: await seedDueMedia() }],
    });
    await writeDocument(`users/${userId}`, { avatarMediaId: await seedDueMedia() });

    await runTrigger(removeUnusedMedia, {});

    expect(await findDocuments('media', 'userId', userId)).toHaveLength(5);
  });

  it('checks an image that is in use only once', async () => {
    const mediaId = await seedDueMedia();
    await writeVisit(userId, spot, { photos: [{ mediaId }] });

    await runTrigger(removeUnusedMedia, {});

    expect(await readFields(`media/${mediaId}`)).not.toHaveProperty('usageCheckAt');
  });
});

describe('an upload that is interrupted between two chunks', () => {
  const bytes = buildJpeg(CHUNK_BYTE_COUNT + 1);

  beforeEach(async () => {
    const runTransaction = firestore.runTransaction.bind(firestore);
    // The first transaction charges the quota, and the second writes a chunk.
    const spy = jest
      .spyOn(firestore, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('The function was stopped'));
    await expect(storeMedia(userId, 'photo.jpg', bytes)).rejects.toThrow('stopped');
    spy.mockRestore();
  });

  it('is deleted by the daily check', async () => {
    const { docs } = await firestore.collection('media').where('userId', '==', userId).get();
    for (const { ref } of docs) await ref.update({ usageCheckAt: Timestamp.fromMillis(0) });

    await runTrigger(removeUnusedMedia, {});

    expect(await findDocuments('mediaChunks', 'userId', userId)).toEqual([]);
  });

  it('is completed by a retry', async () => {
    const mediaId = await storeMedia(userId, 'photo.jpg', bytes);

    expect((await readMedia(mediaId))?.equals(bytes)).toBe(true);
  });
});
