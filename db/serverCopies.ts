import { blankRecord } from '@/models/entry';
import { afterRestore, type Receipt, withServerCopy } from '@/models/entrySync';
import type { ServerEntry } from '@/models/protocol';
import { IN_LIST } from './bulk';
import type { Sql } from './database';
import { readRecords, updateRecords, writeRecords } from './entryRecords';

const PAGE = 500;

export async function storeServerCopies(
  sql: Sql,
  entries: ServerEntry[],
  receipt: Receipt,
): Promise<void> {
  if (entries.length === 0) return;
  const ids = entries.map((entry) => entry.id);
  const held = new Map((await readRecords(sql, ids)).map((record) => [record.id, record]));
  const changed = entries.flatMap((entry) => {
    const record =
      held.get(entry.id) ?? blankRecord(entry.id, entry.applicationId, entry.createdAt);
    const next = withServerCopy(record, entry, receipt);
    return next === record ? [] : [next];
  });
  await writeRecords(sql, changed);
  await sql.query(`DELETE FROM unconfirmed WHERE entry_id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/** Queues this profile's last accepted write of every entry again. */
export async function requeueAcceptedWrites(sql: Sql, now: number): Promise<void> {
  let after: number | undefined = 0;
  while (after !== undefined) {
    const rows: { row: number; id: string }[] = await sql.query(
      'SELECT row, id FROM entries WHERE row > ? AND written_here ORDER BY row LIMIT ?',
      [after, PAGE],
    );
    await updateRecords(
      sql,
      rows.map(({ id }) => id),
      (record) => afterRestore(record, now),
    );
    after = rows[PAGE - 1]?.row;
  }
}

export async function doubtServerCopies(sql: Sql): Promise<void> {
  await sql.exec('INSERT OR IGNORE INTO unconfirmed SELECT id FROM entries');
}

/**
 * Drops one page of the server's copies that a whole fresh download did not bring, and says whether
 * more may remain. Unsent work keeps its own.
 */
export async function dropUnconfirmedCopies(sql: Sql): Promise<boolean> {
  const rows = await sql.query<{ id: string }>(
    `SELECT u.entry_id AS id FROM unconfirmed u LEFT JOIN entries e ON e.id = u.entry_id
     WHERE coalesce(e.status, 'synced') = 'synced' LIMIT ?`,
    [PAGE],
  );
  if (rows.length === 0) return false;
  const ids = rows.map(({ id }) => id);
  await updateRecords(sql, ids, (record) => ({ ...record, server: null }));
  await sql.query(`DELETE FROM unconfirmed WHERE entry_id ${IN_LIST}`, [JSON.stringify(ids)]);
  return true;
}
