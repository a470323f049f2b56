import { ApiError, failedAs, hasStatus } from '@/api/apiError';
import type { EntryRecord } from '@/models/entry';
import { toSentence } from '@/models/problem';
import { afterFailedAttempt, type QueuePlace } from '@/models/syncItem';
import { toInstant } from '@/models/time';
import { PROBE_INTERVAL } from './connectionMonitor';
import type { ProfileContext } from './profileContext';

export interface Setback {
  /** False where the request only has to be smaller. */
  isFailure: boolean;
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
  const reason = toSentence(error);
  function placeAfter(place: QueuePlace): QueuePlace {
    if (canSendLess) return { ...place, state: 'queued', nextAttemptAt: toInstant(now) };
    // One cut is a gap in the signal, and only waits a moment. A run of them must back off.
    if (failedAs(error, 'unreachable') && place.lastError === null) {
      const nextAttemptAt = toInstant(now + PROBE_INTERVAL);
      return { ...place, state: 'queued', nextAttemptAt, lastError: reason };
    }
    return afterFailedAttempt(place, reason, now);
  }
  return {
    isFailure: !canSendLess,
    apply: (record) => ({ ...record, queue: record.queue && placeAfter(record.queue) }),
  };
}
