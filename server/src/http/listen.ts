import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { Problem } from '@/models/problem';
import { SECOND } from '@/models/time';
import type { ServerSettings } from '@/server/src/settings';

interface Listener {
  port: number;
  /** Finishes the requests in flight, and takes no more. */
  stop(): Promise<void>;
}

// Longer than the usual proxies keep an idle connection, so that they close it first.
const KEEP_ALIVE = 80 * SECOND;
// By then a phone has given up on its request.
const STOP_GRACE = 15 * SECOND;
const IDLE_SWEEP = 50;

export async function listen(
  app: RequestListener,
  { host, port, tls }: Pick<ServerSettings, 'host' | 'port' | 'tls'>,
): Promise<Listener> {
  const server = createServer({ ...tls, keepAliveTimeout: KEEP_ALIVE }, app);
  // Tracked here because `closeAllConnections` misses those still in their TLS handshake.
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  await once(server.listen({ host, port }), 'listening').catch((error: Error) => {
    throw new Problem(
      `Cannot listen on port ${port} (${error.message})`,
      'Check GAUGEBOOK_HOST and GAUGEBOOK_PORT.',
    );
  });

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP);
      const deadline = setTimeout(() => sockets.forEach((socket) => socket.destroy()), STOP_GRACE);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
