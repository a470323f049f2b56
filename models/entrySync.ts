import { baseOf, type EntryRecord, NO_BASE, type Write } from './entry';
import { withMineKept } from './entryEdits';
import type { Operation, OperationResult, ServerEntry } from './protocol';
import { queuedAt } from './syncItem';
import { toInstant } from './time';
import { isSameValue } from './values';

// What syncing does to an entry. Each gives the next record and changes nothing itself.

/** When something came from the server, and under which epoch. */
export interface Receipt {
  epoch: string;
  now: number;
}

export function withServerCopy(
  record: EntryRecord,
  entry: ServerEntry,
  { epoch, now }: Receipt,
): EntryRecord {
  if (record.server && record.serverEpoch === epoch && record.server.version >= entry.version)
    return record;
  return {
    ...record,
    server: entry,
    serverEpoch: epoch,
    createdAt: entry.createdAt,
    syncedAt: toInstant(now),
  };
}

/** What goes to the server next, if it is already frozen. */
export function frozenWriteOf(record: EntryRecord): Write | null {
  return record.resend ? record.accepted : record.inFlight;
}

export function frozen(record: EntryRecord, newOpId: () => string): EntryRecord {
  const { saved, inFlight, queue } = record;
  if (record.resend || !saved) return record;
  const content = {
    configVersion: saved.configVersion,
    values: saved.values,
    updatedAt: saved.savedAt,
  };
  if (inFlight) {
    // A write that keeps failing may do so for its values, so a correction takes their place. Under
    // the same opId, a server that has the first applies nothing, and the correction follows it.
    const isCorrected = saved.stage === 'unsent' && queue?.lastError;
    const operation = { ...inFlight.operation, ...content };
    return isCorrected ? { ...record, inFlight: { ...inFlight, operation } } : record;
  }
  const base = record.base ?? NO_BASE;
  const operation: Operation = {
    opId: newOpId(),
    op: base.opId === null ? 'create' : 'update',
    id: record.id,
    applicationId: record.applicationId,
    version: base.version,
    baseOpId: base.opId,
    createdAt: record.createdAt,
    ...content,
  };
  return { ...record, inFlight: { operation, base }, saved: { ...saved, stage: 'sent' } };
}

export function afterRestore(record: EntryRecord, now: number): EntryRecord {
  return record.accepted ? { ...record, resend: true, queue: queuedAt(now) } : record;
}

/** A restored server has lost the accepted write and now refuses it, so it is unsent work again. */
function withAcceptanceUndone(record: EntryRecord, { operation, base }: Write): EntryRecord {
  const undone = { ...record, accepted: null, resend: false };
  if (record.saved) {
    const builtOnIt = record.base?.opId === operation.opId;
    return {
      ...undone,
      base: builtOnIt ? base : record.base,
      saved: { ...record.saved, stage: 'unsent' },
    };
  }
  const { values, configVersion, updatedAt } = operation;
  return { ...undone, base, saved: { values, configVersion, savedAt: updatedAt, stage: 'sent' } };
}

export function refused(record: EntryRecord, reason: string, now: number): EntryRecord {
  if (!record.saved) return record;
  return {
    ...record,
    saved: { ...record.saved, stage: 'refused' },
    queue: { ...queuedAt(now), state: 'failed', lastError: reason },
  };
}

function withAcceptance(record: EntryRecord, entry: ServerEntry, receipt: Receipt): EntryRecord {
  const { saved, inFlight } = record;
  const { values } = entry;
  const followsOn = saved?.stage === 'unsent' && !isSameValue(saved.values, values);
  const next = record.resend
    ? { ...record, resend: false }
    : {
        ...record,
        accepted: inFlight && { ...inFlight, operation: { ...inFlight.operation, values } },
        inFlight: null,
        base: baseOf(entry),
        saved: followsOn ? saved : null,
      };
  return withServerCopy({ ...next, queue: next.saved && queuedAt(receipt.now) }, entry, receipt);
}

export function withAnswer(
  record: EntryRecord,
  result: OperationResult,
  receipt: Receipt,
): EntryRecord {
  const write = frozenWriteOf(record);
  if (write?.operation.opId !== result.opId) return record;
  if (result.status === 200) return withAcceptance(record, result.entry, receipt);

  const answered = {
    ...(record.resend ? withAcceptanceUndone(record, write) : record),
    inFlight: null,
  };
  const queue = queuedAt(receipt.now);
  if (result.status === 409) {
    const saved = answered.saved && { ...answered.saved, stage: 'unsent' as const };
    return withServerCopy(
      { ...answered, saved, queue: { ...queue, state: 'conflict' } },
      result.entry,
      receipt,
    );
  }
  // A Save made meanwhile may be the correction, so it gets an answer of its own.
  if (answered.saved?.stage === 'unsent') return { ...answered, queue };
  return refused(
    answered,
    result.message ?? `The server refused this entry (${result.status}).`,
    receipt.now,
  );
}

/**
 * A user's own transition raises the version and changes no value. If its reply was lost, their
 * next edit meets it as a conflict with nothing to choose, so it simply goes again on top.
 */
export function pastOwnTransition(record: EntryRecord, userId: string, now: number): EntryRecord {
  const { server, base } = record;
  if (!server || !base || server.updatedBy.id !== userId || server.opId === base.opId)
    return record;
  return isSameValue(base.values, server.values) ? withMineKept(record, server, now) : record;
}
