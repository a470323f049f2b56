import type { Sql } from './database';

type Cell = string | number | boolean | null;

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Inserts or updates many rows in one call, since a call into SQLite costs more than a row does. */
export async function upsertRows(
  sql: Sql,
  table: string,
  key: string,
  rows: Record<string, Cell>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const updates = columns
    .filter((column) => column !== key)
    .map((column) => `${column} = excluded.${column}`);
  await sql.query(
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true
     ON CONFLICT (${key}) DO UPDATE SET ${updates.join()}`,
    [JSON.stringify(rows.map(Object.values))],
  );
}
