import type { Attachment, UploadState } from '@/models/media';
import { IN_LIST } from './bulk';
import type { Sql } from './database';

/** Selected from `attachments a`. */
export const ATTACHMENT_COLUMNS = `a.id, a.entry_id AS entryId, a.kind, a.local_uri AS localUri,
  iif(a.upload_state = 'done', a.id, NULL) AS remoteKey, a.mime_type AS mimeType,
  a.size_bytes AS sizeBytes, a.upload_state AS uploadState`;

/** The files that this phone holds, of those that entries refer to by `remoteKey`. */
export function attachmentsByKeys(sql: Sql, keys: string[]): Promise<Attachment[]> {
  return sql.query(`SELECT ${ATTACHMENT_COLUMNS} FROM attachments a WHERE a.id ${IN_LIST}`, [
    JSON.stringify(keys),
  ]);
}

export async function addAttachment(
  sql: Sql,
  attachment: Omit<Attachment, 'remoteKey'>,
  now: number,
): Promise<void> {
  const { id, entryId, kind, localUri, mimeType, sizeBytes, uploadState } = attachment;
  await sql.query('INSERT OR IGNORE INTO attachments VALUES (?, ?, ?, ?, ?, ?, ?, ?)', [
    ...[id, entryId, kind, localUri, mimeType, sizeBytes, uploadState],
    now,
  ]);
}

export async function setUploadState(sql: Sql, ids: string[], state: UploadState): Promise<void> {
  await sql.query(`UPDATE attachments SET upload_state = ? WHERE id ${IN_LIST}`, [
    state,
    JSON.stringify(ids),
  ]);
}

/** Files of entries with no unsent work: those taken out before sending, and those synced long ago. */
export function spareAttachments(
  sql: Sql,
  syncedBefore: number,
  limit: number,
): Promise<Attachment[]> {
  return sql.query(
    `SELECT ${ATTACHMENT_COLUMNS} FROM attachments a LEFT JOIN entries e ON e.id = a.entry_id
     WHERE coalesce(e.status, 'synced') = 'synced'
       AND (a.upload_state <> 'done' OR max(a.stored_at, coalesce(e.received_at, 0)) < ?)
     LIMIT ?`,
    [syncedBefore, limit],
  );
}

export async function removeAttachments(sql: Sql, ids: string[]): Promise<void> {
  await sql.query(`DELETE FROM attachments WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}
