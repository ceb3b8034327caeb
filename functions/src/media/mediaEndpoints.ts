import type { Response } from 'express';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { z } from 'zod';

import { auth } from '../firebase';
import { HTTPS_OPTIONS } from '../options';
import { HttpError } from './HttpError';
import { readMedia } from './readMedia';
import { removeMedia } from './removeMedia';
import { storeMedia } from './storeMedia';

const ONE_YEAR_SECONDS = 31_536_000;

// Each request in progress holds up to 5 MB, and several copies of it.
const MEDIA_OPTIONS = { ...HTTPS_OPTIONS, memory: '512MiB', concurrency: 16 } as const;

const uploadQuerySchema = z.object({ path: z.string().min(1).max(500) });

function createEndpoint(
  method: string,
  handleRequest: (request: Request, response: Response) => Promise<void>,
): HttpsFunction {
  return onRequest(MEDIA_OPTIONS, async (request, response) => {
    try {
      if (request.method !== method) throw new HttpError(405, `method must be ${method}`);
      await handleRequest(request, response);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      response.status(error.status).type('text').send(error.message);
    }
  });
}

async function authenticateCaller(request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    // Checking for revocation also refuses a disabled account whose token has not expired yet.
    return (await auth.verifyIdToken(idToken, true)).uid;
  } catch {
    throw new HttpError(401, 'Authorization must hold the ID token of an enabled account');
  }
}

function getRequestedMediaId(request: Request): string {
  return request.path.slice(1);
}

/** `POST /uploadMedia?path=...` with the image as an `image/jpeg` body. */
export const uploadMedia = createEndpoint('POST', async (request, response) => {
  const userId = await authenticateCaller(request);
  const query = uploadQuerySchema.safeParse(request.query);
  if (!query.success) throw new HttpError(400, z.prettifyError(query.error));
  if (!request.is('image/jpeg')) throw new HttpError(415, 'body must have the Content-Type image/jpeg');

  response.json({ mediaId: await storeMedia(userId, query.data.path, request.rawBody) });
});

/** `GET /getMedia/{mediaId}`. Image views send no token; the unguessable id is the credential. */
export const getMedia = createEndpoint('GET', async (request, response) => {
  const bytes = await readMedia(getRequestedMediaId(request));
  if (!bytes) throw new HttpError(404, 'No image has this mediaId');

  response.set({
    'Cache-Control': `private, max-age=${ONE_YEAR_SECONDS}, immutable`,
    'X-Content-Type-Options': 'nosniff',
  });
  response.type('jpeg').send(bytes);
});

/** `DELETE /deleteMedia/{mediaId}`. Succeeds without effect for a missing image or another user's. */
export const deleteMedia = createEndpoint('DELETE', async (request, response) => {
  await removeMedia(await authenticateCaller(request), getRequestedMediaId(request));
  response.status(204).end();
});
