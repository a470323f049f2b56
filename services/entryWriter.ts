import type { Sql } from '@/db/database';
import { readRecords, writeRecords } from '@/db/entryRecords';
import { baseOf, blankRecord, type EntryRecord, NO_BASE } from '@/models/entry';
import type { ProfileContext } from '@/sync/profileContext';

export type WriteEntry = (
  change: (record: EntryRecord) => EntryRecord,
  also?: (sql: Sql) => Promise<void>,
) => Promise<void>;

/**
 * Writes an open form's changes on the version that the form showed. A download may bring a newer
 * one meanwhile, and building on that would overwrite what the user never saw.
 */
export function createEntryWriter({ db }: ProfileContext, opened: EntryRecord): WriteEntry {
  const hadLocalWork = opened.saved !== null || opened.draft !== null;
  const shownBase =
    (hadLocalWork || !opened.server ? opened.base : baseOf(opened.server)) ?? NO_BASE;
  // Once stored, the base moves on with this user's own accepted writes.
  let baseIsStored = hadLocalWork;

  return async (change, also) => {
    await db.write(async (sql) => {
      const [record = blankRecord(opened.id, opened.applicationId, opened.createdAt)] =
        await readRecords(sql, [opened.id]);
      const base = ((baseIsStored || record.saved !== null) && record.base) || shownBase;
      await writeRecords(sql, [change({ ...record, base })]);
      await also?.(sql);
    });
    baseIsStored = true;
  };
}
