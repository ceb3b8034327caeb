import { v5 as uuidV5 } from 'uuid';

const DEMO_NAMESPACE = '6f0c1a52-7d3e-4b8a-9c41-2e5b8d7f3a10';

/** Returns the same UUID for the same `parts`, so that links to demo documents survive reseeding. */
export function getDemoId(...parts: (string | number)[]): string {
  return uuidV5(parts.join('/'), DEMO_NAMESPACE);
}

/** `repeatIndex` is 0 for the user's first visit to the spot. */
export function getDemoVisitId(uid: string, spotKey: string, repeatIndex = 0): string {
  return getDemoId('visit', uid, spotKey, repeatIndex);
}
