import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { registerCleanup } from './cleanup';
import { WIKIPEDIA_PAGES } from './wikipediaPages';

const SUMMARY_PATH = '/api/rest_v1/page/summary/';
const REDIRECTS: Record<string, string> = { 総本山善通寺: '善通寺' };

/** Serves page summaries on a loopback port until the test ends. Set `isFailing` at any time to answer 503. */
export async function startWikipediaMock({ isFailing = false } = {}) {
  const mock = { origin: '', isFailing, requests: [] as { path: string; userAgent: string }[] };

  const server = createServer(({ url: path = '', headers }, response) => {
    const userAgent = headers['user-agent'] ?? '';
    mock.requests.push({ path, userAgent });
    const title = decodeURIComponent(path.slice(SUMMARY_PATH.length));

    if (mock.isFailing) return response.writeHead(503).end();
    if (!userAgent.includes('@')) return response.writeHead(403).end();
    if (REDIRECTS[title])
      return response.writeHead(302, { location: encodeURIComponent(REDIRECTS[title]) }).end();
    if (!WIKIPEDIA_PAGES[title]) return response.writeHead(404).end();
    return response
      .writeHead(200, { 'content-type': 'application/json' })
      .end(JSON.stringify(WIKIPEDIA_PAGES[title]));
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    server.close();
    server.closeAllConnections();
  });
  mock.origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return mock;
}
