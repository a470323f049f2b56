import { ApiError, failedAs, hasStatus } from '@/api/apiError';
import type { EntryRecord } from '@/models/entry';
import { toSentence } from '@/models/problem';
import { afterFailedAttempt } from '@/models/syncItem';
import { toInstant } from '@/models/time';
import { PROBE_INTERVAL } from './connectionMonitor';
import type { ProfileContext } from './profileContext';

export interface Setback {
  costsAttempt: boolean;
  apply(record: EntryRecord): EntryRecord;
}

/**
 * Decides what a failed send costs the entries in it. A failure that is not theirs (no connection,
 * an ended session, an expired licence) costs nothing and is thrown on, to end the sync.
 */
export async function setbackFor(
  context: ProfileContext,
  error: unknown,
  canSendLess: boolean,
): Promise<Setback> {
  if (!(error instanceof ApiError) || failedAs(error, 'cancelled') || hasStatus(error, 401, 402))
    throw error;
  if (await context.monitor.explains(error)) throw error;

  const now = context.clock.now();
  const tooMuch = canSendLess && (failedAs(error, 'timeout') || hasStatus(error, 413));
  if (tooMuch || failedAs(error, 'unreachable')) {
    // A request that was cut off waits a moment, so that it cannot crowd out the others.
    const nextAttemptAt = toInstant(canSendLess ? now : now + PROBE_INTERVAL);
    return {
      costsAttempt: false,
      apply: (record) => ({
        ...record,
        queue: record.queue && { ...record.queue, state: 'queued', nextAttemptAt },
      }),
    };
  }
  return {
    costsAttempt: true,
    apply: (record) => ({
      ...record,
      queue: record.queue && afterFailedAttempt(record.queue, toSentence(error), now),
    }),
  };
}
