import { Mutex } from 'async-mutex';
import type { Databases, SqlConnection } from '@/device/types';
import { Problem } from '@/models/problem';
import { migrate } from './migrations';

export type Sql = Omit<SqlConnection, 'close'>;
type Work<T> = (sql: Sql) => Promise<T>;

/** One profile's database. Work must not call `read` or `write` again, or wait on the network. */
export interface ProfileDatabase {
  read<T>(work: Work<T>): Promise<T>;
  /** One transaction. `unseen` skips the listeners, for rows that no screen shows. */
  write<T>(work: Work<T>, options?: { unseen: boolean }): Promise<T>;
  onCommit(listener: () => void): () => void;
  close(): Promise<void>;
}

export interface ProfileDatabases {
  /** Connects at the first use, so that a damaged database fails only its own profile's work. */
  open(profileId: string): ProfileDatabase;
  remove(profileId: string): Promise<void>;
}

async function transact<T>(sql: Sql, work: Work<T>): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one to report.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function connect(databases: Databases, profileId: string): Promise<SqlConnection> {
  const connection = await databases.open(profileId);
  try {
    await transact(connection, migrate);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

function openDatabase(databases: Databases, profileId: string, turn: Mutex): ProfileDatabase {
  const listeners = new Set<() => void>();
  let connection: SqlConnection | undefined;
  let closed = false;

  const read = <T>(work: Work<T>): Promise<T> =>
    turn.runExclusive(async () => {
      if (closed) throw new Problem('This profile is no longer open');
      connection ??= await connect(databases, profileId);
      return work(connection);
    });

  return {
    read,
    async write(work, options) {
      const result = await read((sql) => transact(sql, work));
      if (!options?.unseen) listeners.forEach((listener) => listener());
      return result;
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () =>
      turn.runExclusive(async () => {
        if (closed) return;
        closed = true;
        await connection?.close();
      }),
  };
}

export function createProfileDatabases(databases: Databases): ProfileDatabases {
  // One turn for all profiles: a browser has too few file slots for several journals at once.
  const turn = new Mutex();
  return {
    open: (profileId) => openDatabase(databases, profileId, turn),
    remove: (profileId) => turn.runExclusive(() => databases.remove(profileId)),
  };
}
