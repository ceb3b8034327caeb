import { randomUUID } from 'expo-crypto';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import type { AppServices } from '../AppServices';
import { JPEG_ENCODINGS } from '../images/jpegEncodings';
import { runWithTimeout } from '../runWithTimeout';

const NO_AVATAR = { avatarUrl: null, avatarMediaId: null };

export interface EncodedAvatar {
  uri: string;
  /** Fixed when the image is picked, so that saving again leaves no second copy. */
  uploadPath: string;
}

export interface ProfileChanges {
  displayName: string;
  /** Null removes the avatar; undefined keeps it. */
  avatar: EncodedAvatar | null | undefined;
}

export async function encodeAvatar(
  { imageLibrary }: Pick<AppServices, 'imageLibrary'>,
  sourceUri: string,
): Promise<EncodedAvatar> {
  const { uri } = await imageLibrary.encodeJpeg(sourceUri, JPEG_ENCODINGS.avatar);
  return { uri, uploadPath: `avatars/${randomUUID()}.jpg` };
}

async function uploadAvatar(
  { mediaStore }: Pick<AppServices, 'mediaStore'>,
  avatar: ProfileChanges['avatar'],
) {
  if (avatar === undefined) return {};
  if (avatar === null) return NO_AVATAR;
  const { url, mediaId } = await runWithTimeout(mediaStore.upload(avatar.uri, avatar.uploadPath));
  return { avatarUrl: url, avatarMediaId: mediaId };
}

/** Creates or updates `users/{uid}`. Rejects without a connection. */
export async function saveProfile(
  services: Pick<AppServices, 'firestore' | 'mediaStore'>,
  uid: string,
  { displayName, avatar }: ProfileChanges,
): Promise<void> {
  const fields = { displayName, ...(await uploadAvatar(services, avatar)) };
  const reference = doc(services.firestore, 'users', uid);

  await runWithTimeout(
    runTransaction(services.firestore, async (transaction) => {
      if ((await transaction.get(reference)).exists()) {
        transaction.update(reference, fields);
      } else {
        transaction.set(reference, {
          authSubject: uid,
          createdAt: serverTimestamp(),
          ...NO_AVATAR,
          ...fields,
        });
      }
    }),
  );
}
