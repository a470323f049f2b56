import type { EntryRecord } from '@/models/entry';
import type { Attachment } from '@/models/media';
import { LONGEST_BACKOFF } from '@/models/syncItem';
import { ATTACHMENT_COLUMNS } from './attachments';
import { IN_LIST } from './bulk';
import type { Sql } from './database';
import { type ListedEntry, loadEntries } from './entries';
import { RECORD_COLUMNS, recordFrom, type RecordRow } from './entryRecords';

const WAITING_TO_GO = "i.state IN ('queued', 'running')";
// A wait longer than any backoff was set by a clock that has since been put back.
const DUE = `${WAITING_TO_GO} AND i.next_attempt_at - ? NOT BETWEEN 1 AND ${LONGEST_BACKOFF}`;
const AWAITED_UPLOADS = `json_each(i.awaited_files) awaited
  CROSS JOIN attachments a ON a.id = awaited.value AND a.upload_state <> 'done'`;

/** Due entries whose files are all on the server, oldest first. */
export async function readyRecords(
  sql: Sql,
  now: number,
  limit: number,
  exceptIds: string[],
): Promise<EntryRecord[]> {
  const rows = await sql.query<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM sync_items i CROSS JOIN entries e ON e.id = i.entry_id
     WHERE ${DUE} AND i.entry_id NOT ${IN_LIST} AND NOT EXISTS (SELECT 1 FROM ${AWAITED_UPLOADS})
     ORDER BY i.created_at, i.id LIMIT ?`,
    [now, JSON.stringify(exceptIds), limit],
  );
  return rows.map(recordFrom);
}

export interface DueUpload extends Attachment {
  /** The queued entry that waits for this file. */
  awaitedBy: string;
  lastError: string | null;
  position: number;
  count: number;
}

export async function nextUpload(sql: Sql, now: number): Promise<DueUpload | null> {
  const [upload] = await sql.query<DueUpload>(
    `SELECT ${ATTACHMENT_COLUMNS}, i.entry_id AS awaitedBy, awaited.key + 1 AS position,
       json_array_length(i.awaited_files) AS count, i.last_error AS lastError
     FROM sync_items i CROSS JOIN ${AWAITED_UPLOADS}
     WHERE ${DUE} ORDER BY i.created_at, i.id, awaited.key LIMIT 1`,
    [now],
  );
  return upload ?? null;
}

/** How long until something is due, or null if nothing waits to go. */
export async function timeUntilDue(sql: Sql, now: number): Promise<number | null> {
  const [row] = await sql.query<{ wait: number | null }>(
    `SELECT min(iif(${DUE}, 0, i.next_attempt_at - ?)) AS wait FROM sync_items i WHERE ${WAITING_TO_GO}`,
    [now, now],
  );
  return row?.wait ?? null;
}

export async function requeueRunning(sql: Sql): Promise<void> {
  await sql.exec("UPDATE sync_items SET state = 'queued' WHERE state = 'running'");
}

export async function clearLastError(sql: Sql, entryId: string): Promise<void> {
  await sql.query('UPDATE sync_items SET last_error = NULL WHERE entry_id = ?', [entryId]);
}

export async function cancelBackoffs(sql: Sql, now: number): Promise<void> {
  await sql.query(
    "UPDATE sync_items SET next_attempt_at = ? WHERE state = 'queued' AND next_attempt_at > ?",
    [now, now],
  );
}

/**
 * The outbound queue, with what needs the user first. Drafts in a withdrawn application are here
 * too, with no `item`, because no list shows them any more.
 */
export function listQueue(sql: Sql, limit: number): Promise<ListedEntry[]> {
  const order = "e.status <> 'conflict', e.status <> 'error', e.created_at, e.row";
  return loadEntries(
    sql,
    `SELECT e.row FROM entries e INDEXED BY entries_unsent WHERE e.status <> 'synced'
       AND (e.status <> 'draft' OR e.application_id NOT IN (SELECT id FROM applications WHERE visible))
     ORDER BY ${order} LIMIT ?`,
    [limit],
    order,
  );
}
