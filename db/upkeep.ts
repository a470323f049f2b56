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
  await sql.query(
    `DELETE FROM entries AS e
     WHERE coalesce(status, 'synced') = 'synced'
       AND coalesce(received_at, unixepoch(record ->> 'syncedAt') * 1000)
         < ? - ${DAY} * (SELECT keep_days FROM applications WHERE id = e.application_id)
       AND record ->> 'syncedAt' NOT BETWEEN ? AND ?
       AND NOT EXISTS (SELECT 1 FROM workflow_states
         WHERE application_id = e.application_id AND key = e.workflow_state AND open)`,
    [serverNow, toInstant(phoneNow - DAY), toInstant(phoneNow)],
  );
}
