import type { Application } from '@/models/application';
import {
  type EntryRecord,
  isCreated,
  savedValuesOf,
  shownValuesOf,
  statusOf,
} from '@/models/entry';
import { frozenWriteOf } from '@/models/entrySync';
import { assetOf, titleOf } from '@/models/form';
import { mediaIn } from '@/models/media';
import { LOCAL_DECIMAL_MARK } from '@/models/numbers';
import { fieldsOutOfRange } from '@/models/readings';
import { compactCode, normaliseForSearch } from '@/models/searchText';
import type { QueuePlace } from '@/models/syncItem';
import { toInstant } from '@/models/time';
import { applicationById } from './applications';
import { IN_LIST, upsertRows } from './bulk';
import type { Sql } from './database';

/** Selected from `entries e LEFT JOIN sync_items i`. */
export const RECORD_COLUMNS = 'e.record, i.state, i.attempts, i.next_attempt_at, i.last_error';

export interface RecordRow {
  record: string;
  state: QueuePlace['state'] | null;
  attempts: number;
  next_attempt_at: number;
  last_error: string | null;
}

type Row = Parameters<typeof upsertRows>[3][number];

export function recordFrom({
  record,
  state,
  attempts,
  next_attempt_at,
  last_error,
}: RecordRow): EntryRecord {
  const queue = state && {
    state,
    attempts,
    nextAttemptAt: toInstant(next_attempt_at),
    lastError: last_error,
  };
  return { ...(JSON.parse(record) as EntryRecord), queue };
}

export async function readRecords(sql: Sql, ids: string[]): Promise<EntryRecord[]> {
  const rows = await sql.query<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM entries e LEFT JOIN sync_items i ON i.entry_id = e.id WHERE e.id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  return rows.map(recordFrom);
}

function recordText(record: EntryRecord): string {
  return JSON.stringify({ ...record, queue: undefined });
}

function entryRow(record: EntryRecord, application: Application | undefined): Row {
  const { server } = record;
  const values = shownValuesOf(record);
  const asset = application && assetOf(application, values);
  // Rounds and trends show saved values, which a draft must not move to another asset.
  const savedAsset =
    application && record.draft ? assetOf(application, savedValuesOf(record) ?? values) : asset;
  const title = application ? titleOf(application, values, LOCAL_DECIMAL_MARK) : '';
  const assetText = asset ? `${asset.code} ${asset.name}` : '';
  const words = normaliseForSearch(title === assetText ? title : `${title} ${assetText}`);
  return {
    id: record.id,
    application_id: record.applicationId,
    status: statusOf(record),
    has_draft: record.draft !== null,
    is_created: isCreated(record),
    written_here: record.accepted !== null,
    title,
    search_text: asset ? `${words} ${compactCode(asset.code)}` : words,
    asset_id: savedAsset?.id ?? null,
    out_of_range: application ? fieldsOutOfRange(application, values).length : 0,
    author_id: server?.createdBy.id ?? null,
    workflow_state: server?.workflowState ?? null,
    created_at: Date.parse(record.createdAt),
    received_at: server && Date.parse(server.receivedAt),
    record: recordText(record),
  };
}

function syncItemRow(record: EntryRecord, queue: QueuePlace): Row {
  const write = frozenWriteOf(record);
  const awaited = write || !record.saved ? [] : mediaIn(record.saved.values);
  return {
    entry_id: record.id,
    op: (write ?? record).base?.opId ? 'update' : 'create',
    state: queue.state,
    attempts: queue.attempts,
    next_attempt_at: Date.parse(queue.nextAttemptAt),
    last_error: queue.lastError,
    created_at: Date.parse(record.createdAt),
    awaited_files: JSON.stringify(awaited.map((item) => item.remoteKey)),
  };
}

/** Writes entries with their derived columns and their queue items. */
export async function writeRecords(sql: Sql, records: EntryRecord[]): Promise<void> {
  const applications = new Map<string, Application | undefined>();
  for (const id of new Set(records.map((record) => record.applicationId))) {
    applications.set(id, (await applicationById(sql, id))?.application);
  }
  const entries: Row[] = [];
  const items: Row[] = [];
  const emptied: string[] = [];
  const unqueued: string[] = [];
  for (const record of records) {
    if (statusOf(record) || record.accepted)
      entries.push(entryRow(record, applications.get(record.applicationId)));
    else emptied.push(record.id);
    if (record.queue) items.push(syncItemRow(record, record.queue));
    else unqueued.push(record.id);
  }
  await upsertRows(sql, 'entries', 'id', entries);
  await upsertRows(sql, 'sync_items', 'entry_id', items);
  if (emptied.length > 0)
    await sql.query(`DELETE FROM entries WHERE id ${IN_LIST}`, [JSON.stringify(emptied)]);
  if (unqueued.length > 0) {
    await sql.query(`DELETE FROM sync_items WHERE entry_id ${IN_LIST}`, [JSON.stringify(unqueued)]);
  }
}

/** Stores records that are frozen for sending, which changes none of their derived columns. */
export async function markRunning(sql: Sql, records: EntryRecord[]): Promise<void> {
  const texts = Object.fromEntries(records.map((record) => [record.id, recordText(record)]));
  await sql.query('UPDATE entries SET record = value FROM json_each(?) WHERE entries.id = key', [
    JSON.stringify(texts),
  ]);
  const items = records.flatMap((record) =>
    record.queue ? [syncItemRow(record, { ...record.queue, state: 'running' })] : [],
  );
  await upsertRows(sql, 'sync_items', 'entry_id', items);
}

export async function updateRecords(
  sql: Sql,
  ids: string[],
  change: (record: EntryRecord) => EntryRecord,
): Promise<void> {
  await writeRecords(sql, (await readRecords(sql, ids)).map(change));
}
