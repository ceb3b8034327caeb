import { randomUUID } from 'node:crypto';

import { signOut } from 'firebase/auth';

import { EMULATOR_SUITES, getEmulatorFunctionsUrl, LOOPBACK_HOST } from '../../dev/emulators/emulatorSuites';
import { auth, firestore } from '../../functions/src/firebase';
import { DAILY_UPLOAD_BYTE_COUNT, DAILY_UPLOAD_COUNT } from '../../functions/src/media/chargeUploadQuota';
import { MAX_MEDIA_BYTE_COUNT } from '../../functions/src/media/storeMedia';
import { MediaRefusedError } from '../../src/services/media/MediaStore';
import { createTestPhone } from '../support/testPhone';
import { createTestUser } from '../support/testUsers';
import { buildJpeg, findDocuments, readFields } from './support/serverData';

const FUNCTIONS_URL = getEmulatorFunctionsUrl(EMULATOR_SUITES.test, LOOPBACK_HOST);

async function createUploader() {
  const user = await createTestUser();
  const { services, fileStore } = await createTestPhone({ user });
  const upload = (bytes = buildJpeg(), path = `visits/${randomUUID()}.jpg`) =>
    services.mediaStore.upload(fileStore.addCacheFile(randomUUID(), bytes), path);
  return { ...services, uid: user.uid, upload };
}

let uploader: Awaited<ReturnType<typeof createUploader>>;
beforeEach(async () => {
  uploader = await createUploader();
});

async function expectRetryableFailure(upload: Promise<unknown>, status: number): Promise<void> {
  await expect(upload).rejects.toThrow(`status ${status}`);
  await expect(upload).rejects.not.toBeInstanceOf(MediaRefusedError);
}

describe('an upload', () => {
  it('is served back whole at the size limit, to a private cache only', async () => {
    const bytes = buildJpeg(MAX_MEDIA_BYTE_COUNT);

    const response = await fetch((await uploader.upload(bytes)).url);

    expect(Buffer.from(await response.arrayBuffer()).equals(bytes)).toBe(true);
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(response.headers.get('cache-control')).toMatch(/^private/);
  });

  it('leaves no copy and uses no quota when it is retried', async () => {
    const bytes = buildJpeg();
    const media = await uploader.upload(bytes, 'photo.jpg');

    expect(await uploader.upload(bytes, 'photo.jpg')).toEqual(media);
    expect(await findDocuments('mediaChunks', 'userId', uploader.uid)).toHaveLength(1);
    expect(await readFields(`mediaQuotas/${uploader.uid}`)).toMatchObject({ uploadCount: 1 });
  });

  it("does not collide with another user's upload of the same path", async () => {
    const { mediaId } = await (await createUploader()).upload(buildJpeg(), 'photo.jpg');

    expect((await uploader.upload(buildJpeg(), 'photo.jpg')).mediaId).not.toBe(mediaId);
  });

  it.each([
    ['is too large', buildJpeg(MAX_MEDIA_BYTE_COUNT + 1)],
    ['is not a JPEG', Buffer.from('<svg/>')],
    ['is empty', Buffer.alloc(0)],
  ])('is refused for good when it %s', async (_description, bytes) => {
    await expect(uploader.upload(bytes)).rejects.toBeInstanceOf(MediaRefusedError);
  });

  it('needs a session in the app', async () => {
    await signOut(uploader.auth);

    await expect(uploader.upload()).rejects.toThrow('requires a signed-in user');
  });

  it('needs an ID token on the server', async () => {
    const request = {
      method: 'POST',
      headers: { 'Content-Type': 'image/jpeg' },
      body: new Uint8Array(buildJpeg()),
    };

    expect((await fetch(`${FUNCTIONS_URL}/uploadMedia?path=photo.jpg`, request)).status).toBe(401);
  });

  it('fails for a disabled account whose token has not expired', async () => {
    await auth.updateUser(uploader.uid, { disabled: true });

    await expectRetryableFailure(uploader.upload(), 401);
  });

  it('fails after a deletion request', async () => {
    await firestore.doc(`deletionRequests/${uploader.uid}`).set({ status: 'pending' });

    await expect(uploader.upload()).rejects.toThrow(/status 40[13]/);
  });
});

describe('the daily quota', () => {
  const today = new Date().toISOString().slice(0, 10);
  const seedUsage = (usage: object) =>
    firestore.doc(`mediaQuotas/${uploader.uid}`).set({ date: today, uploadCount: 0, byteCount: 0, ...usage });

  it.each([{ uploadCount: DAILY_UPLOAD_COUNT }, { byteCount: DAILY_UPLOAD_BYTE_COUNT }])(
    'postpones an upload at %j',
    async (usage) => {
      await seedUsage(usage);

      await expectRetryableFailure(uploader.upload(), 429);
    },
  );

  it('starts again the next day', async () => {
    await seedUsage({ date: '2024-05-03', uploadCount: DAILY_UPLOAD_COUNT });

    await expect(uploader.upload()).resolves.toBeDefined();
  });
});

describe('a removal', () => {
  it('deletes the image and can be repeated', async () => {
    const { mediaId, url } = await uploader.upload();

    await uploader.mediaStore.remove(mediaId);
    await uploader.mediaStore.remove(mediaId);

    expect((await fetch(url)).status).toBe(404);
  });

  it("spares another user's image", async () => {
    const { mediaId, url } = await (await createUploader()).upload();

    await uploader.mediaStore.remove(mediaId);

    expect((await fetch(url)).status).toBe(200);
  });
});

it('trusts only the URLs that it issues', async () => {
  const { url, mediaId } = await uploader.upload();
  const otherUrls = [
    `https://example.com/getMedia/${mediaId}`,
    `${url}/../../uploadMedia`,
    `${url}?next=1`,
    '',
  ];

  expect([url, ...otherUrls].filter(uploader.mediaStore.isTrustedUrl)).toEqual([url]);
});
