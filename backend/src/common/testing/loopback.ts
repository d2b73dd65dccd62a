import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  port: number;
  url: string;
  close(): Promise<void>;
}

/** An HTTP server on a free loopback port, standing in for an outside one. */
export async function serveOnLoopback(listener?: RequestListener): Promise<LoopbackServer> {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const close = async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
  return { port, url: `http://127.0.0.1:${port}`, close };
}

/** A loopback port on which nothing listens. */
export async function freePort(): Promise<number> {
  const { port, close } = await serveOnLoopback();
  await close();
  return port;
}
