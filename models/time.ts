export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Clock {
  /** Wall time in milliseconds. It may be wrong, and may jump. */
  now(): number;
  /** Runs `task` once after `delayMs` of real waiting. Returns the way to cancel it. */
  after(delayMs: number, task: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

export function toInstant(time: number): string {
  return new Date(time).toISOString();
}
