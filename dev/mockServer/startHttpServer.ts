import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

/** Starts an HTTP server on a free port. `close` also ends requests that are still open. */
export async function startHttpServer(handleRequest: RequestListener, host = LOOPBACK_HOST) {
  const server = createServer(handleRequest).listen(0, host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  async function close(): Promise<void> {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { port, origin: `http://${LOOPBACK_HOST}:${port}`, close };
}
