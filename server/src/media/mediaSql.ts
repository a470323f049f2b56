import type { MediaItem } from '@/models/values';
import type { Site } from '@/server/src/site/site';

export interface StoredUpload extends Omit<MediaItem, 'kind'> {
  uploadedBy: string;
  /** Null once an entry holds the file. */
  touchedAt: string | null;
}

export function findUpload(site: Site, remoteKey: string): StoredUpload | undefined {
  return site
    .sql<StoredUpload>(
      `SELECT remote_key AS remoteKey, uploaded_by AS uploadedBy, mime_type AS mimeType,
         size_bytes AS sizeBytes, touched_at AS touchedAt
       FROM uploads WHERE remote_key = ?`,
    )
    .get(remoteKey);
}

export function storeUpload(site: Site, upload: StoredUpload): void {
  site
    .sql(
      `INSERT INTO uploads VALUES (@remoteKey, @uploadedBy, @mimeType, @sizeBytes, @touchedAt)
       ON CONFLICT (remote_key) DO UPDATE
         SET mime_type = @mimeType, size_bytes = @sizeBytes, touched_at = @touchedAt
         WHERE touched_at IS NOT NULL`,
    )
    .run(upload);
}

export function keysUntouchedSince(site: Site, instant: string): string[] {
  return site
    .sql<string>('SELECT remote_key FROM uploads WHERE touched_at < ?')
    .pluck()
    .all(instant);
}

export function deleteUpload(site: Site, remoteKey: string): void {
  site.sql('DELETE FROM uploads WHERE remote_key = ?').run(remoteKey);
}

/** The entries that hold this file, or once did. */
export function entriesHolding(site: Site, remoteKey: string): string[] {
  return site
    .sql<string>('SELECT entry_id FROM entry_media WHERE remote_key = ?')
    .pluck()
    .all(remoteKey);
}

export function linkMedia(site: Site, remoteKey: string, entryId: string): void {
  site.sql('INSERT INTO entry_media VALUES (?, ?)').run(remoteKey, entryId);
  site.sql('UPDATE uploads SET touched_at = NULL WHERE remote_key = ?').run(remoteKey);
}
