import { once } from 'node:events';

import express from 'express';

import { registerShutdownTask } from './runScript';

export async function serveDirectory(directory: string, host: string, port: number): Promise<void> {
  const server = express()
    .use(
      express.static(directory, {
        setHeaders: (response) => response.set('Access-Control-Allow-Origin', '*'),
      }),
    )
    .listen(port, host);
  registerShutdownTask(() => server.close());
  await once(server, 'listening');
}
