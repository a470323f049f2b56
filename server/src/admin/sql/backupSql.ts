import type { Database } from 'better-sqlite3';
import type { MediaFile } from '../copyMedia';

/** Reads one snapshot, so writers neither wait for it nor make it start again. */
export function snapshotInto(db: Database, file: string): void {
  db.prepare('VACUUM INTO ?').run(file);
}

export function isSound(db: Database): boolean {
  return db.pragma('integrity_check', { simple: true }) === 'ok';
}

export function instanceIdIn(db: Database): string | undefined {
  return db.prepare<[], string>('SELECT instance_id FROM site').pluck().get();
}

export function countAllEntries(db: Database): number {
  return db.prepare<[], number>('SELECT count(*) FROM entries').pluck().get() ?? 0;
}

/** Their files are not copied. The phones still hold them, and upload them again. */
export function forgetUnattachedUploads(db: Database): void {
  db.exec('DELETE FROM uploads WHERE touched_at IS NOT NULL');
}

export function* uploadedFiles(db: Database): Generator<MediaFile> {
  yield* db
    .prepare<[], MediaFile>(
      'SELECT remote_key AS remoteKey, remote_key AS name, size_bytes AS sizeBytes FROM uploads',
    )
    .iterate();
}
