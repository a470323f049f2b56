import { ApiError, hasCode } from '@/api/apiError';
import type { SessionApi } from '@/api/serverApi';
import type { Sql } from '@/db/database';
import { readRecords, updateRecords, writeRecords } from '@/db/entryRecords';
import { readyRecords } from '@/db/queue';
import type { EntryRecord } from '@/models/entry';
import {
  frozen,
  frozenWriteOf,
  pastOwnTransition,
  type Receipt,
  withAnswer,
} from '@/models/entrySync';
import { ERROR_CODES, LIMITS, type Operation, type OperationResult } from '@/models/protocol';
import { createAdaptiveSize, KB } from './adaptiveSize';
import { setbackFor } from './attempts';
import { withMediaRequeued } from './missingMedia';
import type { ProfileContext } from './profileContext';

const BATCH_SIZE = { min: KB / 4, start: 128 * KB, max: 512 * KB };

/** Sends one batch of ready entries. `idle` if none was ready. */
export type SendBatch = (api: SessionApi, epoch: string) => Promise<'sent' | 'failed' | 'idle'>;

async function storeAnswers(
  sql: Sql,
  ids: string[],
  results: OperationResult[],
  receipt: Receipt & { userId: string },
): Promise<void> {
  const byOpId = new Map(results.map((result) => [result.opId, result]));
  const answered: EntryRecord[] = [];
  for (const record of await readRecords(sql, ids)) {
    const result = byOpId.get(frozenWriteOf(record)?.operation.opId ?? '');
    if (!result || ('entry' in result && result.entry.id !== record.id))
      throw ApiError.unreadable();
    const next = pastOwnTransition(
      withAnswer(record, result, receipt),
      receipt.userId,
      receipt.now,
    );
    const keys =
      result.status === 422 && result.code === ERROR_CODES.mediaMissing && result.missingKeys;
    const placeBefore = record.queue;
    answered.push(
      keys && placeBefore
        ? await withMediaRequeued(sql, next, { keys, placeBefore }, receipt.now)
        : next,
    );
  }
  await writeRecords(sql, answered);
}

export function createEntrySender(context: ProfileContext): SendBatch {
  const { db, clock, userId } = context;
  const size = createAdaptiveSize(clock, BATCH_SIZE);
  // Entries that failed together go again a few at a time, so that one cannot sink the rest twice.
  let retriesPerBatch = 1;

  async function freezeBatch(sql: Sql): Promise<{ operations: Operation[]; bytes: number }> {
    const limit = Math.min(Math.ceil(size.value / BATCH_SIZE.min), LIMITS.operationsPerBatch);
    const running: EntryRecord[] = [];
    const operations: Operation[] = [];
    let bytes = 0;
    let holdsRetry = false;
    for (const ready of await readyRecords(sql, clock.now(), limit)) {
      const record = frozen(ready, context.newId);
      const operation = frozenWriteOf(record)?.operation;
      if (!operation || !record.queue) continue;
      const length = JSON.stringify(operation).length;
      holdsRetry ||= record.queue.attempts > 0;
      const full =
        bytes + length > size.value || (holdsRetry && operations.length >= retriesPerBatch);
      if (full && operations.length > 0) break;
      bytes += length;
      operations.push(operation);
      running.push({ ...record, queue: { ...record.queue, state: 'running' } });
    }
    await writeRecords(sql, running);
    return { operations, bytes };
  }

  return async (api, epoch) => {
    if ((await db.read((sql) => readyRecords(sql, clock.now(), 1))).length === 0) {
      retriesPerBatch = 1;
      return 'idle';
    }
    const { operations, bytes } = await db.write(freezeBatch);
    if (operations.length === 0) return 'idle';
    const ids = operations.map((operation) => operation.id);
    try {
      const { results } = await size.measure(bytes, () => api.sendEntries({ epoch, operations }));
      await db.write((sql) => storeAnswers(sql, ids, results, { epoch, userId, now: clock.now() }));
      retriesPerBatch *= 4;
      return 'sent';
    } catch (error) {
      if (hasCode(error, ERROR_CODES.epochChanged)) throw error;
      const setback = await setbackFor(
        context,
        error,
        size.shrankAfter(error) && operations.length > 1,
      );
      await db.write((sql) => updateRecords(sql, ids, setback.apply));
      retriesPerBatch = 1;
      return 'failed';
    }
  };
}
