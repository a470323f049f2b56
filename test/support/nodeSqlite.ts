import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import type { Databases, SqlConnection, SqlValue } from '@/device/types';

function connectionTo(database: Database.Database, close: () => void): SqlConnection {
  return {
    exec: async (sql) => void database.exec(sql),
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = database.prepare(sql);
      // better-sqlite3 binds every number as a float, where devices bind whole ones as integers.
      const bound = params.map((value) =>
        Number.isInteger(value) ? BigInt(value as number) : value,
      );
      if (statement.reader) return statement.all(bound) as Row[];
      statement.run(bound);
      return [];
    },
    close: async () => close(),
  };
}

/** Databases that outlive `close`, as a phone's do, without touching the disk. */
export function memoryDatabases(): Databases & { stored: Map<string, Database.Database> } {
  const stored = new Map<string, Database.Database>();
  return {
    stored,
    capacity: Infinity,
    async open(profileId) {
      const database = stored.get(profileId) ?? new Database(':memory:');
      stored.set(profileId, database);
      // What a killed app left unfinished is lost.
      if (database.inTransaction) database.exec('ROLLBACK');
      return connectionTo(database, () => undefined);
    },
    async remove(profileId) {
      stored.get(profileId)?.close();
      stored.delete(profileId);
    },
  };
}

/** Databases on disk, as durable as a phone's. */
export function fileDatabases(directory: string): Databases {
  return {
    capacity: Infinity,
    async open(profileId) {
      mkdirSync(join(directory, profileId), { recursive: true });
      const database = new Database(join(directory, profileId, 'profile.db'));
      database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
      return connectionTo(database, () => database.close());
    },
    remove: async (profileId) =>
      rmSync(join(directory, profileId), { recursive: true, force: true }),
  };
}
