import type { Clock } from '@/models/time';

interface OneTimeStore<T> {
  put(key: string, value: T): void;
  /** Gives a value once, and only while it is fresh. */
  take(key: string): T | undefined;
}

// Anyone can begin a sign-in, so the memory that they can claim is bounded.
const CAPACITY = 10_000;

export function createOneTimeStore<T>(clock: Clock, life: number): OneTimeStore<T> {
  const held = new Map<string, { value: T; expiresAt: number }>();
  return {
    put(key, value) {
      const [oldest] = held.keys();
      if (oldest !== undefined && held.size >= CAPACITY) held.delete(oldest);
      held.set(key, { value, expiresAt: clock.now() + life });
    },
    take(key) {
      const item = held.get(key);
      held.delete(key);
      return item && clock.now() < item.expiresAt ? item.value : undefined;
    },
  };
}
