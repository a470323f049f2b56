import { ApiError, hasCode } from '@/api/apiError';
import type { SessionApi } from '@/api/serverApi';
import type { Sql } from '@/db/database';
import { markRunning, readRecords, updateRecords, writeRecords } from '@/db/entryRecords';
import { readyRecords } from '@/db/queue';
import type { EntryRecord } from '@/models/entry';
import {
  frozen,
  frozenWriteOf,
  pastOwnTransition,
  type Receipt,
  withAnswer,
} from '@/models/entrySync';
import { type BatchReply, ERROR_CODES, LIMITS, type Operation } from '@/models/protocol';
import { createAdaptiveSize, KB } from './adaptiveSize';
import { setbackFor } from './attempts';
import { withMediaRequeued } from './missingMedia';
import type { ProfileContext } from './profileContext';

const BATCH_SIZE = { min: KB / 4, start: 128 * KB, max: 512 * KB };

/** Sends the ready entries batch by batch, until one fails. `idle` if none was ready. */
export type SendEntries = (api: SessionApi, epoch: string) => Promise<'sent' | 'failed' | 'idle'>;

interface FrozenBatch {
  ids: string[];
  operations: Operation[];
  bytes: number;
}
type AnsweredBatch = FrozenBatch & BatchReply;

async function storeAnswers(
  sql: Sql,
  { ids, results }: AnsweredBatch,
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

export function createEntrySender(context: ProfileContext): SendEntries {
  const { db, clock, userId } = context;
  const size = createAdaptiveSize(clock, BATCH_SIZE);
  // Entries that failed together go again a few at a time, so that one cannot sink the rest twice.
  let retriesPerBatch = 1;

  async function freezeBatch(sql: Sql, exceptIds: string[]): Promise<FrozenBatch | null> {
    const limit = Math.min(Math.ceil(size.value / BATCH_SIZE.min), LIMITS.operationsPerBatch);
    const running: EntryRecord[] = [];
    const operations: Operation[] = [];
    let bytes = 0;
    let holdsRetry = false;
    for (const ready of await readyRecords(sql, clock.now(), limit, exceptIds)) {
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
      running.push(record);
    }
    await markRunning(sql, running);
    return running.length > 0 ? { ids: running.map(({ id }) => id), operations, bytes } : null;
  }

  async function nextBatch(exceptIds: string[]): Promise<FrozenBatch | null> {
    const [ready] = await db.read((sql) => readyRecords(sql, clock.now(), 1, exceptIds));
    return ready ? db.write((sql) => freezeBatch(sql, exceptIds)) : null;
  }

  async function setBack({ ids }: FrozenBatch, error: unknown): Promise<void> {
    if (hasCode(error, ERROR_CODES.epochChanged)) throw error;
    const setback = await setbackFor(context, error, size.shrankAfter(error) && ids.length > 1);
    await db.write((sql) => updateRecords(sql, ids, setback.apply));
    retriesPerBatch = 1;
  }

  return async (api, epoch) => {
    let failed = false;

    async function attempt<T>(batch: FrozenBatch, step: () => Promise<T>): Promise<T | null> {
      try {
        return await step();
      } catch (error) {
        failed = true;
        await setBack(batch, error);
        return null;
      }
    }
    const send = (batch: FrozenBatch): Promise<AnsweredBatch | null> =>
      attempt(batch, async () => {
        const { operations, bytes } = batch;
        const { results } = await size.measure(bytes, () => api.sendEntries({ epoch, operations }));
        retriesPerBatch *= 4;
        return { ...batch, results };
      });
    const store = (batch: AnsweredBatch): Promise<unknown> =>
      attempt(batch, () =>
        db.write((sql) => storeAnswers(sql, batch, { epoch, userId, now: clock.now() })),
      );

    const first = await nextBatch([]);
    if (!first) {
      retriesPerBatch = 1;
      return 'idle';
    }
    let answered = await send(first);
    while (answered) {
      const next: FrozenBatch | null = failed ? null : await nextBatch(answered.ids);
      // The next batch travels while these answers are stored. Neither may outlive the sync.
      const steps = [next && send(next), store(answered)] as const;
      await Promise.allSettled(steps);
      [answered] = await Promise.all(steps);
    }
    return failed ? 'failed' : 'sent';
  };
}
