import { MINUTE, SECOND, toInstant } from './time';

export const MAX_ATTEMPTS = 8;
export const LONGEST_BACKOFF = 30 * MINUTE;

/** Where an entry stands in the queue. */
export interface QueuePlace {
  state: 'queued' | 'running' | 'failed' | 'conflict';
  attempts: number;
  nextAttemptAt: string;
  lastError: string | null;
}

export interface SyncItem extends QueuePlace {
  id: string;
  profileId: string;
  entryId: string;
  op: 'create' | 'update';
}

export function backoffAfter(attempts: number): number {
  return Math.min(30 * SECOND * 2 ** attempts, LONGEST_BACKOFF);
}

export function queuedAt(now: number): QueuePlace {
  return { state: 'queued', attempts: 0, nextAttemptAt: toInstant(now), lastError: null };
}

export function afterFailedAttempt(place: QueuePlace, reason: string, now: number): QueuePlace {
  const attempts = place.attempts + 1;
  return {
    state: attempts >= MAX_ATTEMPTS ? 'failed' : 'queued',
    attempts,
    nextAttemptAt: toInstant(now + backoffAfter(attempts)),
    lastError: reason,
  };
}
