import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite, { type Database, type Statement } from 'better-sqlite3';
import type { Application } from '@/models/application';
import { type Clock, SECOND } from '@/models/time';
import type { Licence } from '@/server/src/licence/licenceFile';
import { mediaFolder, type MediaStore } from '@/server/src/media/mediaStore';
import { prepareDatabase } from './migrate';

const LOCK_WAIT = 10 * SECOND;

interface SiteParts {
  db: Database;
  media: MediaStore;
  /** The licence issuer's public key as PEM text. Without it no licence is valid. */
  licenceKey: string | null;
  clock: Clock;
}

/** One organisation's data. All of the server's behaviour is plain functions over it. */
export interface Site extends SiteParts {
  /** Prepares a statement once, and reuses it. */
  sql<Row = unknown>(text: string): Statement<unknown[], Row>;
  /** Runs `work` in a write transaction, or in a savepoint of the one that is open. */
  write<T>(work: () => T): T;
  /** Runs `work` on one snapshot, whatever other processes commit meanwhile. */
  read<T>(work: () => T): T;
  /** Keyed by stored content, so a change by another process is never hidden. */
  parsed: { applications: Map<string, Application>; licences: Map<string, Licence | null> };
  close(): void;
}

export interface SiteOnDisk extends Site {
  /** Holds each file under its `remoteKey`. */
  mediaDir: string;
}

export interface SiteOptions extends Pick<SiteParts, 'licenceKey' | 'clock'> {
  dataDir: string;
}

export function sitePaths(dataDir: string): { database: string; mediaDir: string } {
  return { database: resolve(dataDir, 'gaugebook.db'), mediaDir: resolve(dataDir, 'media') };
}

export function createSite(parts: SiteParts): Site {
  const { db } = parts;
  prepareDatabase(db);
  const statements = new Map<string, Statement>();
  const transaction = db.transaction((work: () => unknown) => work());
  return {
    ...parts,
    sql<Row>(text: string) {
      if (!statements.has(text)) statements.set(text, db.prepare(text));
      return statements.get(text) as Statement<unknown[], Row>;
    },
    write: <T>(work: () => T) => transaction.immediate(work) as T,
    read: <T>(work: () => T) => transaction.deferred(work) as T,
    parsed: { applications: new Map(), licences: new Map() },
    close: () => void db.close(),
  };
}

export function openSite({ dataDir, licenceKey, clock }: SiteOptions): SiteOnDisk {
  const { database, mediaDir } = sitePaths(dataDir);
  mkdirSync(mediaDir, { recursive: true, mode: 0o700 });
  const db = new Sqlite(database, { timeout: LOCK_WAIT });
  try {
    return { ...createSite({ db, media: mediaFolder(mediaDir), licenceKey, clock }), mediaDir };
  } catch (error) {
    db.close();
    throw error;
  }
}
