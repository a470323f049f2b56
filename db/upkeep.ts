import { DAY, toInstant } from '@/models/time';
import type { Sql } from './database';
import { updateRecords } from './entryRecords';

const PAGE = 500;

async function staleApplication(sql: Sql): Promise<{ id: string; after: number } | undefined> {
  const [stale] = await sql.query<{ id: string; after: number }>(
    'SELECT id, stale_after_row AS after FROM applications WHERE stale_after_row IS NOT NULL LIMIT 1',
  );
  return stale;
}

export async function hasStaleEntries(sql: Sql): Promise<boolean> {
  return (await staleApplication(sql)) !== undefined;
}

/** Derives one page of titles and flags again after a definition changed. */
export async function refreshStaleEntries(sql: Sql): Promise<void> {
  const stale = await staleApplication(sql);
  if (!stale) return;
  const rows = await sql.query<{ row: number; id: string }>(
    'SELECT row, id FROM entries WHERE row > ? AND +application_id = ? ORDER BY row LIMIT ?',
    [stale.after, stale.id, PAGE],
  );
  await updateRecords(
    sql,
    rows.map(({ id }) => id),
    (record) => record,
  );
  await sql.query('UPDATE applications SET stale_after_row = ? WHERE id = ?', [
    rows[PAGE - 1]?.row ?? null,
    stale.id,
  ]);
}

/** Removes synced entries past `keepDays`, but for open workflow entries and those fetched today. */
export async function ageOutEntries(sql: Sql, serverNow: number, phoneNow: number): Promise<void> {
  // An entry is created before it is received, and that is the time with an index.
  await sql.query(
    `DELETE FROM entries WHERE row IN (
       SELECT e.row FROM (SELECT id, ? - ${DAY} * keep_days AS cutoff FROM applications) a
       CROSS JOIN entries e ON e.application_id = a.id AND e.created_at < a.cutoff
       WHERE coalesce(status, 'synced') = 'synced'
         AND coalesce(received_at, unixepoch(record ->> 'syncedAt') * 1000) < a.cutoff
         AND record ->> 'syncedAt' NOT BETWEEN ? AND ?
         AND NOT EXISTS (SELECT 1 FROM workflow_states
           WHERE application_id = a.id AND key = e.workflow_state AND open))`,
    [serverNow, toInstant(phoneNow - DAY), toInstant(phoneNow)],
  );
}
