import type { Sql } from '@/db/database';
import { systemClock } from '@/models/time';

import { watchQuery, type Reading } from './watchQuery';

const passTime = () => jest.advanceTimersByTimeAsync(1000);

function watchCounter() {
  const listeners = new Set<() => void>();
  const readings: Reading<number>[] = [];
  let stored: number | Error = 0;
  const db = {
    read: <T>(work: (sql: Sql) => Promise<T>) => work({} as Sql),
    onCommit(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  const stop = watchQuery(
    { db, clock: systemClock },
    () => (stored instanceof Error ? Promise.reject(stored) : Promise.resolve(stored)),
    (reading) => readings.push(reading),
  );
  function commit(value: number | Error) {
    stored = value;
    listeners.forEach((listener) => listener());
  }
  const seen = () =>
    readings.map((reading) => (reading.problem ? reading.problem.message : reading.data));
  return { commit, stop, seen };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('commits during a read lead to one reread, which sees the last of them', async () => {
  const { commit, seen } = watchCounter();
  for (let value = 1; value <= 100; value += 1) commit(value);
  await passTime();
  expect(seen()).toEqual([0, 100]);
});

test('a failed read is reported, and the next commit reads again', async () => {
  const { commit, seen } = watchCounter();
  commit(new Error('database or disk is full'));
  await passTime();
  commit(1);
  await passTime();
  expect(seen()).toEqual([0, 'This phone is out of storage', 1]);
});

test('nothing is reported after stopping, not even a read that was under way', async () => {
  const { commit, stop, seen } = watchCounter();
  stop();
  commit(1);
  await passTime();
  expect(seen()).toEqual([]);
});
