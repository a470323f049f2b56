import type { Device, SqlConnection } from '@/device/types';

/** One run of the app. Counts are of writes still to go before the mishap. */
export interface Life {
  alive: boolean;
  writesUntilKilled: number;
}

export interface Disk {
  writesUntilFull: number;
}

const READS = /^\s*(SELECT|WITH|PRAGMA|BEGIN|ROLLBACK)/;
const forever = () => new Promise<never>(() => undefined);

/** A device on which the app can be killed, or run out of space, between any two writes. */
export function mortalDevice(device: Device, life: Life, disk: Disk): Device {
  async function step<T>(kind: 'read' | 'free' | 'write', work: () => Promise<T>): Promise<T> {
    if (kind !== 'read' && life.writesUntilKilled-- <= 0) life.alive = false;
    if (!life.alive) return forever();
    if (kind === 'write' && disk.writesUntilFull-- <= 0)
      throw new Error('database or disk is full');
    return work();
  }

  function stepped<Part extends object>(part: Part): Part {
    const kindOf = (name: string) =>
      /^(set|keep|write)$/.test(name) ? 'write' : /^remove/.test(name) ? 'free' : 'read';
    const methods = Object.entries(part).map(([name, method]) => [
      name,
      (...args: unknown[]) => step(kindOf(name), () => method(...args)),
    ]);
    return Object.fromEntries(methods);
  }

  function steppedSql(sql: SqlConnection): SqlConnection {
    const kindOf = (text: string) =>
      READS.test(text) ? 'read' : text === 'COMMIT' ? 'free' : 'write';
    return {
      exec: (text) => step(kindOf(text), () => sql.exec(text)),
      query: (text, params) => step(kindOf(text), () => sql.query(text, params)),
      close: sql.close,
    };
  }

  const whileAlive =
    (watch: Device['watchLink']): Device['watchLink'] =>
    (listener) =>
      watch((value) => life.alive && listener(value));

  return {
    ...device,
    settings: stepped(device.settings),
    secrets: stepped(device.secrets),
    mediaFolder: (profileId) => stepped(device.mediaFolder(profileId)),
    databases: {
      capacity: device.databases.capacity,
      open: async (profileId) =>
        steppedSql(await step('read', () => device.databases.open(profileId))),
      remove: (profileId) => step('free', () => device.databases.remove(profileId)),
    },
    watchLink: whileAlive(device.watchLink),
    watchForeground: whileAlive(device.watchForeground),
  };
}
