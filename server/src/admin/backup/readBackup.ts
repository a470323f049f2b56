import { existsSync } from 'node:fs';
import Sqlite, { type Database } from 'better-sqlite3';
import { Problem } from '@/models/problem';
import { readFormat } from '@/server/src/site/migrate';
import { sitePaths } from '@/server/src/site/site';
import { instanceIdIn, isSound } from '../sql/backupSql';
import type { SiteFiles } from './copySite';

function isWhole(db: Database): boolean {
  try {
    return readFormat(db) > 0 && isSound(db) && instanceIdIn(db) !== undefined;
  } catch (error) {
    const isDamage = error instanceof Sqlite.SqliteError && /CORRUPT|NOTADB|ERROR/.test(error.code);
    if (isDamage) return false;
    throw error;
  }
}

/** Checks a backup and lends it to `work`, read-only. */
export function readBackup<T>(folder: string, work: (backup: SiteFiles) => T): T {
  const { database, mediaDir } = sitePaths(folder);
  if (!existsSync(database)) {
    throw new Problem(`${folder} is not a finished backup`, `There is no ${database}.`);
  }
  const db = new Sqlite(database, { readonly: true });
  try {
    if (!isWhole(db)) throw new Problem(`${database} is damaged`, 'Use another backup.');
    return work({ db, mediaDir });
  } finally {
    db.close();
  }
}
