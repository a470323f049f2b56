import type { ServerApi } from '@/api/serverApi';
import type { ProfileDatabases } from '@/db/database';
import { Problem } from '@/models/problem';
import type { ServerConnection } from '@/models/profile';
import type { ConnectionMonitor } from '@/sync/connectionMonitor';
import type { Phone } from '@/sync/phone';
import type { Registry } from './registry';

/** What all services share. */
export interface Core extends Phone {
  monitor: ConnectionMonitor;
  registry: Registry;
  databases: ProfileDatabases;
  inForeground(): boolean;
  /** Sorts by time, so that an index of ids grows at its end and a commit rewrites few pages. */
  newId(): string;
}

export function connectedServer({ stores }: Phone): ServerConnection {
  const { server } = stores.connection.getState();
  if (!server) throw new Problem('Connect to a server first');
  return server;
}

export function serverApi(phone: Phone): ServerApi {
  return phone.serverAt(connectedServer(phone).baseUrl);
}
