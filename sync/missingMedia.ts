import { applicationById } from '@/db/applications';
import { attachmentsByKeys, setUploadState } from '@/db/attachments';
import type { Sql } from '@/db/database';
import type { EntryRecord } from '@/models/entry';
import { refused } from '@/models/entrySync';
import { mediaIn } from '@/models/media';
import { afterFailedAttempt, type QueuePlace } from '@/models/syncItem';
import { toInstant } from '@/models/time';

/** Marks an entry Error, naming the file, if its saved values still hold one that is gone for good. */
export async function withFileLost(
  sql: Sql,
  record: EntryRecord,
  remoteKey: string,
  now: number,
): Promise<EntryRecord> {
  const fields = (await applicationById(sql, record.applicationId))?.application.fieldDefs ?? [];
  for (const [key, value] of Object.entries(record.saved?.values ?? {})) {
    const items = mediaIn({ value });
    const index = items.findIndex((item) => item.remoteKey === remoteKey);
    if (index < 0) continue;
    const name = `${items[index]?.kind === 'video' ? 'Video' : 'Photo'} ${index + 1}`;
    const label = fields.find((field) => field.key === key)?.label ?? key;
    return refused(
      record,
      `${name} in ${label} is no longer on this phone. Remove it and save again.`,
      now,
    );
  }
  return record;
}

/** The server lacks files that an entry refers to: upload them again if this phone has them. */
export async function withMediaRequeued(
  sql: Sql,
  record: EntryRecord,
  missing: { keys: string[]; placeBefore: QueuePlace },
  now: number,
): Promise<EntryRecord> {
  const held = (await attachmentsByKeys(sql, missing.keys)).map(({ id }) => id);
  await setUploadState(sql, held, 'pending');
  const lost = missing.keys.find((key) => !held.includes(key));
  if (lost) return withFileLost(sql, record, lost, now);
  // It goes again at once, but counts, in case the server never finds the files.
  const place = afterFailedAttempt(
    missing.placeBefore,
    'The server did not receive every attachment.',
    now,
  );
  return { ...record, queue: { ...place, nextAttemptAt: toInstant(now) } };
}
