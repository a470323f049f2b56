import { once } from 'node:events';
import { createServer, type Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import type { Certificate } from './certificate';

export interface HttpsListener {
  /** It has no request handler yet, because handlers often need the port first. */
  server: Server;
  port: number;
  /** Cuts every connection, WebSockets included. */
  close(): Promise<void>;
}

export async function listenHttps(
  { key, cert }: Certificate,
  port = 0,
  host = '127.0.0.1',
): Promise<HttpsListener> {
  const server = createServer({ key, cert });
  const sockets = new Set<Duplex>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, host), 'listening');

  return {
    server,
    port: (server.address() as AddressInfo).port,
    async close() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
