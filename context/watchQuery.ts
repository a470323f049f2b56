import type { Sql } from '@/db/database';
import { toProblem, type Problem } from '@/models/problem';
import type { Clock } from '@/models/time';
import type { Workspace } from '@/services/workspace';

/** A long download commits page after page, and must not have to share the database with rereads. */
const REST_MS = 150;

export type Reading<Data> = { data: Data; problem: null } | { problem: Problem };

/** Reads now and again after commits, one read at a time. Returns the way to stop. */
export function watchQuery<Data>(
  { db, clock }: { db: Workspace['db']; clock: Clock },
  read: (sql: Sql) => Promise<Data>,
  report: (reading: Reading<Data>) => void,
): () => void {
  let watching = true;
  let busy = false;
  let stale = false;

  async function refresh(): Promise<void> {
    stale = true;
    if (busy) return;
    busy = true;
    while (stale && watching) {
      stale = false;
      const reading = await db.read(read).then(
        (data) => ({ data, problem: null }),
        (error: unknown) => ({ problem: toProblem(error) }),
      );
      // Lets the screen's other reads finish, so that all their results are drawn at once.
      await db.read(async () => undefined).catch(() => undefined);
      if (!watching) return;
      report(reading);
      await new Promise<void>((rested) => clock.after(REST_MS, rested));
    }
    busy = false;
  }

  const unsubscribe = db.onCommit(() => void refresh());
  void refresh();
  return () => {
    watching = false;
    unsubscribe();
  };
}
