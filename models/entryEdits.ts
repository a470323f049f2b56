import { draftOnCombined } from './combine';
import { baseOf, type Base, type EntryRecord, isCreated, isRefused } from './entry';
import type { ServerEntry } from './protocol';
import { queuedAt } from './syncItem';
import { toInstant } from './time';
import { changedKeys, type Values } from './values';

// What a user can do to an entry. Each gives the next record and changes nothing itself.

/** Whether these values are what the user was already editing from. */
export function isUnchanged(record: EntryRecord, values: Values): boolean {
  return changedKeys(record.saved?.values ?? record.base?.values ?? {}, values).length === 0;
}

export function withDraft(record: EntryRecord, draft: Values | null, now: number): EntryRecord {
  return { ...record, draft, updatedAt: toInstant(now) };
}

function queueValues(
  record: EntryRecord,
  values: Values,
  configVersion: number,
  now: number,
): EntryRecord {
  const savedAt = toInstant(now);
  return {
    ...record,
    // An entry counts from its first Save, however long it lay as a draft.
    createdAt: isCreated(record) ? record.createdAt : savedAt,
    updatedAt: savedAt,
    saved: { values, configVersion, savedAt, stage: 'unsent' },
    queue: queuedAt(now),
  };
}

export function withSave(
  record: EntryRecord,
  values: Values,
  configVersion: number,
  now: number,
): EntryRecord {
  if (isCreated(record) && isUnchanged(record, values))
    return retried({ ...record, draft: null }, now);
  const next = { ...queueValues(record, values, configVersion, now), draft: null };
  return record.queue?.state === 'conflict' ? { ...next, queue: record.queue } : next;
}

export function retried(record: EntryRecord, now: number): EntryRecord {
  const state = record.queue?.state;
  return state === 'failed' || state === 'queued' ? { ...record, queue: queuedAt(now) } : record;
}

function chosenBase(shown: ServerEntry): Base {
  return { ...baseOf(shown), chosen: true };
}

function withoutLocalWork(record: EntryRecord): EntryRecord {
  return { ...record, base: null, saved: null, draft: null, queue: null };
}

export function withRefusalGivenUp(record: EntryRecord): EntryRecord {
  return isRefused(record) && !record.resend ? withoutLocalWork(record) : record;
}

export function withServerTaken(record: EntryRecord): EntryRecord {
  return record.queue?.state === 'conflict' ? withoutLocalWork(record) : record;
}

/** `shown` is the server's copy that the user looked at; a newer one will conflict again. */
export function withMineKept(record: EntryRecord, shown: ServerEntry, now: number): EntryRecord {
  if (record.queue?.state !== 'conflict') return record;
  return { ...record, base: chosenBase(shown), queue: queuedAt(now) };
}

export function withCombined(
  record: EntryRecord,
  shown: ServerEntry,
  combined: { values: Values; configVersion: number },
  now: number,
): EntryRecord {
  if (record.queue?.state !== 'conflict') return record;
  const { draft, saved } = record;
  return {
    ...queueValues(record, combined.values, combined.configVersion, now),
    base: chosenBase(shown),
    draft: draft && draftOnCombined(combined.values, saved?.values ?? {}, draft),
  };
}
