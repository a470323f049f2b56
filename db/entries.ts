import type { SqlValue } from '@/device/types';
import { type Entry, type EntryRecord, type EntryStatus, shownValuesOf } from '@/models/entry';
import { normaliseForSearch } from '@/models/searchText';
import type { SyncItem } from '@/models/syncItem';
import type { Sql } from './database';
import { RECORD_COLUMNS, recordFrom, type RecordRow } from './entryRecords';
import { OWN_PROFILE_ID, OWN_USER_ID } from './facts';
import { rankShortlist } from './rankShortlist';

/** `attention` is a conflict or an error; `needsMe` is those and what is `waiting` for this user. */
export type EntryFilter =
  EntryStatus | 'unsynced' | 'outOfRange' | 'waiting' | 'attention' | 'needsMe';

export interface EntrySelection {
  applicationId?: string;
  assetId?: string;
  filter?: EntryFilter;
  search?: string;
}

export interface ListedEntry extends Entry {
  record: EntryRecord;
  item: SyncItem | null;
  applicationName: string;
  /** Null for this user's own entry. */
  authorName: string | null;
  area: string | null;
  workflowLabel: string | null;
  /** How many readings are outside their warning limits. */
  outOfRange: number;
}

type Shown =
  | 'profileId'
  | 'title'
  | 'status'
  | 'assetId'
  | 'applicationName'
  | 'area'
  | 'workflowLabel'
  | 'outOfRange';
type ListedRow = RecordRow &
  Pick<ListedEntry, Shown> & { itemId: number; op: SyncItem['op']; theirs: number | null };

const SHORTLIST = 200;

// Repeating the partial index's own condition is what lets SQLite use it.
const unsent = (condition: string): string =>
  `SELECT row FROM entries INDEXED BY entries_unsent WHERE status <> 'synced' AND ${condition}`;
const ATTENTION = unsent("status IN ('conflict', 'error')");
const WAITING = `SELECT row FROM workflow_states s
  CROSS JOIN entries w ON w.application_id = s.application_id AND w.workflow_state = s.key
  WHERE (s.waits_if_mine OR s.waits_if_theirs)
    AND iif(w.author_id = ${OWN_USER_ID}, s.waits_if_mine, s.waits_if_theirs)`;

/** Filters that few entries pass, each as a query that finds them without a scan. */
const NARROW_FILTERS: Partial<Record<EntryFilter, string>> = {
  unsynced: unsent('true'),
  draft: unsent('has_draft'),
  pending: unsent("status = 'pending'"),
  conflict: unsent("status = 'conflict'"),
  error: unsent("status = 'error'"),
  attention: ATTENTION,
  waiting: WAITING,
  needsMe: `${ATTENTION} UNION ${WAITING}`,
};

/** The FROM and WHERE of a selection, over `entries e`. */
function source({ applicationId, assetId, filter, search }: EntrySelection): {
  from: string;
  params: SqlValue[];
} {
  const narrow = filter && NARROW_FILTERS[filter];
  const conditions = [
    'e.status IS NOT NULL',
    '+e.application_id IN (SELECT id FROM applications WHERE visible)',
  ];
  const params: SqlValue[] = [];
  const add = (condition: string, value: SqlValue): void => {
    conditions.push(condition);
    params.push(value);
  };
  if (applicationId) add('e.application_id = ?', applicationId);
  if (assetId) add('e.asset_id = ?', assetId);
  if (filter === 'synced') add('e.status = ?', filter);
  if (filter === 'outOfRange') conditions.push('e.out_of_range > 0');
  for (const word of new Set(normaliseForSearch(search?.slice(0, 200) ?? '').split(' '))) {
    if (word) add('instr(e.search_text, ?)', word);
  }
  const tables = narrow ? `(${narrow}) few CROSS JOIN entries e ON e.row = few.row` : 'entries e';
  return { from: `${tables} WHERE ${conditions.join(' AND ')}`, params };
}

function listedFrom(row: ListedRow): ListedEntry {
  const record = recordFrom(row);
  const { id, applicationId, server, queue } = record;
  const { profileId, title, status, assetId, applicationName, area, workflowLabel, outOfRange } =
    row;
  return {
    ...{
      id,
      applicationId,
      profileId,
      title,
      status,
      assetId,
      applicationName,
      area,
      workflowLabel,
      outOfRange,
    },
    record,
    item: queue && { ...queue, id: String(row.itemId), profileId, entryId: id, op: row.op },
    serverId: server?.serverId ?? null,
    values: shownValuesOf(record),
    workflowState: server?.workflowState ?? null,
    version: server?.version ?? 0,
    createdAt: record.createdAt,
    updatedAt: server && status === 'synced' ? server.updatedAt : record.updatedAt,
    syncedAt: record.syncedAt,
    lastError: queue?.lastError ?? null,
    authorName: server && row.theirs ? server.createdBy.displayName : null,
  };
}

/** Loads in full the entries whose `row` a query gives. */
export async function loadEntries(
  sql: Sql,
  rows: string,
  params: SqlValue[],
  order: string,
): Promise<ListedEntry[]> {
  const found = await sql.query<ListedRow>(
    `SELECT ${RECORD_COLUMNS}, i.id AS itemId, i.op, e.title, e.status, e.asset_id AS assetId,
       e.out_of_range AS outOfRange, ${OWN_PROFILE_ID} AS profileId, e.author_id <> ${OWN_USER_ID} AS theirs,
       (SELECT name FROM applications WHERE id = e.application_id) AS applicationName,
       (SELECT area FROM assets WHERE id = e.asset_id) AS area,
       coalesce((SELECT label FROM workflow_states WHERE application_id = e.application_id AND key = e.workflow_state),
         e.workflow_state) AS workflowLabel
     FROM entries e LEFT JOIN sync_items i ON i.entry_id = e.id
     WHERE e.row IN (${rows}) ORDER BY ${order}`,
    params,
  );
  return found.map(listedFrom);
}

const NEWEST_FIRST = 'e.created_at DESC, e.row DESC';

/** Newest first. In a search, the newest matches are ranked by how well they match. */
export async function listEntries(
  sql: Sql,
  selection: EntrySelection,
  limit: number,
): Promise<ListedEntry[]> {
  const { from, params } = source(selection);
  const search = selection.search?.trim();
  const rows = `SELECT e.row FROM ${from} ORDER BY ${NEWEST_FIRST} LIMIT ?`;
  const entries = await loadEntries(
    sql,
    rows,
    [...params, search ? Math.max(limit, SHORTLIST) : limit],
    NEWEST_FIRST,
  );
  if (!search) return entries;
  const ranked = rankShortlist(entries.slice(0, SHORTLIST), search, (entry) => entry.title);
  return [...ranked, ...entries.slice(SHORTLIST)].slice(0, limit);
}

export async function countEntries(sql: Sql, selection: EntrySelection): Promise<number> {
  const { from, params } = source(selection);
  const [row] = await sql.query<{ count: number }>(`SELECT count(*) AS count FROM ${from}`, params);
  return row?.count ?? 0;
}

export async function countByApplication(
  sql: Sql,
  filter: EntryFilter,
): Promise<Map<string, number>> {
  const { from, params } = source({ filter });
  const rows = await sql.query<{ id: string; count: number }>(
    `SELECT e.application_id AS id, count(*) AS count FROM ${from} GROUP BY 1`,
    params,
  );
  return new Map(rows.map(({ id, count }) => [id, count]));
}

export async function entryById(sql: Sql, id: string): Promise<ListedEntry | null> {
  const [entry] = await loadEntries(
    sql,
    'SELECT row FROM entries WHERE id = ? AND status IS NOT NULL',
    [id],
    'e.row',
  );
  return entry ?? null;
}
