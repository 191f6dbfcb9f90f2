import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface ListenOptions {
  host?: string;
  port?: number;
}

export interface RunningServer {
  /** The loopback URL, without a trailing slash. */
  url: string;
  close: () => Promise<void>;
}

/** By default, listens on a free loopback port. */
export async function startServer(
  listener: RequestListener,
  { host = LOOPBACK_ADDRESS, port = 0 }: ListenOptions = {},
): Promise<RunningServer> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
