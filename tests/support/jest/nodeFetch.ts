// This module loads before the jest-expo preset, which replaces `fetch` with a stub.
const nodeFetch = globalThis.fetch;

/** A keep-alive socket goes stale while Babel blocks the event loop, so each request closes its own. */
export const fetchWithoutKeepAlive: typeof fetch = (input, init) => {
  const headers = new Headers(init?.headers);
  headers.set('connection', 'close');
  return nodeFetch(input, { ...init, headers });
};
