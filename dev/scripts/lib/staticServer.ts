import { once } from 'node:events';

import express from 'express';

import { registerShutdownTask } from './runScript';

/** Any other path gets the directory's index.html, if it has one, so that a page can reload on any screen. */
export async function serveDirectory(directory: string, host: string, port: number): Promise<void> {
  const server = express()
    .use(
      express.static(directory, {
        setHeaders: (response) => response.set('Access-Control-Allow-Origin', '*'),
      }),
    )
    .use((_request, response) => response.sendFile('index.html', { root: directory }))
    .listen(port, host);
  registerShutdownTask(() => server.close());
  await once(server, 'listening');
}
