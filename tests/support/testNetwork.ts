import { once } from 'node:events';
import { createServer as createHttp2Server } from 'node:http2';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { createStore } from 'zustand/vanilla';

import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSuites';
import { registerCleanup } from './cleanup';
import { createGrpcResponseFilter } from './grpcResponseFilter';

/** `offline` resets connections, as airplane mode does. `hanging` accepts them and discards every byte. */
export type NetworkMode = 'online' | 'offline' | 'hanging' | 'droppingResponses';

type Protocol = 'http' | 'grpc';

export type TestNetwork = ReturnType<typeof createTestNetwork>;

export function createTestNetwork() {
  const store = createStore<{ mode: NetworkMode }>(() => ({ mode: 'online' }));
  const getMode = () => store.getState().mode;
  const sockets = new Set<Socket>();
  let requestTrigger: { text: string; notify: () => void } | null = null;

  function resetConnections(): void {
    for (const socket of sockets) socket.destroy();
  }

  function linkSockets(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.setNoDelay();
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      if (getMode() === 'online' || getMode() === 'offline') destination.end();
    });
  }

  /**
   * A gRPC connection fails only after its handshake. Node's gRPC client would otherwise add a reconnect backoff of
   * up to 120 s, which the phone's HTTP transport does not have.
   */
  function refuseConnection(client: Socket, protocol: Protocol): void {
    if (protocol === 'http') return void client.resetAndDestroy();
    sockets.add(client);
    createHttp2Server()
      .on('stream', (stream) => {
        stream.on('error', () => {});
        client.resetAndDestroy();
      })
      .emit('connection', client);
  }

  function forwardConnection(client: Socket, targetPort: number, protocol: Protocol): void {
    const server = connect(targetPort, LOOPBACK_HOST);
    linkSockets(client, server);
    linkSockets(server, client);
    client.on('data', (chunk) => {
      if (getMode() === 'hanging') return;
      server.write(chunk);
      if (requestTrigger && chunk.includes(requestTrigger.text)) {
        store.setState({ mode: 'droppingResponses' });
        requestTrigger.notify();
        requestTrigger = null;
      }
    });

    const filterResponse = protocol === 'grpc' ? createGrpcResponseFilter() : (chunk: Buffer) => chunk;
    server.on('data', (chunk) => {
      if (getMode() !== 'online') return;
      const bytes = filterResponse(chunk);
      if (bytes) client.write(bytes);
      else server.destroy(new Error('Corrupt gRPC stream'));
    });
  }

  return {
    store,
    resetConnections,

    setMode(mode: NetworkMode): void {
      // A connection that has lost bytes cannot be used again.
      if (mode === 'offline' || getMode() !== 'online') resetConnections();
      store.setState({ mode });
    },

    /** Switches to `droppingResponses` once a request that contains `text` has been forwarded, then resolves. */
    dropResponseTo(text: string): Promise<void> {
      return new Promise((notify) => {
        requestTrigger = { text, notify };
      });
    },

    /** Returns a loopback port that forwards to `targetPort` according to the mode. */
    async openProxy(targetPort: number, protocol: Protocol): Promise<number> {
      const proxy = createServer((client) =>
        getMode() === 'offline'
          ? refuseConnection(client, protocol)
          : forwardConnection(client, targetPort, protocol),
      );
      await once(proxy.listen(0, LOOPBACK_HOST), 'listening');
      registerCleanup(() => {
        proxy.close();
        resetConnections();
      });
      return (proxy.address() as AddressInfo).port;
    },

    /** Applies the mode to a call that bypasses the proxies. A lost request fails when the mode next changes. */
    async runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
      const mode = getMode();
      if (mode === 'online') return request();
      if (mode === 'droppingResponses') await request();
      if (mode !== 'offline' && mode === getMode()) await new Promise((resolve) => store.subscribe(resolve));
      throw new TypeError(`Network request failed: the network is ${mode}`);
    },
  };
}
