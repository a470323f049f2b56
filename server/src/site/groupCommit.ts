import type { Site } from './site';

/** Runs a write, and settles only once it is on disk. */
type Commit = <T>(work: () => T) => Promise<T>;

interface Waiting {
  /** Does the work, and returns the way to announce it. */
  run(): () => void;
  fail(error: unknown): void;
}

/** Lets writes that arrive together share one transaction, and so one flush to disk. */
export function createGroupCommit(site: Site): Commit {
  const waiting: Waiting[] = [];

  function attempt({ run, fail }: Waiting): () => void {
    try {
      return site.write(run);
    } catch (error) {
      // A full or failing disk ends the whole transaction, and not just this savepoint.
      if (!site.db.inTransaction) throw error;
      return () => fail(error);
    }
  }

  function commitWaiting(): void {
    const group = waiting.splice(0);
    try {
      for (const announce of site.write(() => group.map(attempt))) announce();
    } catch (error) {
      for (const { fail } of group) fail(error);
    }
  }

  return (work) =>
    new Promise((resolve, fail) => {
      const run = (): (() => void) => {
        const result = work();
        return () => resolve(result);
      };
      if (waiting.push({ run, fail }) === 1) setImmediate(commitWaiting);
    });
}
