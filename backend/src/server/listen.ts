import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { faultCode } from '../common/faults';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../config/settings';

const DRAIN_MS = 8000;

export async function listen(server: Server, { host, port }: Settings): Promise<void> {
  // Longer than a reverse proxy's usual minute, so that it never reuses a connection just as it closes.
  server.keepAliveTimeout = 65_000;
  try {
    await once(server.listen({ host, port, backlog: 4096 }), 'listening');
  } catch (error) {
    const code = faultCode(error);
    if (code === 'EADDRINUSE') throw new OperatorError(`Port ${port} is in use. Stop what holds it, or set PORT.`);
    throw new OperatorError(`Cannot listen on ${host}, port ${port} (${code}). Check HOST and PORT.`);
  }
}

/** Refuses a taken port at once, ahead of slow preparations. */
export async function checkPort(settings: Settings): Promise<void> {
  const probe = createServer();
  await listen(probe, settings);
  probe.close().closeAllConnections();
  await once(probe, 'close');
}

/** Takes no more connections, and lets the requests in progress finish. */
export async function drain(server: Server): Promise<void> {
  server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
  const idle = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(idle);
  clearTimeout(deadline);
}
