import type { Visit } from './visit';

/** Orders by `visitDate`, then `createdAt`, so that entering old visits does not move them to the top. */
export function compareNewestFirst(a: Visit, b: Visit): number {
  if (a.visitDate !== b.visitDate) return a.visitDate < b.visitDate ? 1 : -1;
  return b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);
}
