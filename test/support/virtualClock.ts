import type { Clock } from '@/models/time';

/** Lets everything that waits on nothing but promises run to its end. */
const settle = () => new Promise<void>((resolve) => setImmediate(resolve));

export type VirtualClock = ReturnType<typeof createVirtualClock>;

/** Time that passes only when told to. */
export function createVirtualClock(start = Date.UTC(2027, 0, 11, 8)) {
  const timers = new Set<{ at: number; task: () => void }>();
  let elapsed = 0;
  let offset = start;

  const clock: Clock = {
    now: () => offset + elapsed,
    after(delayMs, task) {
      const timer = { at: elapsed + delayMs, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };

  return {
    ...clock,
    /** Sets the wall time, as a user would. Timers are not affected. */
    set: (time: number) => void (offset = time - elapsed),
    async advance(duration: number) {
      const end = elapsed + duration;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        elapsed = Math.max(elapsed, next.at);
        next.task();
      }
      elapsed = end;
    },
  };
}
