export type LoadStatus = 'loading' | 'ready' | 'error';

/** Data from an earlier read counts as ready, also when the latest read failed. */
export function getLoadStatus(hasData: boolean, hasFailed: boolean): LoadStatus {
  if (hasData) return 'ready';
  return hasFailed ? 'error' : 'loading';
}
