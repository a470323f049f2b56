import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Problem } from '@/models/problem';

/**
 * Claims the data folder for one server or one restore, and returns the way to release it.
 * SQLite's file lock ends with the process, so a killed server leaves no stale claim.
 */
export function lockDataDir(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new Problem(`A Gaugebook server is running on ${dataDir}`, 'Stop it first.');
  }
  return () => void lock.close();
}
