import { failedAs, hasStatus } from '@/api/apiError';
import { type Clock, SECOND } from '@/models/time';

const QUICK_REPLY = 3 * SECOND;
export const KB = 1024;
export const MEDIA_PIECE_SIZE = { min: 16 * KB, start: 128 * KB, max: 2048 * KB };

/** How much to move in one request, so that it ends within the time limit on any link. */
export interface AdaptiveSize {
  readonly value: number;
  /** Whether this failure left room to try again with less. */
  shrankAfter(error: unknown): boolean;
  /** Makes a request that moves `used`, and adapts to how it went. */
  measure<T>(used: number, request: () => Promise<T>): Promise<T>;
}

export function createAdaptiveSize(
  clock: Clock,
  range: { min: number; start: number; max: number },
): AdaptiveSize {
  let ceiling = range.max;
  let shrankFor: unknown;
  const size = {
    value: range.start,
    shrankAfter: (error: unknown): boolean => error === shrankFor,
    async measure<T>(used: number, request: () => Promise<T>): Promise<T> {
      const started = clock.now();
      try {
        const reply = await request();
        // A quick reply to a small request says nothing about a large one.
        if (clock.now() - started < QUICK_REPLY && used > size.value / 2)
          size.value = Math.min(size.value * 2, ceiling);
        return reply;
      } catch (error) {
        if (failedAs(error, 'timeout', 'unreachable') || hasStatus(error, 413)) {
          size.value = Math.max(Math.floor(Math.min(size.value, used) / 2), range.min);
          shrankFor = used > range.min ? error : undefined;
          if (hasStatus(error, 413)) ceiling = size.value;
        }
        throw error;
      }
    },
  };
  return size;
}
