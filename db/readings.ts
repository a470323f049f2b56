import { type EntryRecord, savedValuesOf } from '@/models/entry';
import type { Reading } from '@/models/readings';
import { toInstant } from '@/models/time';
import type { Sql } from './database';

const ENTRIES_IN_TREND = 12;

/** By field key, newest first. */
export type ReadingsByField = Partial<Record<string, Reading[]>>;

/** The numbers saved for an asset before the given entry. */
export async function earlierReadings(
  sql: Sql,
  { applicationId, assetId, entryId }: { applicationId: string; assetId: string; entryId: string },
): Promise<ReadingsByField> {
  // Nothing was read after the server received it, whatever a phone's clock said.
  const rows = await sql.query<{ record: string; at: number }>(
    `SELECT record, min(created_at, coalesce(received_at, created_at)) AS at FROM (
       SELECT record, created_at, received_at FROM entries
       WHERE asset_id = ? AND +application_id = ? AND is_created AND status IS NOT NULL
         AND created_at < coalesce((SELECT created_at FROM entries WHERE id = ? AND is_created), 9e18)
       ORDER BY created_at DESC LIMIT ?
     ) ORDER BY at DESC`,
    [assetId, applicationId, entryId, ENTRIES_IN_TREND],
  );
  const readings = new Map<string, Reading[]>();
  for (const { record, at } of rows) {
    const values = savedValuesOf(JSON.parse(record) as EntryRecord) ?? {};
    for (const [key, value] of Object.entries(values)) {
      if (typeof value === 'number')
        readings.set(key, [...(readings.get(key) ?? []), { value, at: toInstant(at) }]);
    }
  }
  return Object.fromEntries(readings);
}
