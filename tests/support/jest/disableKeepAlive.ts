import { nodeFetch } from './nodeFetch';

// All test files of a worker share Node's connection pool. The emulators close an idle socket after 5 s, which the
// pool misses while a file's imports block the event loop, so no request may leave a socket in it.
globalThis.fetch = (input, init) => {
  const headers = new Headers(init?.headers);
  headers.set('connection', 'close');
  return nodeFetch(input, { ...init, headers });
};
