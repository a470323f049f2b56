import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import Sqlite, { type Database } from 'better-sqlite3';
import { mediaFolder } from '@/server/src/media/mediaStore';
import { sitePaths } from '@/server/src/site/site';
import { copyMedia, type MediaCopy } from '../copyMedia';
import {
  countAllEntries,
  forgetUnattachedUploads,
  snapshotInto,
  uploadedFiles,
} from '../sql/backupSql';
import type { Progress } from '../terminal';

export interface SiteFiles {
  db: Database;
  mediaDir: string;
}

export interface SiteCopy {
  entries: number;
  media: MediaCopy;
}

export function partialDatabase(folder: string): string {
  return `${sitePaths(folder).database}.partial`;
}

function fillSnapshot(file: string, from: string, to: string, progress?: Progress): SiteCopy {
  const snapshot = new Sqlite(file);
  try {
    forgetUnattachedUploads(snapshot);
    const media = copyMedia(uploadedFiles(snapshot), { from, to }, progress);
    return { entries: countAllEntries(snapshot), media };
  } finally {
    snapshot.close();
  }
}

/** The database gets its name last, so a copy that was cut short is never taken for a whole one. */
export function copySite(source: SiteFiles, folder: string, progress?: Progress): SiteCopy {
  const { database, mediaDir } = sitePaths(folder);
  const partial = partialDatabase(folder);
  const newFolder = mkdirSync(mediaDir, { recursive: true, mode: 0o700 });
  try {
    // It holds password hashes, so it is private from its first byte.
    writeFileSync(partial, '', { mode: 0o600 });
    snapshotInto(source.db, partial);
    const copy = fillSnapshot(partial, source.mediaDir, mediaDir, progress);
    renameSync(partial, database);
    mediaFolder(folder).flush(basename(database));
    return copy;
  } catch (error) {
    rmSync(partial, { force: true });
    if (newFolder) rmSync(newFolder, { recursive: true, force: true });
    throw error;
  }
}
