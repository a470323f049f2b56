import { formatSpan } from '@/components/ui/format';
import { isRefused, type EntryRecord } from '@/models/entry';
import { backoffAfter } from '@/models/syncItem';

export interface Circumstances {
  online: boolean;
  licensed: boolean;
  now: number;
}

/** What is happening to an unsent entry, or what it waits for. */
export function describeWait(
  record: EntryRecord,
  { online, licensed, now }: Circumstances,
): string {
  const { queue } = record;
  if (!queue) return 'This draft is kept on this phone.';
  if (isRefused(record)) return 'Not accepted. Your values are kept on this phone.';
  if (queue.state === 'failed') return `Failed after ${queue.attempts} attempts.`;
  if (queue.state === 'running') return 'Sending…';
  if (!licensed) return 'Queued until the licence is renewed.';
  if (!online) return 'Queued until there is a connection.';

  // `now` is a little behind, which must not show as a wait.
  const wait = Math.min(Date.parse(queue.nextAttemptAt) - now, backoffAfter(queue.attempts));
  return queue.attempts > 0 && wait > 0 ? `Trying again in ${formatSpan(wait)}.` : 'Queued.';
}
