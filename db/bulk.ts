import type { Sql } from './database';

type Cell = string | number | boolean | null;

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Selects the rows of one parameter, a JSON array of arrays that are `width` long. */
export function selectFromJson(width: number): string {
  const columns = Array.from({ length: width }, (_, at) => `json_extract(cells, '$[${at}]')`);
  // The OFFSET keeps SQLite from merging the two queries, which would parse a row once per column.
  return `SELECT ${columns.join()} FROM (SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0)`;
}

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
     ${selectFromJson(columns.length)} WHERE true
     ON CONFLICT (${key}) DO UPDATE SET ${updates.join()}`,
    [JSON.stringify(rows.map(Object.values))],
  );
}
