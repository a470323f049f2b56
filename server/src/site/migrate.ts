import type { Database } from 'better-sqlite3';
import { Problem } from '@/models/problem';
import { MIGRATIONS } from './schema';

/** The database's format. One from a newer server is refused before anything is written. */
export function readFormat(db: Database): number {
  const format = Number(db.pragma('user_version', { simple: true }));
  if (format > MIGRATIONS.length) {
    throw new Problem(
      `This data was written by a newer Gaugebook server (format ${format}, and this one reads up to ${MIGRATIONS.length})`,
      'Update the server. Nothing was changed.',
    );
  }
  return format;
}

export function prepareDatabase(db: Database): void {
  const format = readFormat(db);
  db.pragma('journal_mode = WAL');
  db.pragma('synchronous = FULL');
  db.pragma('foreign_keys = ON');
  if (format === MIGRATIONS.length) return;
  db.transaction(() => {
    // Read again under the lock, since another process may have just migrated.
    for (const migration of MIGRATIONS.slice(readFormat(db))) db.exec(migration);
    db.pragma(`user_version = ${MIGRATIONS.length}`);
  }).immediate();
}
